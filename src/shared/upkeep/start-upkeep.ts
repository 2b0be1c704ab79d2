import { AppState } from 'react-native';

import type { Services } from '@/shared/services';
import { cachedSchedule } from '@/shared/stores/calendar-cache';
import { useOwnDaysStore } from '@/shared/stores/own-days';
import { useProfileStore } from '@/shared/stores/profile';
import { useReminderSettingsStore } from '@/shared/stores/reminders';

import { catchUp, refreshCalendar } from './refresh-calendar';
import { renewReminders } from './renew-reminders';

type ReminderSettings = ReturnType<typeof useReminderSettingsStore.getState>;

/** Leaves out the notification ids, which a renewal writes itself. */
function switchesOf({ enabled, settings }: ReminderSettings): string {
  const muted = settings.filter((setting) => !setting.enabled).map(({ streamId }) => streamId);
  return [enabled, ...muted].join();
}

/** Keeps the calendar and its reminders current, until the returned function is called. */
export function startUpkeep(services: Services): () => void {
  const { connectivity, reminderScheduler } = services;

  function retryWhenBackOnline(): void {
    const { profile } = useProfileStore.getState();
    const failed = profile && cachedSchedule(profile)?.status === 'error';
    if (failed && connectivity.isOnline()) void refreshCalendar(services);
  }

  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'active') void catchUp(services);
  });
  const unsubscribers = [
    () => appState.remove(),
    connectivity.subscribe(retryWhenBackOnline),
    useProfileStore.subscribe(() => void catchUp(services)),
    useOwnDaysStore.subscribe(() => void renewReminders(reminderScheduler)),
    useReminderSettingsStore.subscribe((next, previous) => {
      if (switchesOf(next) !== switchesOf(previous)) void renewReminders(reminderScheduler);
    }),
  ];
  void catchUp(services);

  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
