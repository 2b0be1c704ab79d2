import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colours } from '@/shared/theme';

export function Card({ className = '', ...props }: ViewProps): ReactElement {
  return <View className={`rounded-card border border-line bg-card p-4 ${className}`} {...props} />;
}

/** The card that leads a screen, lit from a corner in a `#RRGGBB` colour. */
export function HeroCard({
  colour = colours.accent,
  children,
}: PropsWithChildren<{ colour?: string }>): ReactElement {
  return (
    <View
      className="gap-3 overflow-hidden rounded-card border bg-card p-5"
      style={{ borderColor: `${colour}47` }}
    >
      <LinearGradient
        colors={[`${colour}33`, `${colour}00`]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
