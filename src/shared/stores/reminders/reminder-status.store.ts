import { create } from 'zustand';

import type { ReminderPlan } from '@/shared/domain/reminders';
import type { NotificationPermission } from '@/shared/services/reminder-scheduler';

interface ReminderStatus {
  /** Unknown for a moment after launch. */
  permission?: NotificationPermission;
  plan: ReminderPlan;
  /** The phone refused the last renewal. */
  failed: boolean;
}

/** What the last renewal found and set. */
export const useReminderStatusStore = create<ReminderStatus>(() => ({
  plan: { reminders: [] },
  failed: false,
}));
