import type { Services } from '@/shared/services';
import { queryClient } from '@/shared/stores/query-client';

import { renewalTurns } from './renew-reminders';

/**
 * Erases what the calendar keeps outside storage. Call it after `eraseStorage`: without a profile,
 * nothing starts a refresh or sets a reminder again.
 */
export async function eraseCalendar(services: Services): Promise<void> {
  queryClient.clear();
  await Promise.all([
    renewalTurns.runExclusive(services.reminderScheduler.cancelAll),
    services.backgroundRefresh.stop(),
  ]).finally(services.fileSharing.removeFiles);
}
