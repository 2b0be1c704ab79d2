import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type PropsWithChildren, type ReactElement, type ReactNode, type Ref, use } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  type ScrollViewProps,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_PADDING } from '@/shared/theme';

/** The padding that keeps scrolling content clear of the edges, the tab bar and the home bar. */
export function useContentPadding(): ViewStyle {
  const { bottom } = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);
  return {
    paddingTop: SCREEN_PADDING,
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: (tabBarHeight ?? bottom) + SCREEN_PADDING,
  };
}

/** The frame of a screen that brings its own list. */
export function ScreenFrame({ children }: PropsWithChildren): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View role="main" className="flex-1 bg-ground" style={{ paddingTop: top }}>
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

interface ScreenProps extends Pick<ScrollViewProps, 'refreshControl'> {
  /** Stays in view under the content, and above the keyboard. */
  footer?: ReactNode;
  ref?: Ref<ScrollView>;
}

export function Screen({
  children,
  footer,
  ...scrollProps
}: PropsWithChildren<ScreenProps>): ReactElement {
  const padding = useContentPadding();
  return (
    <ScreenFrame>
      <ScrollView
        className="flex-1"
        keyboardShouldPersistTaps="handled"
        {...scrollProps}
        contentContainerStyle={[padding, { flexGrow: 1, gap: 20 }]}
      >
        {children}
      </ScrollView>
      {footer && <View style={[padding, { gap: 4, paddingTop: 8 }]}>{footer}</View>}
    </ScreenFrame>
  );
}
