import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import NativeMap, { Marker, PROVIDER_GOOGLE, type Region } from 'react-native-maps';

import type { Box } from '@/shared/domain/geo';

import { DARK_MAP_STYLE } from './dark-map-style';
import type { MapViewProps } from './map-view';

function regionOf({ south, west, north, east }: Box): Region {
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

export function GoogleMapView({
  frame,
  markers,
  userPosition,
  onMoved,
}: MapViewProps): ReactElement {
  const map = useRef<NativeMap>(null);
  const [ready, setReady] = useState(false);
  const { south, west, north, east } = frame;

  // By value, so that an equal frame does not undo the user's panning.
  useEffect(() => {
    if (ready) map.current?.animateToRegion(regionOf({ south, west, north, east }));
  }, [ready, south, west, north, east]);

  return (
    <NativeMap
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      customMapStyle={DARK_MAP_STYLE}
      initialRegion={regionOf(frame)}
      showsUserLocation={userPosition !== undefined}
      showsMyLocationButton={userPosition !== undefined}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      onMapReady={() => setReady(true)}
      onRegionChangeComplete={({ latitude, longitude }) =>
        onMoved({ lat: latitude, lng: longitude })
      }
    >
      {markers.map(({ id, lat, lng, label, colour, onPress }) => (
        <Marker
          key={id}
          coordinate={{ latitude: lat, longitude: lng }}
          pinColor={colour}
          accessibilityLabel={label}
          tracksViewChanges={false}
          onPress={onPress}
        />
      ))}
    </NativeMap>
  );
}
