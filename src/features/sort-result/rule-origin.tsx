import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getMunicipality, localName } from '@/shared/domain/address';
import type { RuleScope } from '@/shared/domain/sorting';
import { useAssociation } from '@/shared/hooks/use-association';
import { useGuideContext } from '@/shared/hooks/use-guide-context';
import { IconLine } from '@/shared/ui';

export function RuleOrigin({ scope }: { scope: RuleScope }): ReactElement {
  const { t } = useTranslation('guide');
  const { place, language } = useGuideContext();
  const { name, region } = useAssociation();
  const origins: Record<RuleScope, string> = {
    national: t('origin.national'),
    region: t(`origin.${region}`),
    association: t('origin.local', { name }),
    municipality: t('origin.local', {
      name: localName(getMunicipality(place.municipalityId), language),
    }),
  };
  return <IconLine icon="map-marker-check-outline">{origins[scope]}</IconLine>;
}
