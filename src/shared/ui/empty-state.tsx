import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { colours } from '@/shared/theme';

import { type IconName, IconTile } from './icon';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
}

/** Its children are the buttons that lead on. */
export function EmptyState({
  icon,
  title,
  message,
  children,
}: PropsWithChildren<EmptyStateProps>): ReactElement {
  useAnnouncement(title);
  return (
    <View className="gap-5 rounded-card border border-line bg-card px-5 pb-5 pt-8">
      <View role="status" className="items-center gap-2">
        <IconTile name={icon} size={64} colour={colours.accent} />
        <Text variant="heading" className="mt-2 self-stretch text-center">
          {title}
        </Text>
        <Text tone="muted" className="self-stretch text-center">
          {message}
        </Text>
      </View>
      {children && <View className="gap-2">{children}</View>}
    </View>
  );
}
