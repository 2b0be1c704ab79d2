import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createExpoReminderScheduler } from '@/shared/services/reminder-scheduler/expo-reminder-scheduler';

import { round } from '../support/rounds';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-notifications');

const library = jest.mocked(Notifications);
const scheduler = createExpoReminderScheduler();
const [handler] = library.setNotificationHandler.mock.lastCall;
const ALLOWED = { status: 'granted', granted: true, canAskAgain: true };

beforeEach(() => {
  jest.resetAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
});

test('shows a reminder while the app is open', async () => {
  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test('schedules a fixed instant under the id of its round, on a channel that pops up', async () => {
  library.getPermissionsAsync.mockResolvedValue(ALLOWED);
  const date = new Date('2027-01-12T18:00:00Z');
  const text = { title: 'Tomorrow: PMD', body: 'Collection on Wednesday 13 January.' };

  await scheduler.getPermission();
  await scheduler.schedule(round('2027-01-13', 'pmd'), date, {
    ...text,
    kind: 'day-before',
    audible: false,
  });

  const [channelId, channel] = library.setNotificationChannelAsync.mock.lastCall;
  expect(channel).toMatchObject({
    name: 'Collection reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'day-before.2027-01-13-pmd',
    content: { ...text, sound: false, data: { at: date.getTime() } },
    trigger: { type: 'date', date, channelId },
  });
});

test.each([
  ['allowed', 'granted', ALLOWED],
  [
    'iOS before asking',
    'undetermined',
    { status: 'undetermined', granted: false, canAskAgain: true },
  ],
  [
    'Android 13 before asking',
    'undetermined',
    { status: 'denied', granted: false, canAskAgain: true },
  ],
  ['refused for good', 'denied', { status: 'denied', granted: false, canAskAgain: false }],
  ['allowed but switched off', 'denied', { ...ALLOWED, status: 'denied' }],
])('reads "%s" as %s', async (_state, expected, answer) => {
  library.getPermissionsAsync.mockResolvedValue(answer);

  expect(await scheduler.getPermission()).toBe(expected);
});

test('counts a channel that the user blocked as denied', async () => {
  library.requestPermissionsAsync.mockResolvedValue(ALLOWED);
  library.setNotificationChannelAsync.mockResolvedValue({
    importance: Notifications.AndroidImportance.NONE,
  });

  expect(await scheduler.requestPermission()).toBe('denied');
});

test('keeps an alarm that is running late out of the reach of a renewal', async () => {
  library.getAllScheduledNotificationsAsync.mockResolvedValue([
    { identifier: 'late', content: { data: { at: Date.now() - 60_000 } } },
    { identifier: 'coming', content: { data: { at: Date.now() + 3_600_000 } } },
  ]);

  expect(await scheduler.listPending()).toEqual(['coming']);
});

test('cancels by id, and takes shown reminders away when cancelling all', async () => {
  await scheduler.cancel(['first', 'second']);
  await scheduler.cancelAll();

  expect(library.cancelScheduledNotificationAsync.mock.calls).toEqual([['first'], ['second']]);
  expect(library.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(library.dismissAllNotificationsAsync).toHaveBeenCalled();
});
