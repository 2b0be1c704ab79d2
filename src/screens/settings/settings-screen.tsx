import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteDataRow } from '@/features/delete-data';
import { LanguageSwitch } from '@/features/language-switch';
import { describeHome, getMunicipality, likelyAssociationIds } from '@/shared/domain/address';
import { useAssociation } from '@/shared/hooks/use-association';
import { useReminders } from '@/shared/hooks/use-reminders';
import { useProfile } from '@/shared/stores/profile';
import { Row, RowGroup, Screen, ScreenHeader, Section, Text } from '@/shared/ui';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common', 'reminders', 'ownDays']);
  const profile = useProfile();
  const association = useAssociation();
  const { enabled, permission } = useReminders();
  const associationInDoubt =
    likelyAssociationIds(getMunicipality(profile.municipalityId)).length > 1;

  return (
    <Screen>
      <ScreenHeader title={t('common:tabs.settings')} subtitle={t('subtitle')} />
      <RowGroup>
        <Row
          icon="home-outline"
          title={t('address')}
          subtitle={describeHome(profile, profile.language)}
          onPress={() => router.navigate('/settings/address')}
        />
        {associationInDoubt && (
          <Row
            icon="dump-truck"
            title={t('association.title')}
            subtitle={association.name}
            onPress={() => router.navigate('/settings/association')}
          />
        )}
        <Row
          icon="bell-outline"
          title={t('reminders:title')}
          subtitle={
            enabled && permission === 'granted'
              ? t('remindersAt', { time: profile.reminderTime })
              : t('remindersOff')
          }
          onPress={() => router.navigate('/settings/reminders')}
        />
        <Row
          icon="calendar-edit-outline"
          title={t('ownDays:title')}
          subtitle={t('ownDaysHint')}
          onPress={() => router.navigate('/settings/own-days')}
        />
      </RowGroup>
      <Section title={t('common:language')}>
        <LanguageSwitch />
      </Section>
      <RowGroup>
        <Row
          icon="information-outline"
          title={t('about.title')}
          subtitle={t('about.hint')}
          onPress={() => router.navigate('/settings/about')}
        />
        <DeleteDataRow />
      </RowGroup>
      <Text variant="caption" tone="muted" className="text-center">
        {t('common:disclaimer')}
      </Text>
    </Screen>
  );
}
