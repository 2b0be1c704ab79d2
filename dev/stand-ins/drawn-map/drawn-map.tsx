import type { ReactElement } from 'react';
import { Pressable, View, type ViewStyle } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { Box, Position } from '@/shared/domain/geo';
import type { MapViewProps } from '@/shared/services/map-view';
import { colours } from '@/shared/theme';

import { DrawnTown } from './drawn-town';

const PIN = 'M13 33 C10 26 1 21 1 13 a12 12 0 0 1 24 0 c0 8 -9 13 -12 20Z';

function placedAt({ lat, lng }: Position, { south, west, north, east }: Box): ViewStyle {
  return {
    left: `${(100 * (lng - west)) / (east - west)}%`,
    top: `${(100 * (north - lat)) / (north - south)}%`,
  };
}

/** Draws the markers to scale on an imaginary town. It neither pans nor zooms. */
export function DrawnMap({ frame, markers, userPosition }: MapViewProps): ReactElement {
  const centre = [frame.south + frame.north, frame.west + frame.east].map((sum) =>
    (sum / 2).toFixed(3),
  );
  return (
    <View className="flex-1 items-center">
      <View
        role="img"
        aria-label={`Sample map centred on ${centre.join(', ')}`}
        className="absolute inset-0"
      >
        <DrawnTown />
      </View>
      <View aria-hidden className="aspect-square h-full">
        {markers.map((marker) => (
          <Pressable
            key={marker.id}
            testID="map-marker"
            tabIndex={-1}
            onPress={marker.onPress}
            className="absolute -ml-[22px] -mt-11 h-11 w-11 items-center justify-end active:opacity-70"
            style={placedAt(marker, frame)}
          >
            <Svg width={23} height={30} viewBox="0 0 26 34">
              <Path d={PIN} fill={marker.colour} stroke={colours.ground} strokeWidth={1.5} />
              <Circle cx={13} cy={13} r={4.5} fill={colours.ground} />
            </Svg>
          </Pressable>
        ))}
        {userPosition && (
          <View
            testID="map-user"
            className="pointer-events-none absolute -ml-5 -mt-5 h-10 w-10 items-center justify-center rounded-full bg-accent/20"
            style={placedAt(userPosition, frame)}
          >
            <View className="h-4 w-4 rounded-full border-2 border-ink bg-accent" />
          </View>
        )}
      </View>
    </View>
  );
}
