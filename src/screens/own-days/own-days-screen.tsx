import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { appliesAt } from '@/shared/domain/schedule';
import { useOwnDaysStore } from '@/shared/stores/own-days';
import { useProfile } from '@/shared/stores/profile';
import { Banner, Button, EmptyState, Screen, ScreenHeader, Section, Text } from '@/shared/ui';

import { OwnDayList } from './own-day-list';

export function OwnDaysScreen(): ReactElement {
  const { t } = useTranslation('ownDays');
  const profile = useProfile();
  const ownDays = useOwnDaysStore((state) => state.ownDays);
  const active = ownDays.filter((ownDay) => appliesAt(profile, ownDay));
  const paused = ownDays.filter((ownDay) => !appliesAt(profile, ownDay));

  return (
    <Screen
      footer={
        <Button icon="plus" label={t('add')} onPress={() => router.navigate('/settings/own-day')} />
      }
    >
      <ScreenHeader withBack title={t('title')} subtitle={t('subtitle')} />
      {active.length === 0 ? (
        <EmptyState icon="calendar-plus" title={t('empty.title')} message={t('empty.message')} />
      ) : (
        <>
          <OwnDayList ownDays={active} />
          <Banner icon="information-outline" message={t('holidays')} />
        </>
      )}
      {paused.length > 0 && (
        <Section title={t('paused.title')}>
          <Text tone="muted">{t('paused.message')}</Text>
          <OwnDayList ownDays={paused} />
        </Section>
      )}
    </Screen>
  );
}
