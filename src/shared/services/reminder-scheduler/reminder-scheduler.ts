import type { NotificationKind } from '@/shared/domain/reminders';
import type { Collection } from '@/shared/domain/schedule';

/** The app can ask while it is `undetermined`; only the phone's settings undo `denied`. */
export type NotificationPermission = 'granted' | 'undetermined' | 'denied';

export interface ReminderMessage {
  kind: NotificationKind;
  title: string;
  body: string;
  audible: boolean;
}

export interface ReminderScheduler {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  /**
   * Resolves to its `notificationId`, and replaces a pending notification with that id.
   * A notice that is about no round has no collection.
   */
  schedule: (
    collection: Collection | null,
    time: Date,
    message: ReminderMessage,
  ) => Promise<string>;
  /** The ids of those whose time is still to come. */
  listPending: () => Promise<string[]>;
  cancel: (ids: readonly string[]) => Promise<void>;
  /** Also takes away those that are already shown. */
  cancelAll: () => Promise<void>;
  /** Returns the function that unsubscribes. */
  onTap: (listener: () => void) => () => void;
}
