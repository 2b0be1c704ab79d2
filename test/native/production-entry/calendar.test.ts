import { Platform } from 'react-native';

import { feedWithPmdOn, onboardHousehold } from '../../support/phone/household';

const SUCCESS = 1;
const A_WEEK_LATER = new Date('2027-01-18T09:00:00Z');
const CHANNELS = Platform.select({ android: ['collection-reminders'], ios: [] });

const pmdReminders = (phone) => phone.reminders().filter((line) => line.includes('PMD'));

test('onboarding ends on the calendar, with reminders set on the phone', async () => {
  const { phone, app } = await onboardHousehold();

  expect(app.texts()).toContain('Wednesday 13 January');
  expect(pmdReminders(phone)).toEqual([
    '2027-01-12T18:00:00.000Z Tomorrow: PMD',
    '2027-01-26T18:00:00.000Z Tomorrow: PMD',
  ]);
  expect([...phone.channels.keys()]).toEqual(CHANNELS);
  expect([...phone.tasks.values()]).toEqual([{ minimumInterval: 7 * 24 * 60 }]);
  expect(new Set(phone.network.requests.map(({ url }) => new URL(url).origin))).toEqual(
    new Set(['https://api.fostplus.be']),
  );
});

// No timer is advanced in these two: Android can pause timers while no screen is up.
test('the background task moves a reminder and saves the new dates, without a screen', async () => {
  const { phone } = await onboardHousehold();
  jest.setSystemTime(A_WEEK_LATER);
  phone.network.answer = feedWithPmdOn('2027-01-28');
  phone.wakeApp();

  expect(await phone.runTasks()).toEqual([SUCCESS]);
  expect(pmdReminders(phone)).toEqual(['2027-01-27T18:00:00.000Z Tomorrow: PMD']);

  phone.network.answer = () => undefined;
  const app = await phone.openApp();
  expect(app.texts()).toContain('Thursday 28 January');
});

test('the background task restores lost reminders when the feed is down', async () => {
  const { phone } = await onboardHousehold();
  jest.setSystemTime(A_WEEK_LATER);
  phone.network.answer = () => undefined;
  phone.pending.clear();
  phone.wakeApp();
  await phone.runTasks();

  expect(pmdReminders(phone)).toEqual(['2027-01-26T18:00:00.000Z Tomorrow: PMD']);
});

test('"Delete all my data" leaves nothing on the phone', async () => {
  const { phone, app } = await onboardHousehold();
  await app.tap('Add to my calendar');
  expect([...phone.files.values()]).toEqual([expect.stringContaining('DATE:20270113')]);
  phone.cache('ImagePicker', { width: 800, height: 600 });

  await app.tap('Settings');
  await app.tap('Delete all my data');
  await app.tap('Delete everything');
  await app.wait(60_000);

  expect(app.texts()).toContain('Get started');
  expect(await phone.storage.getAllKeys()).toEqual([]);
  expect([...phone.pending, ...phone.tasks, ...phone.files]).toEqual([]);
  expect((await phone.openApp()).texts()).toContain('Get started');
});
