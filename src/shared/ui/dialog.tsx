import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { colours } from '@/shared/theme';

import { type Action, Button } from './button';
import { type IconName, IconTile } from './icon';
import { Overlay, type OverlayProps } from './overlay';
import { Text } from './text';

/** The title only names it for screen readers. */
export function Dialog({
  title,
  onClose,
  children,
}: PropsWithChildren<OverlayProps>): ReactElement {
  return (
    <Overlay title={title} onClose={onClose}>
      <ScrollView
        className="flex-1 bg-scrim"
        contentContainerClassName="grow justify-center px-5 py-16"
      >
        <View className="gap-4 rounded-card border border-line bg-card p-5">{children}</View>
      </ScrollView>
    </Overlay>
  );
}

interface ConfirmDialogProps extends OverlayProps {
  icon: IconName;
  message: string;
  confirm: Action;
  destructive?: boolean;
}

export function ConfirmDialog({
  icon,
  title,
  message,
  confirm,
  destructive = false,
  onClose,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog title={title} onClose={onClose}>
      <IconTile name={icon} size={48} colour={destructive ? colours.danger : colours.accent} />
      <Text variant="title" role="heading">
        {title}
      </Text>
      <Text tone="muted">{message}</Text>
      <View className="gap-2">
        <Button {...confirm} variant={destructive ? 'danger' : 'primary'} />
        <Button label={t('cancel')} variant="secondary" onPress={onClose} />
      </View>
    </Dialog>
  );
}
