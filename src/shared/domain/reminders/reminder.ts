import { type Collection, roundKey } from '../schedule';

export interface Reminder {
  /** `put-out` is the extra nudge for bags that go out on the collection evening itself. */
  kind: 'day-before' | 'put-out';
  at: Date;
  collection: Collection;
  /** The other rounds that the same nudge names. */
  alongWith: Collection[];
  /** Of reminders that arrive together, only the first makes a sound. */
  audible: boolean;
}

export interface ReminderPlan {
  /** Nearest first, all in the future. */
  reminders: Reminder[];
  /** When to ask the household to open the app, because its reminders run out. */
  closingNoticeAt?: Date;
}

export type NotificationKind = Reminder['kind'] | 'closing' | 'test';

/** The same for a round whatever its time, language or source, so that renewing replaces it. */
export function notificationId(collection: Collection | null, kind: NotificationKind): string {
  if (!collection) return kind;
  return `${kind}.${kind === 'put-out' ? collection.date : roundKey(collection)}`;
}
