import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { matchQuery } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { z } from 'zod';

import { scheduleSchema } from '@/shared/domain/schedule';

import { queryClient } from '../query-client';
import { createCacheStorage } from '../storage';
import { SCHEDULES_KEY } from './schedule-query';

const persistedQuerySchema = z.looseObject({
  queryKey: z.array(z.string()),
  queryHash: z.string(),
  state: z.looseObject({ data: scheduleSchema, errorUpdatedAt: z.number() }),
});

const persistedClientSchema = z.looseObject({
  clientState: z.object({ queries: z.array(persistedQuerySchema) }),
});

const persister = createAsyncStoragePersister({
  storage: createCacheStorage('calendar', persistedClientSchema),
  // The phone may suspend a background run before a delayed save.
  throttleTime: 0,
});

let restoring: Promise<void> | undefined;

/** Reads the stored calendar once, however often it is called. */
export function loadCalendarCache(): Promise<void> {
  return (restoring ??= persistQueryClientRestore({ queryClient, persister, maxAge: Infinity }));
}

export function saveCalendarCache(): Promise<void> {
  return persistQueryClientSave({
    queryClient,
    persister,
    dehydrateOptions: {
      // By default a query whose last refresh failed is left out, dates and all.
      shouldDehydrateQuery: (query) =>
        matchQuery({ queryKey: SCHEDULES_KEY }, query) && query.state.data !== undefined,
    },
  });
}
