import fc from 'fast-check';

import {
  boxAround,
  directionsUrl,
  haversineKm,
  MAX_MARKERS,
  pointsToMark,
  radiusToShow,
  whereaboutsFrom,
} from '@/shared/domain/geo';

const SEEDED = { seed: 9000, numRuns: 100 };
const GHENT = { lat: 51.05, lng: 3.7167 };
const BRUSSELS = { lat: 50.8504, lng: 4.3488 };

const degrees = (min, max) => fc.double({ min, max, noNaN: true });
const inBelgium = fc.record({ lat: degrees(49.5, 51.5), lng: degrees(2.5, 6.4) });

test('measures known distances', () => {
  expect(haversineKm(GHENT, GHENT)).toBe(0);
  expect(haversineKm(GHENT, BRUSSELS)).toBeCloseTo(49.5, 1);
  expect(haversineKm({ lat: 0, lng: 0 }, { lat: 0, lng: 180 })).toBeCloseTo(20015.1, 1);
});

test('a detour is never shorter', () => {
  fc.assert(
    fc.property(
      inBelgium,
      inBelgium,
      inBelgium,
      (from, via, to) =>
        haversineKm(from, to) <= haversineKm(via, from) + haversineKm(via, to) + 1e-9,
    ),
    SEEDED,
  );
});

test('a box reaches equally far north and east', () => {
  const { north, east } = boxAround(GHENT, 8);

  expect(haversineKm(GHENT, { ...GHENT, lat: north })).toBeCloseTo(8);
  expect(haversineKm(GHENT, { ...GHENT, lng: east })).toBeCloseTo(8);
});

test('marks a bounded number of points, and none farther than one left out', () => {
  fc.assert(
    fc.property(fc.array(inBelgium, { minLength: 80 }), inBelgium, (points, centre) => {
      const marked = pointsToMark(points, centre);
      const leftOut = points.filter((point) => !marked.includes(point));
      const km = (point) => haversineKm(centre, point);

      expect(marked).toHaveLength(MAX_MARKERS);
      expect(Math.max(...marked.map(km))).toBeLessThanOrEqual(Math.min(...leftOut.map(km)));
    }),
    SEEDED,
  );
});

test.each([
  [[], 5.2],
  [[0.01], 0.4],
  [[0.5, 1, 30], 1.3],
  [[10, 30], 13],
])('frames points at %j km within %d km', (distances, radius) => {
  expect(radiusToShow(distances.map((km) => ({ km })))).toBeCloseTo(radius);
});

test('measures from the user in Belgium, and otherwise from home', () => {
  const nearby = { lat: 51.04, lng: 3.73 };

  expect(whereaboutsFrom(nearby, GHENT)).toEqual({
    state: 'near-home',
    origin: nearby,
    userPosition: nearby,
  });
  expect(whereaboutsFrom(BRUSSELS, GHENT)).toMatchObject({ state: 'away', origin: BRUSSELS });
  expect(whereaboutsFrom({ lat: 48.86, lng: 2.35 }, GHENT)).toEqual({
    state: 'abroad',
    origin: GHENT,
  });
  expect(whereaboutsFrom('blocked', GHENT)).toEqual({ state: 'blocked', origin: GHENT });
});

test("links to each system's own maps app", () => {
  expect(directionsUrl(GHENT, 'ios')).toBe('https://maps.apple.com/?daddr=51.05,3.7167');
  expect(directionsUrl(GHENT, 'android')).toBe('geo:51.05,3.7167?q=51.05,3.7167');
});
