import { slotsOn } from '@/shared/domain/geo';

import {
  dropPointFeeds,
  onePage,
  openingDay,
  readFeed,
  recyclePark,
} from '../support/drop-point-feeds';
import { rawReply, serveHttps } from '../support/https-server';

const server = serveHttps();

describe('parks', () => {
  function readParks(reply, otherReplies = {}) {
    server.answer(dropPointFeeds({ '/recycling-parks': reply, ...otherReplies }));
    return readFeed(server.http, '9000', 'recycle-parks');
  }
  const readPark = async (extra) =>
    (await readParks(onePage(recyclePark('Noord', 51.06, 3.72, extra))))[0];

  test('are asked for by zipcode, a hundred at a time, on every page', async () => {
    const parks = await readParks(({ page }) => ({
      items: [recyclePark(`Park ${page}`, 51.05 + page / 100, 3.72)],
      pages: 2,
    }));

    expect(parks.map(({ name }) => name)).toEqual(['Park 1', 'Park 2']);
    expect(server.requests.at(-1).query).toEqual({
      zipcode: '9000-1',
      language: 'nl',
      size: '100',
      page: '2',
    });
  });

  test('have a name in each language, an address and hours', async () => {
    const displayName = { nl: 'Park Noord', fr: 'PARC DU NORD' };

    expect(
      await readPark({
        displayName,
        street: 'Vaartweg',
        houseNumber: '3',
        zipcode: '9000',
        city: 'Gent',
      }),
    ).toMatchObject({
      type: 'park',
      name: 'Park Noord',
      names: { fr: 'Parc du Nord', en: 'Park Noord' },
      street: 'Vaartweg 3',
      town: '9000 Gent',
      hours: 'Tu 09:00-17:00',
    });
  });

  test('need a position in either form, and must be in use', async () => {
    const parks = await readParks(
      onePage(
        recyclePark('Located', null, null, { location: { coordinates: [3.7, 51.07] } }),
        recyclePark('Nowhere'),
        recyclePark('Inactive', 51.08, 3.7, { active: false }),
        recyclePark('Deleted', 51.09, 3.7, { deleted: true }),
      ),
    );

    expect(parks).toMatchObject([{ name: 'Located', lat: 51.07, lng: 3.7 }]);
  });

  test('are found under whichever id of a merged postcode works', async () => {
    const parks = await readParks(
      ({ zipcode }) =>
        zipcode === '9000-2' ? onePage(recyclePark('Noord', 51.06, 3.72)) : rawReply(404),
      { '/zipcodes': onePage({ id: '9000-1', code: '9000' }, { id: '9000-2', code: '9000' }) },
    );

    expect(parks).toHaveLength(1);
  });

  test('may be unknown only where Recycle! does not serve the postcode', async () => {
    const unserved = { '/zipcodes': onePage({ id: '9000-1', code: '9000', available: false }) };

    expect(await readParks(() => rawReply(404), unserved)).toEqual([]);
    await expect(readParks(() => rawReply(404))).rejects.toMatchObject({ status: 404 });
  });

  test.each([0, 7])('open on Sunday when the day is %i', async (day) => {
    const park = await readPark({
      openingPeriods: [{ openingDays: [openingDay(day, '13:00-15:00', '9:00-12:00')] }],
    });

    expect(park.hours).toBe('Su 09:00-12:00,13:00-15:00');
  });

  test('follow their exception days', async () => {
    const { timetable } = await readPark({
      exceptionDays: [
        {
          date: '2027-01-19T00:00:00.000Z',
          open: false,
          openingHours: [{ from: '09:00', until: '17:00' }],
        },
        {
          date: '2027-01-25T23:00:00.000Z',
          open: true,
          openingHours: [{ from: '09:00', until: '12:00' }],
        },
        { date: '2027-02-02T00:00:00.000Z', open: true },
      ],
    });
    const closingTimes = (date) => slotsOn(timetable, date).map(({ until }) => until);

    expect(['2027-01-19', '2027-01-26', '2027-02-02'].map(closingTimes)).toEqual([
      [],
      ['12:00'],
      ['17:00'],
    ]);
  });

  test.each([
    ['missing', { openingPeriods: undefined }],
    ['empty', { openingPeriods: [{ openingDays: [] }] }],
    [
      'expired',
      {
        openingPeriods: [
          { until: '2026-12-31T00:00:00.000Z', openingDays: [openingDay(2, '09:00-17:00')] },
        ],
      },
    ],
    ['partly unreadable', { exceptionDays: [{ date: 'soon', open: false }] }],
  ])('are kept, without hours, when those are %s', async (_case, extra) => {
    expect(await readPark(extra)).toMatchObject({
      name: 'Noord',
      hours: null,
      timetable: undefined,
    });
  });
});

describe('general collection points', () => {
  const TYPES = [
    { id: '1', key: 'recycling-park', name: { nl: 'Recyclagepark' } },
    { id: '2', key: 'bottle-bank', name: { fr: 'Bulle à verre' } },
    { id: '3', key: 'underground', name: { nl: 'Sorteerstraat met glas' } },
    { id: '4', name: 'Kledingcontainer' },
    { id: '5', key: 'batteries' },
    { id: '6', key: 'compost' },
  ];

  function readPoints(feedId, typeOfReply) {
    server.answer(
      dropPointFeeds({
        '/collection-point-types': TYPES,
        '/collection-points': ({ types }) =>
          onePage({
            id: types,
            type: { id: typeOfReply ?? types },
            latitude: 51 + types / 100,
            longitude: 3.7,
            street: 'Weg',
            houseNumber: types,
          }),
      }),
    );
    return readFeed(server.http, '9000', feedId);
  }

  test.each([
    ['recycle-glass', { name: 'Weg 2', type: 'glass' }],
    ['recycle-textile', { name: 'Weg 4', type: 'textile' }],
    ['recycle-collection', { name: 'Weg 5', type: 'collection', streams: ['batteries'] }],
  ])('%s picks its types by their words', async (feedId, point) => {
    expect(await readPoints(feedId)).toMatchObject([point]);
  });

  test("are asked for in a box round the municipality's centre", async () => {
    await readPoints('recycle-glass');
    const { query } = server.requests.at(-1);
    const corners = [
      query.bottomLeftLatitude,
      query.bottomLeftLongitude,
      query.topRightLatitude,
      query.topRightLongitude,
    ];

    expect(corners.map((degrees) => Number(degrees).toFixed(2))).toEqual([
      '50.98',
      '3.60',
      '51.12',
      '3.83',
    ]);
  });

  test('of another type than was asked for are left out', async () => {
    expect(await readPoints('recycle-glass', '5')).toEqual([]);
  });
});
