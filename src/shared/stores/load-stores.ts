import { loadCalendarCache } from './calendar-cache';
import { useOwnDaysStore } from './own-days';
import { useProfileStore } from './profile';
import { useReminderSettingsStore } from './reminders';

/** Reads what the first screen needs. */
export async function loadStores(): Promise<void> {
  await Promise.all([
    useProfileStore.load(),
    loadCalendarCache(),
    useOwnDaysStore.load(),
    useReminderSettingsStore.load(),
  ]);
}
