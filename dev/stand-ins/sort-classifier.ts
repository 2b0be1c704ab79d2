import type { Classification } from '@/shared/domain/sorting';
import type { Localized } from '@/shared/domain/text';
import { ServiceError } from '@/shared/services';
import type { SortClassifier } from '@/shared/services/sort-classifier';

import { inScenario } from '../scenario.store';

type FixedAnswer = Omit<Classification, 'itemName'> & { names: Localized };

const REPLY_DELAY_MS = 1200;

const BOTTLE: FixedAnswer = {
  names: { nl: 'Plastic fles', fr: 'Bouteille en plastique', en: 'Plastic bottle' },
  searchTerm: 'plastic bottle',
  streamId: 'pmd',
  confidence: 0.93,
  alternatives: ['residual', 'deposit', 'glass'],
};

const POUCH: FixedAnswer = {
  names: { nl: 'Glanzend zakje', fr: 'Sachet brillant', en: 'Shiny pouch' },
  searchTerm: 'foil pouch',
  streamId: 'residual',
  confidence: 0.4,
  alternatives: ['pmd', 'paper', 'park'],
};

export const fixedClassifier: SortClassifier = {
  host: 'photos.example',
  async classify(_jpeg, language) {
    await new Promise((resolve) => setTimeout(resolve, REPLY_DELAY_MS));
    if (inScenario('timeout')) throw new ServiceError('timeout', 'Scenario: timeout');
    const { names, ...answer } = inScenario('low-confidence') ? POUCH : BOTTLE;
    return { ...answer, itemName: names[language] };
  },
};
