import { z } from 'zod';

import { countSetAside } from './row';
import { useStorageStatusStore } from './storage-status.store';
import { createStoredStore } from './stored-store';

/** A background run can set a row aside with nobody there to tell, so what was told is stored. */
export const useNoticesStore = createStoredStore({
  name: 'notices',
  schema: z.object({ setAsideSeen: z.int().nonnegative() }),
  initial: { setAsideSeen: 0 },
});

export async function loadNotices(): Promise<void> {
  await useNoticesStore.load();
  // A storage that cannot be listed is reported through its rows; this notice can wait a start.
  await countSetAside().catch(() => undefined);
}

export function acknowledgeSetAside(): void {
  useNoticesStore.setState({ setAsideSeen: useStorageStatusStore.getState().setAsideCount });
}
