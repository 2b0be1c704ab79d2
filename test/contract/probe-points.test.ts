import {
  dropPointFeeds,
  geoJson,
  onePage,
  recupelPoint,
  recyclePark,
} from '../support/drop-point-feeds';
import { rawReply, serveHttps } from '../support/https-server';
import { runProbe } from '../support/run-probe';

const server = serveHttps();
const points = () => runProbe(server, ['points', '--postcode=2000', '--now=2027-01-12']);

test('lists what the working sources give, nearest first and each park once', async () => {
  server.answer(
    dropPointFeeds({
      '/recycling-parks': onePage(recyclePark('Park Noord', 51.25, 4.4)),
      '/MapServer/10/': { features: [{ geometry: { x: 4.4, y: 51.22 }, attributes: {} }] },
      '/MapServer/6/': () => rawReply(500),
      '/collection-point-types': () => rawReply(403, '<html>Blocked</html>'),
      '/recupel-points-collecte/': geoJson(
        recupelPoint('The operator', 51.251, 4.401, 'ContainerPark'),
        recupelPoint('Lamp shop', 51.23, 4.4, 'RecyclePointLamps'),
      ),
    }),
  );

  const { exitCode, results } = await points();

  expect(exitCode).toBe(0);
  expect(results[0].points).toMatchObject([
    { type: 'glass', km: expect.closeTo(0.24) },
    { type: 'collection', name: 'Lamp shop', km: expect.closeTo(1.15) },
    { type: 'park', name: 'Park Noord', hours: 'Tu 09:00-17:00', km: expect.closeTo(3.36) },
  ]);
  expect(results[0].feeds).toContainEqual({
    id: 'antwerp-parks',
    count: 0,
    failure: expect.stringContaining('HTTP status 500'),
  });
});

test('fails with each cause when no source gives a point', async () => {
  server.answer(() => rawReply(503));

  expect(await points()).toEqual({
    exitCode: 1,
    results: [],
    error: expect.stringMatching(/^recycle-parks: .*503\nantwerp-glass: .*503/),
  });
});
