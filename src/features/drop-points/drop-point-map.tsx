import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { localName } from '@/shared/domain/address';
import {
  boxAround,
  type NearbyPoint,
  pointsToMark,
  type Position,
  radiusToShow,
  type Whereabouts,
} from '@/shared/domain/geo';
import { useLanguage } from '@/shared/i18n';
import { useServices } from '@/shared/services';

import { POINT_LOOKS } from './point-look';

interface DropPointMapProps extends Pick<Whereabouts, 'origin' | 'userPosition'> {
  points: NearbyPoint[];
  onSelect: (point: NearbyPoint) => void;
}

export function DropPointMap({
  origin,
  userPosition,
  points,
  onSelect,
}: DropPointMapProps): ReactElement | null {
  const { MapView } = useServices();
  const language = useLanguage();
  const [centre, setCentre] = useState<Position>();
  if (!MapView) return null;

  const markers = pointsToMark(points, centre ?? origin).map((point) => ({
    id: point.id,
    lat: point.lat,
    lng: point.lng,
    label: localName(point, language),
    colour: POINT_LOOKS[point.type].iconColour,
    onPress: () => onSelect(point),
  }));
  return (
    <View className="h-56 overflow-hidden rounded-card border border-line bg-card">
      <MapView
        frame={boxAround(origin, radiusToShow(points))}
        markers={markers}
        userPosition={userPosition}
        onMoved={setCentre}
      />
    </View>
  );
}
