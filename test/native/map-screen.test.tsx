import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClientProvider } from '@tanstack/react-query';
import { router, Tabs } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { MapScreen } from '@/screens/map';
import { ServiceError, ServicesContext } from '@/shared/services';
import { createPublicDropPointSource } from '@/shared/services/drop-point-source/public-drop-point-source';
import { loadStores } from '@/shared/stores/load-stores';
import { createProfile, moveHome, useProfileStore } from '@/shared/stores/profile';
import { queryClient } from '@/shared/stores/query-client';
import { eraseStorage } from '@/shared/stores/storage';

import {
  dropPointFeeds,
  feature,
  geoJson,
  onePage,
  placeOf,
  recupelPoint,
  recyclePark,
} from '../support/drop-point-feeds';

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('@shopify/flash-list', () => ({ FlashList: require('react-native').FlatList }));

const HOUR = 3_600_000;
const POSITION = { lat: 50.87319, lng: 4.38267 };
const BANK = feature(50.86, 4.36, { address: 'Rue du Verre 1' });
const REPLIES = {
  '/recycling-parks': onePage(recyclePark('Park Noord', 50.88, 4.37)),
  '/bulles-a-verre-glasbollen/': geoJson(BANK),
  '/recupel-points-collecte/': geoJson(
    recupelPoint('Lamp shop', 50.85, 4.35, 'RecyclePointLamps'),
    recupelPoint('Supermarket', 50.84, 4.35, 'RecyclePointElectro'),
  ),
  '/exports/geojson': geoJson(),
  '/collection-point-types': [{ id: '1', key: 'glass' }],
};

let requests;
let replies;
let services;

const http = {
  async request({ schema, signal: _ignored, ...request }) {
    requests.push(request);
    const reply = await dropPointFeeds(replies)({ path: request.url, query: request.params });
    if (!reply) throw new ServiceError('unreachable', 'No answer');
    return schema.parse(reply);
  },
};

const settle = () => act(() => jest.advanceTimersByTimeAsync(100));
const asked = (part) => requests.filter(({ url }) => url.includes(part)).length;
const storedRows = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

async function goTo(path) {
  act(() => router.navigate(path));
  // The saved lists are read first, and only then the feeds.
  await settle();
  await settle();
}

async function comeBackAfter(hours) {
  await goTo('/');
  jest.setSystemTime(Date.now() + hours * HOUR);
  await goTo('/map');
}

function startApp(located = POSITION) {
  queryClient.clear();
  services = {
    connectivity: { isOnline: () => true, subscribe: () => () => {} },
    dropPointSource: createPublicDropPointSource(http),
    locator: { locate: jest.fn(async () => located) },
    MapView: jest.fn(() => null),
    systemLinks: { openUrl: jest.fn(async () => {}) },
  };
  function Household() {
    return useProfileStore(({ profile }) => profile) && <Tabs />;
  }
  renderRouter(
    { _layout: Household, index: () => null, map: MapScreen },
    {
      wrapper: ({ children }) => (
        <ServicesContext value={services}>
          <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
        </ServicesContext>
      ),
    },
  );
}

async function freshInstall() {
  requests = [];
  replies = { ...REPLIES };
  await loadStores();
  await eraseStorage();
  createProfile(placeOf('1000'), { language: 'en', reminderTime: '19:00' });
}

beforeEach(freshInstall);

