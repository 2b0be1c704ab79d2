import fc from 'fast-check';

import { firstOfMonth, shiftDate } from '@/shared/domain/dates';
import { awaitsNextYear, toCollectionDays } from '@/shared/domain/schedule';

import { byDate, round } from '../../support/rounds';

const SEEDED = { seed: 9000, numRuns: 200 };
const dateWithin = (days) => fc.nat(days).map((day) => shiftDate('2026-12-25', day));

test('grouping by day keeps every round in order, under its own date, and each date once', () => {
  const anyRound = fc.tuple(dateWithin(14), fc.constantFrom('pmd', 'paper', 'glass'));
  const property = fc.property(fc.array(anyRound), (pairs) => {
    const rounds = byDate(pairs.map(([date, streamId]) => round(date, streamId)));
    const dates = [...new Set(rounds.map(({ date }) => date))];

    expect(toCollectionDays(rounds)).toEqual(
      dates.map((date) => ({ date, collections: rounds.filter((one) => one.date === date) })),
    );
  });
  fc.assert(property, SEEDED);
});

test.each([
  ['2027-12-28', '2027-11-15', true],
  ['2027-11-30', '2027-11-15', false],
  ['2028-01-04', '2027-12-20', false],
  ['2028-12-28', '2027-12-20', false],
])('dates known until %s, seen on %s, wait for next year: %s', (knownUntil, today, waits) => {
  expect(awaitsNextYear(knownUntil, today)).toBe(waits);
});

test.each([
  ['2027-03-28', undefined, '2027-03-01'],
  ['2027-01-31', 1, '2027-02-01'],
  ['2027-12-31', 1, '2028-01-01'],
  ['2028-02-29', -2, '2027-12-01'],
])('from %s, %s months on starts on %s', (date, months, first) => {
  expect(firstOfMonth(date, months)).toBe(first);
});

test('turning months never skips one, whatever the day it starts from', () => {
  const monthCount = (date) => Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));
  const property = fc.property(
    dateWithin(3000),
    fc.integer({ min: -24, max: 24 }),
    (date, months) => {
      const first = firstOfMonth(date, months);
      expect(first.slice(8)).toBe('01');
      expect(monthCount(first)).toBe(monthCount(date) + months);
    },
  );
  fc.assert(property, SEEDED);
});
