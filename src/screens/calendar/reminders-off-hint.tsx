import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useReminders } from '@/shared/hooks/use-reminders';
import { Banner } from '@/shared/ui';

export function RemindersOffHint(): ReactElement | null {
  const { t } = useTranslation(['calendar', 'reminders']);
  const { permission = 'granted', enabled, failed } = useReminders();
  const on = enabled && permission === 'granted';
  if (on && !failed) return null;
  return (
    <Banner
      icon="bell-off-outline"
      tone={enabled ? 'warning' : 'muted'}
      title={t(on ? 'reminders:failed' : 'reminders:blocked.title')}
      action={{
        label: t('reminderSettings'),
        onPress: () => router.navigate('/settings/reminders'),
      }}
    />
  );
}
