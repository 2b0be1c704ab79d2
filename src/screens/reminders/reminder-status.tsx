import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLinks } from '@/shared/hooks/use-links';
import { useReminders } from '@/shared/hooks/use-reminders';
import { formatDate, useLanguage } from '@/shared/i18n';
import { useServices } from '@/shared/services';
import { Banner } from '@/shared/ui';
import { renewReminders } from '@/shared/upkeep';

export function ReminderStatus(): ReactElement | null {
  const { t } = useTranslation(['reminders', 'common']);
  const language = useLanguage();
  const { reminderScheduler } = useServices();
  const { openAppSettings } = useLinks();
  const { permission, plan, failed, requestPermission } = useReminders();

  if (failed) {
    const retry = {
      label: t('common:retry'),
      onPress: () => void renewReminders(reminderScheduler),
    };
    return <Banner tone="danger" icon="alert-circle" title={t('failed')} action={retry} />;
  }
  if (!permission) return null;
  if (permission !== 'granted') {
    return (
      <Banner
        tone="warning"
        icon="bell-off"
        title={t('blocked.title')}
        message={t('blocked.message')}
        action={
          permission === 'denied'
            ? { label: t('common:openPhoneSettings'), onPress: openAppSettings }
            : { label: t('blocked.allow'), onPress: () => void requestPermission() }
        }
      />
    );
  }

  const last = plan.reminders.at(-1);
  if (!last) {
    return (
      <Banner icon="bell-sleep" title={t('nothingSet.title')} message={t('nothingSet.message')} />
    );
  }
  const date = formatDate(last.collection.date, 'dayMonth', language);
  return <Banner icon="calendar-check" title={t('setUntil', { date })} message={t('extended')} />;
}
