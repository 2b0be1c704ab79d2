import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { localName } from '@/shared/domain/address';
import { DROP_POINT_TYPE_NAMES, type NearbyPoint } from '@/shared/domain/geo';
import { useLanguage } from '@/shared/i18n';
import { IconTile, Text } from '@/shared/ui';

import { OpeningStatus } from './opening-status';
import { formatKm, POINT_LOOKS } from './point-look';
import { useWasteLabels } from './use-waste-labels';

interface DropPointRowProps {
  point: NearbyPoint;
  onSelect: (point: NearbyPoint) => void;
}

export function DropPointRow({ point, onSelect }: DropPointRowProps): ReactElement {
  const language = useLanguage();
  const waste = useWasteLabels(point);
  const { icon, iconColour } = POINT_LOOKS[point.type];
  const name = localName(point, language);
  // "Collection point" would not tell a lamp box from a second-hand shop.
  const kind =
    point.type === 'collection'
      ? waste.map(({ label }) => label).join(', ')
      : DROP_POINT_TYPE_NAMES[point.type][language];
  // A container is named after its street, or else after its kind.
  const details = [kind, point.street, point.town]
    .filter((line) => line && line !== name)
    .slice(0, 2);

  return (
    <Pressable
      role="button"
      onPress={() => onSelect(point)}
      className="flex-row items-center gap-3 rounded-control border border-line bg-card p-3 pr-4 active:bg-raised"
    >
      <IconTile name={icon} colour={iconColour} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="label" className="shrink">
            {name}
          </Text>
          <Text variant="eyebrow">{formatKm(point.km, language)}</Text>
        </View>
        {details.length > 0 && (
          <Text variant="caption" tone="muted">
            {details.join(' · ')}
          </Text>
        )}
        {point.timetable && <OpeningStatus timetable={point.timetable} />}
      </View>
    </Pressable>
  );
}
