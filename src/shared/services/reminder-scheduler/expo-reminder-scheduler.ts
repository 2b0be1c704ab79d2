import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { notificationId } from '@/shared/domain/reminders';
import { i18n } from '@/shared/i18n';

import type { NotificationPermission, ReminderScheduler } from './reminder-scheduler';

const CHANNEL_ID = 'collection-reminders';

/** Setting the channel again renames it, and leaves what the user chose for it alone. */
async function openChannel(): Promise<{ blocked: boolean }> {
  if (Platform.OS !== 'android') return { blocked: false };
  const channel = await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('channel', { ns: 'reminders' }),
    importance: Notifications.AndroidImportance.HIGH,
    enableVibrate: true,
  });
  return { blocked: channel?.importance === Notifications.AndroidImportance.NONE };
}

async function readPermission(
  ask: () => Promise<Notifications.NotificationPermissionsStatus>,
): Promise<NotificationPermission> {
  const { blocked } = await openChannel();
  const { status, granted, canAskAgain } = await ask();
  if (status === Notifications.PermissionStatus.GRANTED) return blocked ? 'denied' : 'granted';
  // Android's status is "denied" before the first question too.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

export function createExpoReminderScheduler(): ReminderScheduler {
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    getPermission: () => readPermission(Notifications.getPermissionsAsync),
    requestPermission: () => readPermission(Notifications.requestPermissionsAsync),

    schedule: (collection, time, { kind, title, body, audible }) =>
      Notifications.scheduleNotificationAsync({
        identifier: notificationId(collection, kind),
        // iOS reads a date trigger back as a bare interval, so the time also travels as data.
        content: { title, body, sound: audible, data: { at: time.getTime() } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: time,
          channelId: CHANNEL_ID,
        },
      }),

    async listPending() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      // Android can run late with an alarm, which a renewal must not cancel for being past.
      return requests
        .filter(({ content }) => Number(content.data?.at) > Date.now())
        .map(({ identifier }) => identifier);
    },

    async cancel(ids) {
      await Promise.all(ids.map((id) => Notifications.cancelScheduledNotificationAsync(id)));
    },

    async cancelAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },

    onTap(listener) {
      const subscription = Notifications.addNotificationResponseReceivedListener(listener);
      return () => subscription.remove();
    },
  };
}
