import { BlurView } from 'expo-blur';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** The frosted backing of the tab bar and of sheets. */
export function Glass(): ReactElement {
  return (
    <View className="pointer-events-none absolute inset-0 overflow-hidden rounded-t-card border border-b-0 border-line">
      <BlurView tint="dark" intensity={50} style={StyleSheet.absoluteFill} />
      <View className="flex-1 bg-glass" />
    </View>
  );
}
