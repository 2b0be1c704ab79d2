import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getStream, type StreamId } from '@/shared/domain/streams';
import { useLanguage } from '@/shared/i18n';
import { colours } from '@/shared/theme';

import { Icon, type IconName, iconNamed } from './icon';
import { Text } from './text';

/** A stream's icon and colour, to spread onto a row. */
export function streamIcon(streamId: StreamId): { icon: IconName; iconColour: string } {
  const { icon, colour } = getStream(streamId);
  return { icon: iconNamed(icon), iconColour: colour };
}

export function StreamChip({
  streamId,
  label,
}: {
  streamId: StreamId;
  label?: string;
}): ReactElement {
  const language = useLanguage();
  const stream = getStream(streamId);
  return (
    <View
      className="max-w-full flex-row items-center gap-1.5 self-start rounded-control px-3 py-1.5"
      style={{ backgroundColor: stream.colour }}
    >
      <Icon name={iconNamed(stream.icon)} size={16} colour={colours.ground} />
      <Text variant="eyebrow" tone="ground" className="shrink">
        {label ?? stream.label[language]}
      </Text>
    </View>
  );
}
