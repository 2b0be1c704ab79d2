import { loadCalendarCache } from './calendar-cache';
import { forgetPointsAfterMove } from './drop-points';
import { useOwnDaysStore } from './own-days';
import { useProfileStore } from './profile';
import { useReminderSettingsStore } from './reminders';
import { loadRewards } from './rewards';
import { useScanStore } from './scan';

/** Reads what the first screen needs. */
export async function loadStores(): Promise<void> {
  await Promise.all([
    useProfileStore.load(),
    loadRewards(),
    loadCalendarCache(),
    useOwnDaysStore.load(),
    useScanStore.load(),
    useReminderSettingsStore.load(),
  ]);
  useProfileStore.subscribe(forgetPointsAfterMove);
}
