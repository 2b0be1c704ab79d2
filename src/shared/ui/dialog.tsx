import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';

import { colours } from '@/shared/theme';

import { type Action, Button } from './button';
import { type IconName, IconTile } from './icon';
import { Text } from './text';

interface DialogProps {
  title: string;
  onClose: () => void;
}

/** Open for as long as it is mounted. The title only names it for screen readers. */
export function Dialog({ title, onClose, children }: PropsWithChildren<DialogProps>): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <ScrollView
        className="flex-1 bg-scrim"
        contentContainerClassName="grow justify-center px-5 py-16"
      >
        <View className="gap-4 rounded-card border border-line bg-card p-5">{children}</View>
      </ScrollView>
    </Modal>
  );
}

interface ConfirmDialogProps extends DialogProps {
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
