import { MAX_QUEUE_LENGTH, notificationId } from '@/shared/domain/reminders';
import type { Collection } from '@/shared/domain/schedule';
import type { ReminderMessage, ReminderScheduler } from '@/shared/services/reminder-scheduler';

export interface QueueEntry {
  collection: Collection | null;
  at: Date;
  message: ReminderMessage;
}

const idOf = ({ collection, message }: QueueEntry): string =>
  notificationId(collection, message.kind);

/**
 * Adds before it removes, so that an interruption leaves reminders standing. Those already pending
 * are set again too: after a force stop Android still lists them, but their alarms are gone.
 */
export async function replaceQueue(
  scheduler: ReminderScheduler,
  entries: readonly QueueEntry[],
): Promise<void> {
  const pending = new Set(await scheduler.listPending());
  pending.delete(notificationId(null, 'test'));
  const wanted = new Set(entries.map(idOf));
  const obsolete = [...pending].filter((id) => !wanted.has(id));
  let freePlaces = MAX_QUEUE_LENGTH - pending.size;

  for (const entry of entries) {
    if (!pending.has(idOf(entry))) {
      if (freePlaces > 0) freePlaces -= 1;
      else await scheduler.cancel(obsolete.splice(0, 1));
    }
    // Its time may have come during this loop, and iOS refuses a time that has passed.
    if (entry.at > new Date()) await scheduler.schedule(entry.collection, entry.at, entry.message);
  }
  await scheduler.cancel(obsolete);
}
