import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/shared/i18n';
import { useServices } from '@/shared/services';
import { Button, showToast } from '@/shared/ui';
import { wordNotice } from '@/shared/upkeep';

// With a delay, the test takes the same road through the phone's alarms as a real reminder.
const DELAY_MS = 5000;

export function TestReminderButton(): ReactElement {
  const { t } = useTranslation('reminders');
  const language = useLanguage();
  const { reminderScheduler } = useServices();
  const { mutate, isPending } = useMutation({
    mutationFn: () =>
      reminderScheduler.schedule(
        null,
        new Date(Date.now() + DELAY_MS),
        wordNotice('test', language),
      ),
    onSuccess: () => showToast({ message: t('test.sent') }),
    onError: () => showToast({ message: t('test.failed'), failed: true }),
  });

  return (
    <Button
      variant="secondary"
      icon="bell-ring"
      label={t('test.send')}
      busy={isPending}
      onPress={() => mutate()}
    />
  );
}
