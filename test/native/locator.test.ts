import * as Location from 'expo-location';

import { expoLocator } from '@/shared/services/locator/expo-locator';

jest.mock('expo-location');

const UNDETERMINED = { status: 'undetermined', granted: false, canAskAgain: true };
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const DENIED = { status: 'denied', granted: false, canAskAgain: true };

const fixAt = (latitude, longitude) => ({ coords: { latitude, longitude, altitude: 8 } });

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.getForegroundPermissionsAsync.mockResolvedValue(GRANTED);
  Location.requestForegroundPermissionsAsync.mockResolvedValue(GRANTED);
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockResolvedValue(fixAt(51.04, 3.73));
});

test('asks for permission the first time', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(UNDETERMINED);

  expect(await expoLocator.locate()).toEqual({ lat: 51.04, lng: 3.73 });
});

test('after a refusal, asks again only when told to', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(DENIED);

  expect(await expoLocator.locate()).toBe('denied');
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  expect(await expoLocator.locate({ askAgain: true })).toEqual({ lat: 51.04, lng: 3.73 });
});

test('tells when only the settings can help', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ ...DENIED, canAskAgain: false });
  expect(await expoLocator.locate()).toBe('blocked');

  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  expect(await expoLocator.locate()).toBe('switched-off');
});

test('takes a recent fix without waiting for a new one', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(fixAt(51, 4));

  expect(await expoLocator.locate()).toEqual({ lat: 51, lng: 4 });
  expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test.each([
  ['fails', () => Promise.reject(new Error('No provider'))],
  ['never comes', () => new Promise(() => {})],
])('gives up on a fix that %s', async (_case, getFix) => {
  Location.getCurrentPositionAsync.mockImplementation(getFix);

  const located = expoLocator.locate();
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await located).toBe('not-found');
});
