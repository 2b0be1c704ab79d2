import type { ReactElement } from 'react';
import { View } from 'react-native';

import { colours } from '@/shared/theme';

import { type Action, TextButton } from './button';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';
import { useLargeText } from './use-text-scale';

const SURFACES = { muted: 'bg-raised', warning: 'bg-warning-wash', danger: 'bg-danger-wash' };

interface BannerProps {
  icon: IconName;
  title?: string;
  message?: string;
  tone?: keyof typeof SURFACES;
  action?: Action;
}

export function Banner({
  icon,
  title,
  message,
  tone = 'muted',
  action,
}: BannerProps): ReactElement {
  const largeText = useLargeText();
  const urgent = tone !== 'muted';
  useAnnouncement(urgent ? (title ?? message) : undefined);
  return (
    <View
      role={urgent ? 'alert' : undefined}
      className={`flex-row gap-3 rounded-control px-4 pt-3 ${action ? 'pb-0.5' : 'pb-3'} ${SURFACES[tone]}`}
    >
      {!largeText && <Icon name={icon} colour={colours[tone]} />}
      <View className="flex-1 justify-center">
        {title ? <Text variant="label">{title}</Text> : null}
        {message ? (
          <Text variant="caption" tone={title ? 'muted' : 'ink'}>
            {message}
          </Text>
        ) : null}
        {action && <TextButton {...action} tone={urgent ? tone : 'accent'} />}
      </View>
    </View>
  );
}
