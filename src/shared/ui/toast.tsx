import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { colours } from '@/shared/theme';

import { type Action, TextButton } from './button';
import { Icon } from './icon';
import { Text } from './text';

interface ToastContent {
  message: string;
  failed?: boolean;
  action?: Action;
}

const CLEAR_OF_TAB_BAR = 96;
const TIME_TO_READ_MS = 4000;
const TIME_TO_ACT_MS = 8000;

export function showToast(content: ToastContent): void {
  AccessibilityInfo.announceForAccessibility(content.message);
  Toast.show({
    type: 'notice',
    props: content,
    visibilityTime: content.action || content.failed ? TIME_TO_ACT_MS : TIME_TO_READ_MS,
  });
}

function renderNotice({
  props,
  isVisible,
  hide,
}: ToastConfigParams<ToastContent>): ReactElement | null {
  const { message, failed, action } = props;
  // A hidden toast is only moved off screen, where a screen reader would still find it.
  if (!isVisible) return null;
  return (
    <View
      role="alert"
      className="mx-5 min-h-14 flex-row items-center gap-3 self-stretch rounded-control border border-outline bg-raised px-4 py-1.5"
    >
      <Icon
        name={failed ? 'alert-circle' : 'check-circle'}
        colour={failed ? colours.danger : colours.accent}
      />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text className="shrink">{message}</Text>
        {action && (
          <TextButton
            label={action.label}
            onPress={() => {
              hide();
              action.onPress();
            }}
          />
        )}
      </View>
    </View>
  );
}

export function ToastHost(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <Toast
      position="bottom"
      bottomOffset={bottom + CLEAR_OF_TAB_BAR}
      config={{ notice: renderNotice }}
    />
  );
}
