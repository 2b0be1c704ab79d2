import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { colours } from '@/shared/theme';

import { Text } from './text';

export function Spinner({ colour = colours.accent }: { colour?: string }): ReactElement {
  return <ActivityIndicator aria-hidden color={colour} />;
}

/** Says what is on its way, above the outlines of the rows to come. */
export function Loading({ label, rows = 0 }: { label: string; rows?: number }): ReactElement {
  return (
    <View className="gap-3">
      <View role="status" className="flex-row items-center gap-3 py-2">
        <Spinner />
        <Text tone="muted" className="shrink">
          {label}
        </Text>
      </View>
      {Array.from({ length: rows }, (_, row) => (
        <View key={row} className="h-20 rounded-card bg-card" style={{ opacity: 1 - row / rows }} />
      ))}
    </View>
  );
}
