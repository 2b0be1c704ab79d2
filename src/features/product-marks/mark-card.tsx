import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Mark } from '@/shared/domain/sorting';
import { Card, StreamChip, Text } from '@/shared/ui';

import { MarkSymbol } from './mark-symbol';

export function MarkCard({ mark }: { mark: Mark }): ReactElement {
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-4">
        <MarkSymbol mark={mark} />
        <View className="flex-1">
          <Text variant="heading">{mark.name}</Text>
          {mark.code && <Text tone="muted">{mark.code}</Text>}
        </View>
      </View>
      <Text>{mark.meaning}</Text>
      {mark.streamId && <StreamChip streamId={mark.streamId} />}
    </Card>
  );
}
