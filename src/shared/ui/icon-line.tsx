import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './icon';
import { Text } from './text';

/** A small fact behind an icon. */
export function IconLine({ icon, children }: { icon: IconName; children: string }): ReactElement {
  return (
    <View className="flex-row gap-2">
      <Icon name={icon} size={18} />
      <Text variant="caption" tone="muted" className="flex-1">
        {children}
      </Text>
    </View>
  );
}
