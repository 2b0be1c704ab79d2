import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getAssociation,
  getMunicipality,
  likelyAssociationIds,
  localName,
} from '@/shared/domain/address';
import { updateProfile, useProfile } from '@/shared/stores/profile';
import { ChoiceRow, RowGroup, Screen, ScreenHeader } from '@/shared/ui';

export function AssociationScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const profile = useProfile();
  return (
    <Screen>
      <ScreenHeader withBack title={t('association.title')} subtitle={t('association.subtitle')} />
      <RowGroup>
        {likelyAssociationIds(getMunicipality(profile.municipalityId)).map((associationId) => (
          <ChoiceRow
            key={associationId}
            title={localName(getAssociation(associationId), profile.language)}
            selected={associationId === profile.associationId}
            onPress={() => updateProfile({ associationId })}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
