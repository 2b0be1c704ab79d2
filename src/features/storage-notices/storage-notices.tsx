import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from '@/shared/ui';

import { useStorageNotice } from './use-storage-notice';
import { useWriteRetries } from './use-write-retries';

/** Puts a storage problem above every screen, where it hides nothing and cannot be missed. */
export function StorageNotices({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  const notice = useStorageNotice();
  useWriteRetries();

  return (
    <View className="flex-1 bg-ground">
      {notice && (
        <ScrollView
          className="max-h-[45%] grow-0"
          contentContainerClassName="px-5 pt-5"
          style={{ marginTop: insets.top }}
        >
          <Banner icon="database-alert" {...notice} />
        </ScrollView>
      )}
      <SafeAreaInsetsContext value={notice ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </View>
  );
}
