import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SortOutcome } from '@/shared/domain/sorting';
import { getStream } from '@/shared/domain/streams';
import { useLanguage } from '@/shared/i18n';
import { ChoiceRow, RowGroup, streamIcon } from '@/shared/ui';

interface OutcomeChoiceProps {
  outcomes: SortOutcome[];
  shown: SortOutcome;
  onChoose: (outcome: SortOutcome) => void;
}

/** Every bin that an item can go to, for the household to pick the state that it is in. */
export function OutcomeChoice({ outcomes, shown, onChoose }: OutcomeChoiceProps): ReactElement {
  const { t } = useTranslation('guide');
  const language = useLanguage();
  return (
    <RowGroup>
      {outcomes.map(
        (outcome) =>
          outcome.state && (
            <ChoiceRow
              key={outcome.state}
              {...streamIcon(outcome.streamId)}
              title={t(`state.${outcome.state}`)}
              subtitle={getStream(outcome.streamId).label[language]}
              selected={outcome === shown}
              onPress={() => onChoose(outcome)}
            />
          ),
      )}
    </RowGroup>
  );
}
