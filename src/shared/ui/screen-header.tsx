import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './button';
import { Text } from './text';

/** A screen opened from a link has nothing behind it, so it goes to the calendar. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function BackButton({ onPress = goBack }: { onPress?: () => void }): ReactElement {
  const { t } = useTranslation();
  return <IconButton icon="arrow-left" label={t('back')} onPress={onPress} />;
}

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  withBack?: boolean;
  trailing?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  withBack = false,
  trailing,
}: ScreenHeaderProps): ReactElement {
  return (
    <View className="gap-4">
      {withBack && <BackButton />}
      <View className="flex-row items-start gap-3">
        <View className="flex-1 gap-1">
          <Text variant="display" role="heading" aria-level={1}>
            {title}
          </Text>
          {subtitle ? <Text tone="muted">{subtitle}</Text> : null}
        </View>
        {trailing}
      </View>
    </View>
  );
}
