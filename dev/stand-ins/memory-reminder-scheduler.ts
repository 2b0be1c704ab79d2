import { createStore, type StoreApi } from 'zustand';

import { notificationId } from '@/shared/domain/reminders';
import type {
  NotificationPermission,
  ReminderMessage,
  ReminderScheduler,
} from '@/shared/services/reminder-scheduler';

interface ScheduledNotification extends ReminderMessage {
  id: string;
  at: Date;
}

interface MemoryReminderScheduler extends ReminderScheduler {
  /** Nearest first. Those whose time has passed count as shown. */
  scheduled: StoreApi<ScheduledNotification[]>;
  tap: () => void;
}

export function createMemoryReminderScheduler(
  permission: () => NotificationPermission,
): MemoryReminderScheduler {
  const scheduled = createStore<ScheduledNotification[]>(() => []);
  const tapListeners = new Set<() => void>();
  const without = (ids: readonly string[]): ScheduledNotification[] =>
    scheduled.getState().filter(({ id }) => !ids.includes(id));

  return {
    scheduled,
    tap: () => tapListeners.forEach((listener) => listener()),

    getPermission: () => Promise.resolve(permission()),
    requestPermission: () => Promise.resolve(permission()),
    schedule(collection, at, message) {
      const id = notificationId(collection, message.kind);
      const all = [...without([id]), { ...message, id, at }];
      all.sort((first, second) => first.at.getTime() - second.at.getTime());
      scheduled.setState(all, true);
      return Promise.resolve(id);
    },
    listPending() {
      const pending = scheduled.getState().filter(({ at }) => at > new Date());
      return Promise.resolve(pending.map(({ id }) => id));
    },
    cancel: (ids) => Promise.resolve(scheduled.setState(without(ids), true)),
    cancelAll: () => Promise.resolve(scheduled.setState([], true)),
    onTap(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
}
