import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './button';
import { Text } from './text';
import { useGoBack } from './use-go-back';

export function BackButton({ onPress }: { onPress?: () => void }): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return <IconButton icon="arrow-left" label={t('back')} onPress={onPress ?? goBack} />;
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
