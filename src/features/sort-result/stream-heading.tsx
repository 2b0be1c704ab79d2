import type { ReactElement } from 'react';
import { View } from 'react-native';

import { localContainer } from '@/shared/domain/sorting';
import { getStream, type StreamId } from '@/shared/domain/streams';
import { useGuideContext } from '@/shared/hooks/use-guide-context';
import { colours } from '@/shared/theme';
import { Icon, iconNamed, Text } from '@/shared/ui';

/** A stream's icon and name, with the bag or bin that it takes locally. */
export function StreamHeading({ streamId }: { streamId: StreamId }): ReactElement {
  const context = useGuideContext();
  const { icon, colour, label } = getStream(streamId);
  const container = localContainer(streamId, context);
  return (
    <View className="flex-row items-center gap-4">
      <View
        className="h-14 w-14 items-center justify-center rounded-control"
        style={{ backgroundColor: colour }}
      >
        <Icon name={iconNamed(icon)} size={32} colour={colours.ground} />
      </View>
      <View className="flex-1">
        <Text variant="title" role="heading" style={{ color: colour }}>
          {label[context.language]}
        </Text>
        {container && <Text>{container}</Text>}
      </View>
    </View>
  );
}
