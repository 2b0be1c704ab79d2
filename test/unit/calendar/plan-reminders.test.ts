import { execFileSync } from 'node:child_process';

import { belgianClockTime, belgianDate } from '@/shared/domain/dates';
import { planReminders } from '@/shared/domain/reminders';

import { byDate, round, SAME_EVENING, weekly } from '../../support/rounds';

const now = new Date('2027-01-12T10:00:00+01:00');
const when = (at) => at && `${belgianDate(at)} ${belgianClockTime(at)}`;
const plan = (collections, options = {}) => planReminders({ collections, now, ...options });
const listed = ({ reminders }) =>
  reminders.map(({ at, collection }) => `${when(at)} ${collection.streamId}`);

test('reminds at 19:00 on the day before, up to 60 days ahead', () => {
  const dates = ['2027-01-11', '2027-01-12', '2027-01-13', '2027-03-13', '2027-03-14'];

  expect(listed(plan(dates.map((date) => round(date, 'pmd'))))).toEqual([
    '2027-01-12 19:00 pmd',
    '2027-03-12 19:00 pmd',
  ]);
});

test.each([
  ['09:55', []],
  ['10:00', []],
  ['10:05', ['2027-01-12 10:05 pmd']],
])('plans nothing in the past: reminder time %s', (reminderTime, expected) => {
  expect(listed(plan([round('2027-01-13', 'pmd')], { reminderTime }))).toEqual(expected);
});

test('skips a stream that is switched off, and reminds of one without a setting', () => {
  const settings = [{ streamId: 'pmd', enabled: false, notificationIds: [] }];
  const collections = [round('2027-01-13', 'pmd'), round('2027-01-13', 'glass')];

  expect(plan(collections, { settings }).reminders).toMatchObject([
    { collection: { streamId: 'glass' }, audible: true },
  ]);
});

test('only the first reminder of an evening makes a sound', () => {
  const { reminders } = plan(
    byDate(weekly('2027-01-13', 'pmd', 2), weekly('2027-01-13', 'paper', 2)),
  );

  expect(reminders.map(({ audible }) => audible)).toEqual([true, false, true, false]);
});

test('tells two unknown rounds of one day apart', () => {
  const others = ['oil', 'cork'].map((id) => round('2027-01-13', 'other', { id }));

  expect(plan(others).reminders).toHaveLength(2);
});

test('nudges once when the window opens on the collection evening, but never at dawn', () => {
  const { reminders } = plan([
    round('2027-01-12', 'pmd', SAME_EVENING),
    round('2027-01-12', 'residual', SAME_EVENING),
    round('2027-01-14', 'garden', { putOut: { day: 'same-day', from: '05:00', until: '12:00' } }),
    round('2027-01-15', 'paper', { putOut: { day: 'day-before', from: '18:00', until: '24:00' } }),
  ]);

  expect(reminders.map(({ at, kind }) => `${when(at)} ${kind}`)).toEqual([
    '2027-01-12 18:00 put-out',
    '2027-01-13 19:00 day-before',
    '2027-01-14 19:00 day-before',
  ]);
});

test.each(['America/Los_Angeles', 'Pacific/Kiritimati'])(
  'keeps Belgian time across both clock changes on a phone in %s',
  (TZ) => {
    const script = `
      const { planReminders } = require('./src/shared/domain/reminders');
      const rounds = ['2027-03-28', '2027-03-29', '2027-10-31', '2027-11-01'];
      const collections = rounds.map((date) => ({ date, streamId: 'pmd' }));
      const plans = ['2027-03-27T17:59Z', '2027-10-30T16:59Z'].map((now) =>
        planReminders({ collections, now: new Date(now) }));
      console.log(JSON.stringify(plans.flatMap((plan) => plan.reminders.map(({ at }) => at))));`;
    const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], {
      env: { ...process.env, TZ },
    });

    expect(JSON.parse(String(output))).toEqual([
      '2027-03-27T18:00:00.000Z',
      '2027-03-28T17:00:00.000Z',
      '2027-10-30T17:00:00.000Z',
      '2027-10-31T18:00:00.000Z',
    ]);
  },
);

describe('the closing notice', () => {
  test('follows a full queue, which ends on a whole evening', () => {
    const streams = ['pmd', 'residual', 'paper', 'glass', 'organic'];
    const { reminders, closingNoticeAt } = plan(
      byDate(
        ...streams.flatMap((id) => [weekly('2027-01-13', id, 20), weekly('2027-01-16', id, 20)]),
      ),
    );

    expect(reminders).toHaveLength(60);
    expect(when(reminders.at(-1).at)).toBe('2027-02-19 19:00');
    expect(when(closingNoticeAt)).toBe('2027-02-20 19:00');
  });

  test.each([
    ['the 60 days', weekly('2027-01-13', 'pmd', 20), '2027-03-10 19:00'],
    ['the published calendar', weekly('2027-01-13', 'pmd', 2), '2027-01-20 19:00'],
    ['the last reminder, once that has come', [round('2027-01-12', 'pmd')], '2027-01-12 19:00'],
    [
      'the published calendar, though own days go on',
      byDate(weekly('2027-01-13', 'pmd', 2), weekly('2027-01-14', 'glass', 17, { source: 'own' })),
      '2027-01-20 19:00',
    ],
  ])('follows the end of %s', (_end, collections, expected) => {
    expect(when(plan(collections).closingNoticeAt)).toBe(expected);
  });

  test('stands in for a first reminder that is too far ahead', () => {
    expect(when(plan([round('2027-05-04', 'textile')]).closingNoticeAt)).toBe('2027-05-03 19:00');
  });

  test('is left out when there is nothing to remind of', () => {
    expect(plan([])).toEqual({ reminders: [] });
  });
});
