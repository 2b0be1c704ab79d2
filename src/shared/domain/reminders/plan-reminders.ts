import { belgianDate, belgianInstant, type ClockTime, shiftDate } from '../dates';
import { DEFAULT_REMINDER_TIME } from '../profile';
import { type Collection, isOwn } from '../schedule';
import { notificationId, type Reminder, type ReminderPlan } from './reminder';
import { isReminded, type ReminderSetting } from './reminder-setting';

/** iOS keeps 64 notifications pending. One place stays free for a test reminder. */
export const MAX_QUEUE_LENGTH = 63;

const MAX_REMINDERS = MAX_QUEUE_LENGTH - 1;
const DAYS_AHEAD = 60;
const EVENING_FROM: ClockTime = '16:00';

interface PlanInput {
  collections: readonly Collection[];
  now: Date;
  reminderTime?: ClockTime;
  settings?: readonly ReminderSetting[];
}

function remindersFor(collections: readonly Collection[], reminderTime: ClockTime): Reminder[] {
  const byId = new Map<string, Omit<Reminder, 'audible'>>();
  const add = (kind: Reminder['kind'], collection: Collection, at: Date): void => {
    const id = notificationId(collection, kind);
    const shared = byId.get(id);
    if (shared) shared.alongWith.push(collection);
    else byId.set(id, { kind, at, collection, alongWith: [] });
  };

  for (const collection of collections) {
    const { date, putOut } = collection;
    add('day-before', collection, belgianInstant(shiftDate(date, -1), reminderTime));
    if (putOut?.day === 'same-day' && putOut.from >= EVENING_FROM) {
      add('put-out', collection, belgianInstant(date, putOut.from));
    }
  }

  return [...byId.values()]
    .sort((first, second) => first.at.getTime() - second.at.getTime())
    .map((reminder, index, sorted) => ({
      ...reminder,
      audible: reminder.at.getTime() !== sorted[index - 1]?.at.getTime(),
    }));
}

/** Leaves out whole evenings: half an evening's reminders would pass for all of them. */
function fitInQueue(reminders: Reminder[]): Reminder[] {
  const overflow = reminders[MAX_REMINDERS];
  if (!overflow) return reminders;
  const firstEveningLeftOut = belgianDate(overflow.at);
  return reminders.filter(({ at }) => belgianDate(at) < firstEveningLeftOut);
}

export function planReminders({
  collections,
  now,
  reminderTime = DEFAULT_REMINDER_TIME,
  settings = [],
}: PlanInput): ReminderPlan {
  const lastDate = shiftDate(belgianDate(now), DAYS_AHEAD);
  const wanted = collections.filter(({ streamId }) => isReminded(streamId, settings));
  const all = remindersFor(wanted, reminderTime);
  const coming = all.filter(({ at }) => at > now);
  const reminders = fitInQueue(coming.filter(({ collection }) => collection.date <= lastDate));

  const dayAfter = (reminder: Reminder | undefined): Date | undefined =>
    reminder && belgianInstant(shiftDate(belgianDate(reminder.at), 1), reminderTime);
  const endOfQueue = dayAfter(reminders.at(-1) ?? all.at(-1));
  // Own days go on for ever, and must not hide that the published dates have run out.
  const endOfCalendar = dayAfter(all.findLast(({ collection }) => !isOwn(collection)));
  const firstLeftOut = coming.find((reminder) => !reminders.includes(reminder))?.at;
  const [closingNoticeAt] = [endOfQueue, endOfCalendar, firstLeftOut]
    .flatMap((at) => (at && at > now ? [at] : []))
    .sort((first, second) => first.getTime() - second.getTime());

  return { reminders, closingNoticeAt };
}