describe('the position', () => {
  test('is asked for only once the map is opened', async () => {
    startApp();
    await settle();
    expect(services.locator.locate).not.toHaveBeenCalled();

    await goTo('/map');
    expect(services.MapView.mock.lastCall[0].userPosition).toEqual(POSITION);
  });

  test('is in no request, no stored row and no link', async () => {
    async function traces(located) {
      startApp(located);
      await goTo('/map');
      fireEvent.press(screen.getByText('Rue du Verre 1'));
      fireEvent.press(screen.getByText('Directions'));
      const { id, createdAt } = useProfileStore.getState().profile;
      const rows = (await storedRows())
        .replace(id, '')
        .replace(createdAt, '')
        .replace(/\d{13}/g, '');
      return { requests, rows, links: services.systemLinks.openUrl.mock.calls };
    }
    const withPosition = await traces(POSITION);
    screen.unmount();
    await freshInstall();

    // Equal to those of a phone that never knew its position, so nothing derived from it leaks.
    expect(withPosition).toEqual(await traces('blocked'));
    expect(withPosition.rows).toContain('Rue du Verre 1');
    expect(withPosition.requests).toContainEqual(
      expect.objectContaining({ params: expect.objectContaining({ types: '1' }) }),
    );
    expect(withPosition.links).toEqual([['https://maps.apple.com/?daddr=50.86,4.36']]);
  });

  test.each([
    ['switched off', 'switched-off'],
    ['slow', new Promise(() => {})],
    ['far outside Belgium', { lat: 40.4, lng: -3.7 }],
  ])('gives way to the home municipality when it is %s', async (_case, located) => {
    startApp(located);
    await goTo('/map?type=glass');

    expect(screen.getByText(/from the centre of Bruxelles/i)).toBeVisible();
    expect(screen.getByText('1.3 km')).toBeVisible();
  });
});

describe('the cache', () => {
  test('serves for a week', async () => {
    startApp();
    await goTo('/map');
    screen.unmount();
    startApp();

    await comeBackAfter(7 * 24 - 1);
    expect(screen.getByText('Rue du Verre 1')).toBeVisible();
    expect(asked('glasbollen')).toBe(1);

    await comeBackAfter(2);
    expect(asked('glasbollen')).toBe(2);
  });

  test.each([
    ['fails', undefined],
    ['suddenly lists nothing', onePage()],
  ])('keeps the points of a source that %s, and asks it again in an hour', async (_case, reply) => {
    startApp();
    await goTo('/map');
    replies['/recycling-parks'] = reply;
    replies['/bulles-a-verre-glasbollen/'] = geoJson(
      feature(50.86, 4.36, { address: 'Rue Neuve' }),
    );

    await comeBackAfter(8 * 24);
    await comeBackAfter(0.5);
    expect(screen.getByText('Park Noord')).toBeVisible();
    expect(screen.getByText('Rue Neuve')).toBeVisible();
    expect(screen.getByText(/may be missing or out of date/)).toBeVisible();
    expect(asked('recycling-parks')).toBe(2);

    replies = REPLIES;
    await comeBackAfter(0.6);
    expect([asked('recycling-parks'), asked('glasbollen')]).toEqual([3, 2]);
    expect(screen.queryByText(/may be missing or out of date/)).toBeNull();
  });

  test.each([
    ['a move', async () => moveHome(placeOf('6700'))],
    ['erasing', eraseStorage],
  ])('is emptied by %s, and a reply in flight writes nothing back', async (_case, leave) => {
    let deliver;
    replies['/bulles-a-verre-glasbollen/'] = new Promise((resolve) => (deliver = resolve));
    startApp();
    await goTo('/map');
    await goTo('/');
    expect(await storedRows()).toContain('Park Noord');

    await act(leave);
    deliver(geoJson(BANK));
    await settle();

    expect(await storedRows()).not.toMatch(/Park Noord|Rue du Verre|21004/);
  });
});

test('a sorting answer leads only to places that take the item, also on a mounted tab', async () => {
  startApp();
  await goTo('/map');
  expect(screen.getByText('Lamp shop')).toBeVisible();

  await goTo('/');
  await goTo('/map?type=collection&stream=batteries');
  expect(screen.queryByText(/Lamp shop|Supermarket/)).toBeNull();
  expect(screen.getByText('No list available for Bruxelles')).toBeVisible();
  expect(screen.getByText('Park Noord')).toBeVisible();

  await goTo('/map?type=collection&stream=electronics');
  expect(screen.queryByText('Lamp shop')).toBeNull();
  expect(screen.getByText('Supermarket')).toBeVisible();
  expect(screen.getByText('For large appliances')).toBeVisible();
});
