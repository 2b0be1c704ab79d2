import type { ReactElement } from 'react';
import { View } from 'react-native';

import { colours } from '@/shared/theme';

interface ProgressBarProps {
  label: string;
  value: number;
  max: number;
  colour?: string;
}

export function ProgressBar({
  label,
  value,
  max,
  colour = colours.accent,
}: ProgressBarProps): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      className="h-2 overflow-hidden rounded-full bg-line"
    >
      <View
        className="h-full rounded-full"
        style={{ width: `${(100 * value) / max}%`, backgroundColor: colour }}
      />
    </View>
  );
}
