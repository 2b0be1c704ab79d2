import type { ReminderPlan } from '@/shared/domain/reminders';
import { useServices } from '@/shared/services';
import type { NotificationPermission } from '@/shared/services/reminder-scheduler';
import { useReminderSettingsStore, useReminderStatusStore } from '@/shared/stores/reminders';
import { renewReminders } from '@/shared/upkeep';

import { useClock } from './use-clock';

interface Reminders {
  /** Unknown for a moment after launch. */
  permission?: NotificationPermission;
  /** The master switch. */
  enabled: boolean;
  /** What is still to come. Empty while reminders are off. */
  plan: ReminderPlan;
  /** The phone refused the last renewal. */
  failed: boolean;
  requestPermission: () => Promise<NotificationPermission>;
}

export function useReminders(): Reminders {
  const { reminderScheduler } = useServices();
  const enabled = useReminderSettingsStore((state) => state.enabled);
  const { permission, plan, failed } = useReminderStatusStore();
  const delivered = useClock((now) => plan.reminders.filter(({ at }) => at <= now).length);

  async function requestPermission(): Promise<NotificationPermission> {
    const answer = await reminderScheduler.requestPermission();
    await renewReminders(reminderScheduler);
    return answer;
  }

  return {
    permission,
    enabled,
    plan: { ...plan, reminders: plan.reminders.slice(delivered) },
    failed,
    requestPermission,
  };
}
