import { DarkTheme, ThemeProvider } from '@react-navigation/native';
import { hide as hideSplash, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { StorageNotices } from '@/features/storage-notices';
import { colours } from '@/shared/theme';
import { ToastHost } from '@/shared/ui';

import { RootStack } from './root-stack';
import { useStartUp } from './use-start-up';

void preventAutoHideAsync();

const theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colours.ground, primary: colours.accent },
};

export function RootLayout(): ReactElement | null {
  const ready = useStartUp();

  useEffect(() => {
    if (ready) hideSplash();
  }, [ready]);

  if (!ready) return null;
  return (
    <GestureHandlerRootView>
      <ThemeProvider value={theme}>
        <StatusBar style="light" />
        <StorageNotices>
          <RootStack />
        </StorageNotices>
        <ToastHost />
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
