import fc from 'fast-check';

import {
  belgianClockTime,
  belgianDate,
  belgianInstant,
  daysBetween,
  shiftDate,
} from '@/shared/domain/dates';

const HOUR = 3_600_000;
const byTimeZoneData = new Intl.DateTimeFormat('sv-SE', {
  timeZone: 'Europe/Brussels',
  dateStyle: 'short',
  timeStyle: 'short',
});
const wallClock = (instant) => `${belgianDate(instant)} ${belgianClockTime(instant)}`;

// This fails once Node knows of a change to Belgium's summer time law.
test('agrees with the time zone database round midnight and 01:00 UTC, 2020 to 2059', () => {
  const disagreements = [];
  for (let day = Date.UTC(2020, 0, 1); day < Date.UTC(2060, 0, 1); day += 24 * HOUR) {
    for (const sinceMidnight of [HOUR - 1, HOUR, 22 * HOUR, 23 * HOUR]) {
      const instant = new Date(day + sinceMidnight);
      if (wallClock(instant) !== byTimeZoneData.format(instant)) disagreements.push(instant);
    }
  }
  expect(disagreements).toEqual([]);
});

test('finds the instant of any Belgian clock reading', () => {
  const instants = fc.date({
    min: new Date('2020-01-01'),
    max: new Date('2060-01-01'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(instants, (instant) => {
      const reading = byTimeZoneData.format(instant);
      const [date, time] = reading.split(' ');
      expect(byTimeZoneData.format(belgianInstant(date, time))).toBe(reading);
    }),
    { seed: 3, numRuns: 1000 },
  );
});

test.each([
  ['2027-03-27', '19:00', '2027-03-27T18:00Z'],
  ['2027-03-28', '01:59', '2027-03-28T00:59Z'],
  ['2027-03-28', '02:30', '2027-03-28T01:30Z'],
  ['2027-03-28', '03:00', '2027-03-28T01:00Z'],
  ['2027-03-28', '19:00', '2027-03-28T17:00Z'],
  ['2027-10-30', '19:00', '2027-10-30T17:00Z'],
  ['2027-10-31', '02:30', '2027-10-31T00:30Z'],
  ['2027-10-31', '03:00', '2027-10-31T02:00Z'],
  ['2027-10-31', '19:00', '2027-10-31T18:00Z'],
])('round a clock change, %s %s is %s', (date, time, instant) => {
  expect(belgianInstant(date, time)).toEqual(new Date(instant));
});

test.each([
  ['2027-03-27', 2, '2027-03-29'],
  ['2027-11-01', -2, '2027-10-30'],
  ['2027-12-31', 60, '2028-02-29'],
])('%s and %d days is %s', (from, days, to) => {
  expect(shiftDate(from, days)).toBe(to);
  expect(daysBetween(from, to)).toBe(days);
});
