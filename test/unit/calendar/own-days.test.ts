import fc from 'fast-check';

import { daysBetween, shiftDate } from '@/shared/domain/dates';
import { appliesAt, isOwn, upcomingCollections } from '@/shared/domain/schedule';

import { round } from '../../support/rounds';

const TODAY = '2027-01-12';

test('an own day keeps its rhythm from its first date, however long ago, for over 60 days', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -4000, max: 90 }),
      fc.constantFrom(1, 2, 4),
      (offset, everyWeeks) => {
        const firstDate = shiftDate(TODAY, offset);
        const days = upcomingCollections(
          [],
          [{ streamId: 'pmd', firstDate, everyWeeks }],
          TODAY,
        ).map(({ date }) => daysBetween(TODAY, date));
        const expected = [...Array(days.at(-1) + 1).keys()].filter(
          (day) => day >= offset && (day - offset) % (everyWeeks * 7) === 0,
        );

        expect(days).toEqual(expected);
        expect(days.at(-1)).toBeGreaterThan(60);
      },
    ),
    { seed: 5 },
  );
});

test('own days join the published rounds in date order, without doubles', () => {
  const ownDay = { streamId: 'pmd', firstDate: '2027-01-13', everyWeeks: 1 };
  const published = [
    round('2027-01-11', 'paper'),
    round('2027-01-14', 'glass'),
    round('2027-01-20', 'pmd'),
  ];

  const collections = upcomingCollections(published, [ownDay, { ...ownDay, everyWeeks: 2 }], TODAY);

  expect(collections.slice(0, 4).map((each) => [each.date, each.streamId, isOwn(each)])).toEqual([
    ['2027-01-13', 'pmd', true],
    ['2027-01-14', 'glass', false],
    ['2027-01-20', 'pmd', false],
    ['2027-01-27', 'pmd', true],
  ]);
});

test.each([
  ['the same street', { postcode: '9000', streetName: 'Veldstraat' }, true],
  ['a street that was skipped at first', { postcode: '9000' }, true],
  ['another street', { postcode: '9000', streetName: 'Kerkstraat' }, false],
  ['another postcode', { postcode: '2000', streetName: 'Veldstraat' }, false],
])('knows whether an own day from %s applies', (_from, ownDay, expected) => {
  expect(appliesAt({ postcode: '9000', streetId: 'v', streetName: 'Veldstraat' }, ownDay)).toBe(
    expected,
  );
});
