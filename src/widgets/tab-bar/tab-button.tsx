import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { colours } from '@/shared/theme';
import { Icon, Text } from '@/shared/ui';

import type { Tab } from './tabs';

interface TabButtonProps {
  tab: Tab;
  selected: boolean;
  onPress: () => void;
}

export function TabButton({ tab, selected, onPress }: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const tone = selected ? 'accent' : 'muted';
  return (
    <Pressable
      role="tab"
      aria-selected={selected}
      onPress={onPress}
      className="flex-1 items-center gap-1 py-1.5 active:opacity-70"
    >
      {tab.name === 'scan' ? (
        <View className="h-14 w-14 items-center justify-center overflow-hidden rounded-full">
          <LinearGradient
            colors={[colours.accent, colours['accent-deep']]}
            style={StyleSheet.absoluteFill}
          />
          <Icon name={tab.icon} size={28} colour={colours.ground} />
        </View>
      ) : (
        <Icon name={selected ? tab.activeIcon : tab.icon} size={24} colour={colours[tone]} />
      )}
      <Text
        variant="tiny"
        tone={tone}
        numberOfLines={1}
        adjustsFontSizeToFit
        className="tracking-[-0.2px]"
      >
        {t(`tabs.${tab.name}`)}
      </Text>
    </Pressable>
  );
}
