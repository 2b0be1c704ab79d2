import { MUNICIPALITIES, placeIn } from '@/shared/domain/address';
import { DROP_POINT_CREDITS } from '@/shared/services/drop-point-source/credits';
import { DATASETS, datasetsCovering } from '@/shared/services/drop-point-source/datasets';

import { feature, geoJson, placeOf, readFeed, recupelPoint } from '../support/drop-point-feeds';
import { rawReply, serveHttps } from '../support/https-server';

const server = serveHttps();
const read = (postcode, feedId) => readFeed(server.http, postcode, feedId);

describe('the table', () => {
  test.each([
    ['9000', ['recupel']],
    ['2150', ['antwerp-glass', 'antwerp-parks', 'recupel']],
    ['1050', ['brussels-glass', 'brussels-parks', 'recupel']],
    ['5000', ['bep-glass', 'namur-textile', 'wallonia-parks', 'recupel']],
    ['6700', ['idelux-glass', 'wallonia-parks', 'recupel']],
  ])('covers %s with %j', (postcode, ids) => {
    expect(datasetsCovering(placeOf(postcode)).map(({ id }) => id)).toEqual(ids);
  });

  test('has unique rows that each cover some municipality', () => {
    const used = MUNICIPALITIES.flatMap((town) =>
      datasetsCovering(placeIn(town, town.postcodes[0])),
    );

    expect(new Set(used.map(({ id }) => id)).size).toBe(DATASETS.length);
  });

  test('has every publisher and licence in the credits', () => {
    for (const { credit, licence } of DATASETS) {
      expect(DROP_POINT_CREDITS).toContainEqual(expect.objectContaining({ credit, licence }));
    }
  });
});

describe('GeoJSON', () => {
  test('merges the containers on one spot and names it after its street', async () => {
    const properties = { nom: '31', RUE: "RUE DE L'ÉTANG", n_rue: 4, cp: '5000', ville: 'NAMUR' };
    server.answer(() =>
      geoJson(feature(50.46, 4.86, properties), feature(50.46, 4.86004, properties)),
    );

    expect(await read('5000', 'bep-glass')).toEqual([
      {
        id: 'glass-bank:bep-glass:0',
        type: 'glass',
        name: "Rue de l'Étang 4",
        street: "Rue de l'Étang 4",
        town: '5000 Namur',
        lat: 50.46,
        lng: 4.86,
        hours: null,
        streams: ['glass'],
      },
    ]);
    expect(server.requests[0].path).toBe(
      '/api/explore/v2.1/catalog/datasets/repertoire-des-bulles-a-verre/exports/geojson',
    );
  });

  test('needs no property, and skips features without a plausible point', async () => {
    const polygon = { type: 'Polygon', coordinates: [[[5.5, 50.6]]] };
    server.answer(() =>
      geoJson(
        feature(50.7, 5.6, { unheard_of: 1, name: {} }),
        feature(50.63, 5.57, null),
        { geometry: null },
        { geometry: polygon },
        feature(0, 0),
        feature(5.57, 50.63),
        null,
      ),
    );

    expect(await read('4000', 'liege-textile')).toMatchObject(
      [50.63, 50.7].map((lat) => ({ lat, type: 'textile', names: { fr: 'Bulle à textiles' } })),
    );
  });

  test("takes a province's export of 3 MB", async () => {
    const description = 'x'.repeat(1400);
    const banks = Array.from({ length: 2000 }, (_, n) =>
      feature(50 + n / 3000, 4.8, { description }),
    );
    server.answer(() => geoJson(...banks));

    expect(await read('5000', 'bep-glass')).toHaveLength(2000);
  });

  test.each([
    ['a spent quota', rawReply(429), 'unreachable'],
    ['a web page', rawReply(200, '<html></html>'), 'bad-reply'],
    ['an error object', { error_code: 'NotFound' }, 'bad-reply'],
  ])('fails on %s instead of listing nothing', async (_case, reply, failure) => {
    server.answer(() => reply);

    await expect(read('1000', 'brussels-glass')).rejects.toMatchObject({ failure });
  });
});

describe('ArcGIS', () => {
  const bank = (y) => ({
    geometry: { x: 4.4, y },
    attributes: { STRAATNAAM: 'SINT-JANSKAAI', huisnummer: null, Postcode: '2000' },
  });

  test('reads x as the longitude', async () => {
    server.answer(() => ({ features: [bank(51.22), { geometry: { rings: [] }, attributes: {} }] }));

    expect(await read('2000', 'antwerp-glass')).toMatchObject([
      { type: 'glass', name: 'Sint-Janskaai', town: '2000', lat: 51.22, lng: 4.4 },
    ]);
    expect(server.requests[0].query).toEqual({
      where: '1=1',
      outFields: '*',
      outSR: '4326',
      f: 'json',
    });
  });

  test('goes on where the server cut the list short', async () => {
    server.answer(({ query }) =>
      query.resultOffset === '1'
        ? { features: [bank(51.23)] }
        : { features: [bank(51.22)], exceededTransferLimit: true },
    );

    expect(await read('2000', 'antwerp-glass')).toHaveLength(2);
  });

  test.each([
    ['an error sent with status 200', { error: { code: 400 } }],
    ['an endless list', { features: [bank(51.22)], exceededTransferLimit: true }],
  ])('fails on %s', async (_case, reply) => {
    server.answer(() => reply);

    await expect(read('2000', 'antwerp-glass')).rejects.toMatchObject({ failure: 'bad-reply' });
  });
});

describe('Recupel', () => {
  test('asks for a box round the municipality, latitude first, and keeps to it', async () => {
    server.answer(() => geoJson(recupelPoint('In Arlon', 49.68, 5.81, 'RecyclePointLamps')));

    expect(await read('9000', 'recupel')).toEqual([]);
    expect(server.requests[0].query.where).toMatch(
      /^in_bbox\(point_geo,50\.88\d*,3\.45\d*,51\.21\d*,3\.97\d*\)$/,
    );
  });

  test('tells its kinds apart, and leaves out scrap firms and mere shops', async () => {
    server.answer(() =>
      geoJson(
        recupelPoint('Lamp shop', 51.06, 3.72, 'RecyclePointLamps'),
        recupelPoint('Supermarket', 51.07, 3.72, 'RecyclePointElectro', 'RecyclePointLamps'),
        recupelPoint('Thrift shop', 51.08, 3.72, 'RecycleStore', 'ForReuse'),
        recupelPoint('Park', 51.09, 3.72, 'ContainerPark', 'RecyclePointLamps'),
        recupelPoint('Scrap firm', 51.1, 3.72, 'Recycler', 'ForReuse'),
        recupelPoint('Fridge seller', 51.11, 3.72, 'Label'),
      ),
    );

    expect(await read('9000', 'recupel')).toMatchObject([
      { name: 'Lamp shop', type: 'collection', streams: ['electronics'], only: ['lamps'] },
      { name: 'Supermarket', streams: ['electronics'], only: ['small-appliances', 'lamps'] },
      { name: 'Thrift shop', type: 'collection', streams: ['reuse', 'electronics'] },
      { name: 'Park', type: 'park' },
    ]);
  });
});
