import type { AsyncStorage } from '@tanstack/react-query-persist-client';
import type { z } from 'zod';

import { removeCacheRow } from './disk';
import { openRow } from './row';

/** The `storage` of a query persister: one refetchable row, whatever the persister's `key`. */
export function createCacheStorage(name: string, schema: z.ZodType): AsyncStorage {
  const row = openRow({ name, schema, refetchable: true });
  return {
    getItem: async () => {
      const state = await row.read();
      return state === undefined ? null : JSON.stringify(state);
    },
    setItem: (_key, text) => row.write(JSON.parse(text)),
    removeItem: () => removeCacheRow(name),
  };
}
