import ICAL from 'ical.js';

import { toICalendar } from '@/shared/domain/schedule/to-icalendar';

import { round } from '../../support/rounds';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'from-the-phone' }));

const named = ({ streamId }) => ({ summary: streamId, description: '' });
const readBack = (text) =>
  new ICAL.Component(ICAL.parse(text))
    .getAllSubcomponents('vevent')
    .map((event) => new ICAL.Event(event));

test('writes all-day events that another library reads back', () => {
  const events = readBack(
    toICalendar([round('2027-03-28', 'pmd'), round('2027-12-31', 'glass')], named),
  );

  expect(
    events.map(
      ({ uid, summary, startDate, endDate }) => `${uid} ${summary} ${startDate} ${endDate}`,
    ),
  ).toEqual([
    '2027-03-28-pmd@sortenda pmd 2027-03-28 2027-03-29',
    '2027-12-31-glass@sortenda glass 2027-12-31 2028-01-01',
  ]);
});

test('keeps a UID through a refresh, a new street id, and an own day getting published', () => {
  const changed = { id: 'x', streetId: 'y', source: 'own', fetchedAt: '2027-02-01T00:00:00Z' };
  const [before] = readBack(toICalendar([round('2027-03-28', 'pmd')], named));
  const [after] = readBack(toICalendar([round('2027-03-28', 'pmd', changed)], named));

  expect(after.uid).toBe(before.uid);
});

test('keeps text from a feed as text', () => {
  const summary = `Frituurolie, vet; \\ ${'é'.repeat(80)}\nEND:VEVENT\nBEGIN:VEVENT`;
  const events = readBack(
    toICalendar([round('2027-03-28', 'other')], () => ({ summary, description: summary })),
  );

  expect(events.map((event) => [event.summary, event.description])).toEqual([[summary, summary]]);
});

test('works without the globals that Hermes lacks, given the polyfill', () => {
  const { crypto, Buffer } = Object.getOwnPropertyDescriptors(globalThis);
  const write = () => toICalendar([round('2027-03-28', 'pmd')], named);
  const missing = { value: undefined, writable: true, configurable: true };
  Object.defineProperties(globalThis, { crypto: missing, Buffer: missing });
  try {
    expect(write).toThrow('randomUUID');
    require('@/root/crypto-polyfill');
    expect(write()).toContain('DTSTART;VALUE=DATE:20270328');
  } finally {
    Object.defineProperties(globalThis, { crypto, Buffer });
  }
});
