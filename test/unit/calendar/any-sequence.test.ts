import fc from 'fast-check';

import { belgianDate, shiftDate } from '@/shared/domain/dates';
import { notificationId, planReminders } from '@/shared/domain/reminders';
import { upcomingCollections } from '@/shared/domain/schedule';
import { wordNotice, wordReminder } from '@/shared/upkeep/reminder-messages';

import { homeIn, phoneInUse, publishing } from '../../support/calendar-phone';
import { byDate, SAME_EVENING, weekly } from '../../support/rounds';

const STREAMS = ['pmd', 'residual', 'paper', 'glass', 'organic'];
// The second and third street have more rounds than the queue can hold.
const STREETS = { Veldstraat: [1], Kerkstraat: [2, 5], Molenstraat: [0, 3, 4] };

const step = (type, value = fc.constant(null)) => fc.record({ type: fc.constant(type), value });
const stream = fc.constantFrom(...STREAMS);
const action = fc.oneof(
  step('refresh'),
  step('restart'),
  step('background', fc.integer({ min: 1, max: 200 })),
  step('wait', fc.integer({ min: 1, max: 600 })),
  step('feed', fc.constantFrom('up', 'up', 'down', 'empty')),
  step('move', fc.constantFrom(...Object.keys(STREETS))),
  step('time', fc.constantFrom('00:00', '02:30', '17:00', '19:00', '23:55')),
  step('language', fc.constantFrom('nl', 'fr', 'en')),
  step('stream', fc.tuple(stream, fc.boolean())),
  step('master', fc.constantFrom(true, true, false)),
  step('permission', fc.constantFrom('granted', 'granted', 'denied')),
  step('ownDay', fc.record({ streamId: stream, everyWeeks: fc.constantFrom(1, 2, 4) })),
  step('test'),
);
const killedAfterWrites = fc.oneof(fc.constant(null), fc.nat(70));

function calendarOf(street, now) {
  const extra = street === 'Molenstraat' ? SAME_EVENING : {};
  const firstDates = STREETS[street].map((days) => shiftDate(belgianDate(now), days));
  return byDate(...firstDates.flatMap((date) => STREAMS.map((id) => weekly(date, id, 11, extra))));
}

/** Drives a phone, and keeps its own account of what the household chose and the feed said. */
async function startHousehold() {
  const told = { street: 'Veldstraat', feed: 'up', time: '19:00', language: 'en', master: true };
  const switches = new Map();
  const ownDays = [];
  let published = [];

  const phone = await phoneInUse((address, now) => {
    if (told.feed === 'down') throw new Error('Down');
    if (told.feed === 'up') published = calendarOf(address.streetName, now);
    return publishing(told.feed === 'up' ? published : [])(address, now);
  });

  const actions = {
    refresh: phone.refresh,
    restart: phone.launch,
    feed: phone.refresh,
    time: (reminderTime) => phone.app.updateProfile({ reminderTime }),
    language: (language) => phone.app.updateProfile({ language }),
    master: (enabled) => phone.app.switchReminders(enabled),
    test: () => phone.scheduler.schedule(null, new Date(Date.now() + 5000), { kind: 'test' }),
    wait(hours) {
      phone.wait(hours);
      phone.foreground();
    },
    background(hours) {
      phone.wait(hours);
      phone.wakeInBackground();
    },
    permission(permission) {
      phone.permission = permission;
      phone.foreground();
    },
    move(street) {
      if (street !== told.street) published = [];
      told.street = street;
      phone.app.moveHome(homeIn(street));
    },
    stream([streamId, enabled]) {
      switches.set(streamId, { streamId, enabled });
      phone.app.changeReminderSetting(streamId, { enabled });
    },
    ownDay(choice) {
      const rhythm = { ...choice, firstDate: shiftDate(belgianDate(new Date()), 6) };
      ownDays.push({ ...rhythm, street: told.street });
      phone.app.saveRhythm(rhythm, homeIn(told.street));
    },
  };

  function expectedQueue() {
    if (!told.master || phone.permission !== 'granted') return [];
    const now = new Date();
    const ownHere = ownDays.filter(({ street }) => street === told.street);
    const { reminders, closingNoticeAt } = planReminders({
      collections: upcomingCollections(published, ownHere, belgianDate(now)),
      now,
      reminderTime: told.time,
      settings: [...switches.values()],
    });
    return [
      ...reminders.map((reminder) => ({
        ...wordReminder(reminder, told.language),
        id: notificationId(reminder.collection, reminder.kind),
        at: reminder.at,
      })),
      { ...wordNotice('closing', told.language), id: 'closing', at: closingNoticeAt },
    ].filter(({ at }) => at);
  }

  function perform({ type, value }) {
    told[type] = value;
    return phone.act(() => void actions[type](value));
  }
  return { phone, perform, expectedQueue };
}

const summary = (queue) =>
  queue
    .filter(({ kind }) => kind !== 'test')
    .map(({ id, at, title, body, audible }) => [id, at.toISOString(), title, body, audible].join())
    .sort();

test('after any sequence of events and interruptions, the scheduled set equals the plan', async () => {
  const seen = { interruptions: 0, longestQueue: 0 };

  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(action, killedAfterWrites), { maxLength: 25, size: 'max' }),
      async (steps) => {
        const { phone, perform, expectedQueue } = await startHousehold();
        phone.scheduler.scheduled.subscribe(() => {
          seen.longestQueue = Math.max(seen.longestQueue, phone.pending().length);
        });

        for (const [next, killAfter] of steps) {
          let writes = 0;
          let killed = false;
          let hadReminders;
          phone.beforeWrite = () => {
            hadReminders ??= summary(phone.pending()).length > 0;
            killed ||= writes++ === killAfter;
            return killed && new Promise(() => {});
          };
          await perform(next);
          phone.beforeWrite = undefined;

          if (killed) {
            seen.interruptions += 1;
            if (hadReminders && next.type !== 'move' && expectedQueue().length > 0) {
              expect(summary(phone.pending())).not.toEqual([]);
            }
            await phone.launch();
          }
          expect(summary(phone.pending())).toEqual(summary(expectedQueue()));
        }
        phone.kill();
      },
    ),
    { seed: 2027, numRuns: 20 },
  );

  expect(seen.longestQueue).toBe(64);
  expect(seen.interruptions).toBeGreaterThan(20);
});
