import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { matchQuery } from '@tanstack/react-query';
import {
  type PersistedClient,
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import { z } from 'zod';

import { scheduleSchema } from '@/shared/domain/schedule';
import { ServiceError } from '@/shared/services';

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

// JSON flattens an error. The failures that a household can act on must outlive a restart.
const storedErrorSchema = z
  .object({ failure: z.enum(['no-calendar', 'street-not-found', 'number-not-found']) })
  .transform(({ failure }) => new ServiceError(failure, 'The last refresh failed'));

function reviveError(key: string, value: unknown): unknown {
  return (key === 'error' && storedErrorSchema.safeParse(value).data) || value;
}

const persister = createAsyncStoragePersister({
  storage: createCacheStorage('calendar', persistedClientSchema),
  deserialize: (text) => JSON.parse(text, reviveError) as PersistedClient,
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
