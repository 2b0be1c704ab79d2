export type NotificationPermission = 'granted' | 'undetermined' | 'denied';

export interface ReminderScheduler {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
}
