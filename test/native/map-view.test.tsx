import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { configuredMapView } from '@/shared/services/map-view/configured-map-view';
import { DARK_MAP_STYLE } from '@/shared/services/map-view/dark-map-style';
import { GoogleMapView } from '@/shared/services/map-view/google-map-view';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  return {
    __esModule: true,
    PROVIDER_GOOGLE: 'google',
    Marker: View,
    default: function NativeMap({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
      return <View testID="map" {...props} />;
    },
  };
});

const FRAME = { south: 50, west: 3, north: 51, east: 5 };
const mapWith = (props) => <GoogleMapView frame={{ ...FRAME }} markers={[]} {...props} />;

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', { ios: 'key' }, GoogleMapView],
  ['ios', { android: 'key' }, null],
  ['android', { android: 'key' }, GoogleMapView],
  ['android', { ios: 'key', android: ' ' }, null],
])('on %s, the map depends on its own key in %j', (platform, keys, view) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(configuredMapView(keys)).toBe(view);
});

test('draws a dark Google map, which leaves the position alone when the app has none', () => {
  render(mapWith());

  expect(screen.getByTestId('map').props).toMatchObject({
    provider: 'google',
    customMapStyle: DARK_MAP_STYLE,
    showsUserLocation: false,
    initialRegion: { latitude: 50.5, longitude: 4, latitudeDelta: 1, longitudeDelta: 2 },
  });
});

test('moves once it is ready, and then only for a different frame', () => {
  render(mapWith());
  expect(mockAnimateToRegion).not.toHaveBeenCalled();

  fireEvent(screen.getByTestId('map'), 'mapReady');
  screen.rerender(mapWith());
  screen.rerender(mapWith({ frame: { ...FRAME, north: 52 } }));

  expect(mockAnimateToRegion.mock.calls.map(([{ latitude }]) => latitude)).toEqual([50.5, 51]);
});

test('reports a pressed marker and a pan', () => {
  const marker = {
    id: 'a',
    lat: 50.5,
    lng: 4.5,
    label: 'Kerkstraat',
    colour: '#45DCC8',
    onPress: jest.fn(),
  };
  const onMoved = jest.fn();
  render(mapWith({ markers: [marker], onMoved }));

  fireEvent.press(screen.getByLabelText('Kerkstraat'));
  fireEvent(screen.getByTestId('map'), 'regionChangeComplete', { latitude: 50.2, longitude: 4.1 });

  expect(screen.getByLabelText('Kerkstraat').props.coordinate).toEqual({
    latitude: 50.5,
    longitude: 4.5,
  });
  expect(marker.onPress).toHaveBeenCalled();
  expect(onMoved).toHaveBeenCalledWith({ lat: 50.2, lng: 4.1 });
});
