import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  acknowledgeSetAside,
  flushStorage,
  loadNotices,
  useNoticesStore,
  useStorageStatusStore,
} from '@/shared/stores/storage';
import type { Action } from '@/shared/ui';

interface StorageNotice {
  title: string;
  message: string;
  tone: 'warning' | 'danger';
  action: Action;
}

/** The most pressing thing that the household must know about its stored data. */
export function useStorageNotice(): StorageNotice | undefined {
  const { t } = useTranslation(['storage', 'common']);
  const { writeFailed, lockedRows, setAsideCount } = useStorageStatusStore();
  const { setAsideSeen } = useNoticesStore();
  const [lockedSeen, setLockedSeen] = useState<string[]>([]);

  useEffect(() => void loadNotices(), []);

  function notice(kind: 'writeFailed' | 'locked' | 'setAside', onPress: () => void): StorageNotice {
    return {
      title: t(`${kind}.title`),
      message: t(`${kind}.message`),
      tone: kind === 'setAside' ? 'warning' : 'danger',
      action: { label: t(kind === 'writeFailed' ? 'common:retry' : 'understood'), onPress },
    };
  }

  if (writeFailed) return notice('writeFailed', () => void flushStorage());
  if (lockedRows.some((row) => !lockedSeen.includes(row))) {
    return notice('locked', () => setLockedSeen(lockedRows));
  }
  if (setAsideCount > setAsideSeen) return notice('setAside', acknowledgeSetAside);
  return undefined;
}
