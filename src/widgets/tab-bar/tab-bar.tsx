import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { type ReactElement, use } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { Glass } from '@/shared/ui';

import { TabButton } from './tab-button';
import { TABS } from './tabs';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  const tabWidth = useWindowDimensions().width / TABS.length;
  const offset = state.index * tabWidth;
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: withSpring(offset) }] }));

  return (
    <View
      role="navigation"
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
      className="absolute inset-x-0 bottom-0"
      style={{ paddingBottom: Math.max(insets.bottom, 6) }}
    >
      <View className="absolute inset-x-0 bottom-0 top-5">
        <Glass />
        <Animated.View style={[{ width: tabWidth }, slide]}>
          <View className="h-[3px] w-7 self-center rounded-full bg-accent" />
        </Animated.View>
      </View>
      <View role="tablist" className="flex-row items-end">
        {TABS.map((tab, index) => (
          <TabButton
            key={tab.name}
            tab={tab}
            selected={index === state.index}
            onPress={() => navigation.navigate(tab.name)}
          />
        ))}
      </View>
    </View>
  );
}
