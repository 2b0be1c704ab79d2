import { knownUntil } from '@/shared/domain/schedule';
import { failureOf, ServiceError } from '@/shared/services';

import { homeIn, phoneInUse, publishing } from '../../support/calendar-phone';
import { round, weekly } from '../../support/rounds';

const HALF_A_YEAR = weekly('2027-01-13', 'pmd', 26);
const failing = (failure) => () => Promise.reject(new ServiceError(failure, 'Made up'));

test('dates and reminders outlast 90 days of failures and restarts', async () => {
  const phone = await phoneInUse(publishing(HALF_A_YEAR));
  phone.feed.mockImplementation(failing('unreachable'));

  for (let restart = 0; restart < 10; restart++) {
    phone.wait(9 * 24);
    await phone.launch();
  }

  expect(phone.feed).toHaveBeenCalledTimes(11);
  expect(phone.cached().data).toMatchObject({
    collections: HALF_A_YEAR,
    fetchedAt: '2027-01-12T09:00:00.000Z',
  });
  expect(phone.reminders()[0]).toBe('2027-04-13 19:00 Tomorrow: PMD');
});

test('an empty reply neither wipes the dates nor counts as an update', async () => {
  const phone = await phoneInUse(publishing(HALF_A_YEAR));
  const before = phone.cached().data;
  phone.feed.mockImplementation(publishing([]));

  phone.wait(25);
  await phone.foreground();
  await phone.launch();

  expect(phone.cached().data).toEqual(before);
  expect(failureOf(phone.cached().error)).toBe('no-calendar');
});

test('a full reply replaces the window, so a cancelled round goes', async () => {
  const phone = await phoneInUse(
    publishing([round('2027-01-14', 'paper'), round('2027-01-15', 'pmd')]),
  );
  phone.feed.mockImplementation(publishing([round('2027-01-15', 'pmd')]));

  await phone.refresh();

  expect(phone.reminders()).toEqual(['2027-01-14 19:00 Tomorrow: PMD']);
});

test('asks once a day, and waits an hour after a failure, also over a restart', async () => {
  const phone = await phoneInUse(publishing(HALF_A_YEAR));
  phone.feed.mockClear().mockImplementation(failing('bad-reply'));
  const requestsAfter = async (hours) => {
    phone.wait(hours);
    await phone.foreground();
    await phone.launch();
    return phone.feed.mock.calls.length;
  };

  expect(await requestsAfter(24)).toBe(0);
  expect(await requestsAfter(0.1)).toBe(1);
  expect(await requestsAfter(0.9)).toBe(1);
  expect(await requestsAfter(0.2)).toBe(2);
});

test('a calendar fetched while the clock ran ahead is not fresh for ever', async () => {
  const phone = await phoneInUse(publishing(HALF_A_YEAR));

  phone.wait(-48);
  await phone.launch();

  expect(phone.feed).toHaveBeenCalledTimes(2);
});

test.each([
  ['an empty', publishing([])],
  ['a failed', failing('timeout')],
])('%s first reply is made good on the next return to the app', async (_kind, firstReply) => {
  const phone = await phoneInUse(firstReply);
  phone.feed.mockImplementation(publishing([round('2027-01-13', 'pmd')]));

  await phone.foreground();

  expect(phone.reminders()).toEqual(['2027-01-12 19:00 Tomorrow: PMD']);
});

test('a failed refresh is repeated when the network comes back', async () => {
  const phone = await phoneInUse(publishing(HALF_A_YEAR));
  await phone.setOnline(false);
  phone.feed.mockImplementationOnce(failing('unreachable'));
  await phone.refresh();

  await phone.setOnline(true);

  expect(phone.cached().status).toBe('success');
});

test('next year appears once it is published', async () => {
  const phone = await phoneInUse(publishing([round('2027-01-13', 'pmd')]));
  phone.wait(48);
  await phone.foreground();
  expect(knownUntil(phone.cached().data, '2027-01-14')).toBeUndefined();

  phone.feed.mockImplementation(publishing([round('2027-01-20', 'glass')]));
  await phone.foreground();

  expect(phone.reminders()).toEqual(['2027-01-19 19:00 Tomorrow: Glass']);
});

test('ids found again after a merger are kept, and so is the cache', async () => {
  const street = { id: 'merged', name: 'Veldstraat', areaId: '9000-99999' };
  const phone = await phoneInUse(publishing(HALF_A_YEAR, street));
  phone.feed.mockImplementation(failing('unreachable'));

  phone.wait(25);
  await phone.launch();

  expect(phone.feed.mock.lastCall[0]).toMatchObject({ streetId: 'merged', areaId: '9000-99999' });
  expect(phone.cached().data.collections).toEqual(HALF_A_YEAR);
});

test('a move drops the former calendar, and a late reply for it', async () => {
  const phone = await phoneInUse(publishing(HALF_A_YEAR));
  let answerLate;
  phone.feed.mockImplementationOnce(
    (address, now) =>
      new Promise((resolve) => (answerLate = () => resolve(publishing(HALF_A_YEAR)(address, now)))),
  );
  await phone.act(() => void phone.refresh());
  const [, , signal] = phone.feed.mock.lastCall;

  phone.feed.mockImplementation(publishing([round('2027-01-15', 'glass')]));
  await phone.act((app) => app.moveHome(homeIn('Kerkstraat')));
  await phone.act(answerLate);

  expect(signal.aborted).toBe(true);
  expect(phone.reminders()).toEqual(['2027-01-14 19:00 Tomorrow: Glass']);
  expect([...phone.disk.values()].join()).not.toContain('Veldstraat');
});

test('a move while offline leaves nothing of the former address', async () => {
  const phone = await phoneInUse(publishing(HALF_A_YEAR));
  phone.feed.mockImplementation(failing('unreachable'));

  await phone.act((app) => app.moveHome(homeIn('Kerkstraat')));

  expect(phone.pending()).toEqual([]);
  expect([...phone.disk.values()].join()).not.toContain('Veldstraat');
});

test.each([
  ['cut off', (text) => text.slice(0, 200)],
  ['holding an unknown stream', (text) => text.replace('"pmd"', '"plutonium"')],
])('a stored calendar that is %s is fetched again', async (_damage, damage) => {
  const phone = await phoneInUse(publishing(HALF_A_YEAR));
  phone.disk.set('sortenda.calendar', damage(phone.disk.get('sortenda.calendar')));

  await phone.launch();

  expect(phone.feed).toHaveBeenCalledTimes(2);
  expect(phone.cached().data.collections).toEqual(HALF_A_YEAR);
});
