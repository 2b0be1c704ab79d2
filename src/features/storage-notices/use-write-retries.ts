import { useEffect } from 'react';
import { AppState } from 'react-native';

import { flushStorage, useStorageStatusStore } from '@/shared/stores/storage';

const RETRY_EVERY_MS = 15_000;

/** Keeps trying a failed write, also on leaving the app and on coming back to it. */
export function useWriteRetries(): void {
  const writeFailed = useStorageStatusStore((status) => status.writeFailed);

  useEffect(() => {
    if (!writeFailed) return;
    const retry = (): void => void flushStorage();
    const timer = setInterval(retry, RETRY_EVERY_MS);
    const appState = AppState.addEventListener('change', retry);
    return () => {
      clearInterval(timer);
      appState.remove();
    };
  }, [writeFailed]);
}
