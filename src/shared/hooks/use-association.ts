import { useTranslation } from 'react-i18next';

import { getAssociation, localName, type Region } from '@/shared/domain/address';
import { useLanguage } from '@/shared/i18n';
import { useProfile } from '@/shared/stores/profile';
import type { Action } from '@/shared/ui';

import { useLinks } from './use-links';

/** The household's own waste body. */
export function useAssociation(): { name: string; region: Region; website: Action } {
  const { t } = useTranslation();
  const { openUrl } = useLinks();
  const association = getAssociation(useProfile().associationId);
  const name = localName(association, useLanguage());
  return {
    name,
    region: association.region,
    website: { label: t('website', { name }), onPress: () => openUrl(association.website) },
  };
}
