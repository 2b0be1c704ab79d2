import fc from 'fast-check';

import {
  dropPointAt,
  haversineKm,
  KM_PER_DEGREE,
  listNearby,
  MAX_SAVED_BYTES,
  mergePoints,
  readPointFilter,
  trimToFit,
} from '@/shared/domain/geo';
import { readableName } from '@/shared/domain/geo/readable-name';

const ORIGIN = { lat: 51, lng: 4 };

const point = (facility, metresNorth, listing = {}) =>
  dropPointAt(
    { id: String(metresNorth), lat: 51 + metresNorth / 1000 / KM_PER_DEGREE, lng: 4, ...listing },
    facility,
  );
const withHours = (park) => ({
  ...park,
  hours: 'Tu 09:00-17:00',
  timetable: { periods: [], exceptions: [] },
});

test.each([
  [
    'PARC A CONTENEURS DE VILLERS-LE-GRAND 2 (NORD)',
    'Parc à conteneurs de Villers-le-Grand 2 (Nord)',
  ],
  ["LA RUE D'ÉTÉ", "La Rue d'Été"],
  ['AVENUE L. DUPONT', 'Avenue L. Dupont'],
  ['BOULEVARD LEOPOLD II, N4', 'Boulevard Leopold II, N4'],
  ['  Recyclagepark \n IVAGO ', 'Recyclagepark IVAGO'],
])('%j reads as %j', (published, readable) => {
  expect(readableName(published)).toBe(readable);
});

describe('merging', () => {
  test('leaves one container per spot, and loses no spot', () => {
    const container = fc.tuple(fc.constantFrom('glass-bank', 'textile-container'), fc.nat(100));
    fc.assert(
      fc.property(fc.array(container, { size: 'medium' }), (containers) => {
        const points = containers.map(([facility, step]) => point(facility, step * 2));
        const merged = mergePoints(points);
        const onSpotOf = (one) =>
          merged.filter((other) => other.type === one.type && haversineKm(one, other) < 0.015);

        return (
          points.every((one) => onSpotOf(one).length > 0) &&
          merged.every((one) => onSpotOf(one).length === 1)
        );
      }),
      { seed: 9000 },
    );
  });

  test('lists a park once, with the hours and the address of whichever source has them', () => {
    const sources = [
      point('park', 0, { name: 'Park Noord' }),
      withHours(point('park', 200)),
      point('park', 250, { street: 'Vaartweg' }),
    ];

    expect(mergePoints(sources)).toMatchObject([
      { name: 'Park Noord', street: 'Vaartweg', hours: 'Tu 09:00-17:00' },
    ]);
    expect(sources[0].hours).toBeNull();
  });

  test('knows a park that another source put elsewhere in its street', () => {
    const park = point('park', 0, { street: 'Vaartweg', houseNumber: '12' });

    expect(mergePoints([park, point('park', 1200, { street: 'VAARTWEG' })])).toHaveLength(1);
    expect(mergePoints([park, point('park', 1200, { street: 'Molenweg' })])).toHaveLength(2);
  });

  test('keeps neighbouring parks that each have their own hours', () => {
    expect(mergePoints([withHours(point('park', 0)), withHours(point('park', 200))])).toHaveLength(
      2,
    );
  });

  test('keeps two shops under one roof apart', () => {
    const shops = [
      point('lamp-box', 0, { name: 'Lamp shop' }),
      point('reuse-shop', 0, { name: 'Thrift shop' }),
    ];

    expect(mergePoints(shops)).toEqual(shops);
  });
});

describe('a link to the map', () => {
  const FACILITIES = [
    'lamp-box',
    'oil-box',
    'appliance-box',
    'battery-box',
    'reuse-shop',
    'glass-bank',
    'park',
  ];
  const points = FACILITIES.map((name, rank) => point(name, rank * 100, { name })).reverse();

  test.each([
    [{ type: 'glass', stream: 'glass' }, ['glass-bank']],
    [{ type: 'park', stream: 'rubble' }, ['park']],
    [{ type: 'collection', stream: 'batteries' }, ['battery-box']],
    [{ type: 'collection', stream: 'reuse' }, ['reuse-shop']],
    [{ type: 'collection', stream: 'electronics' }, ['appliance-box', 'reuse-shop']],
    [{ type: 'collection', stream: 'pmd' }, FACILITIES.slice(0, 5)],
    [{ type: ['glass', 'park'], stream: 'constructor' }, FACILITIES],
  ])('%j lists %j', (link, names) => {
    expect(listNearby(points, ORIGIN, readPointFilter(link)).map(({ name }) => name)).toEqual(
      names,
    );
  });
});

test('to fit its row, only the longest list loses points, and only its farthest', () => {
  const parks = { feedId: 'parks', fetchedAt: 1, points: [point('park', 0)] };
  const banks = Array.from({ length: 5000 }, (_, n) =>
    point('glass-bank', n, { street: 'é'.repeat(500) }),
  );

  const lists = trimToFit([parks, { feedId: 'glass', fetchedAt: 1, points: banks }]);

  expect(Buffer.byteLength(JSON.stringify(lists))).toBeLessThanOrEqual(MAX_SAVED_BYTES);
  expect(lists[0]).toEqual(parks);
  expect(lists[1].points.slice(0, 1000)).toEqual(banks.slice(0, 1000));
});
