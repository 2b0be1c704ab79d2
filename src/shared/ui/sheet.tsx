import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_PADDING } from '@/shared/theme';

import { IconButton } from './button';
import { Glass } from './glass';
import { Overlay, type OverlayProps } from './overlay';
import { Text } from './text';

const GAP_ABOVE = 48;

function Handle(): ReactElement {
  return <View className="my-3 h-1 w-10 self-center rounded-full bg-outline" />;
}

export function Sheet({ title, onClose, children }: PropsWithChildren<OverlayProps>): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay title={title} onClose={onClose}>
      <GestureHandlerRootView>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          className="absolute inset-0 bg-scrim"
        />
        <BottomSheet
          enablePanDownToClose
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          topInset={top + GAP_ABOVE}
          backgroundComponent={Glass}
          handleComponent={Handle}
          onClose={onClose}
        >
          <BottomSheetScrollView>
            <View className="gap-4 px-5" style={{ paddingBottom: bottom + SCREEN_PADDING }}>
              <View className="flex-row items-center gap-3">
                <Text variant="title" role="heading" className="flex-1">
                  {title}
                </Text>
                <IconButton icon="close" label={t('close')} onPress={onClose} />
              </View>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Overlay>
  );
}
