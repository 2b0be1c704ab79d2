import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './text';

export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View className="gap-3">
      <Text variant="heading" role="heading" aria-level={2}>
        {title}
      </Text>
      {children}
    </View>
  );
}
