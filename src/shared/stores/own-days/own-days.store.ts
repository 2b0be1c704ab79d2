import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import { hasStreet, type Home } from '@/shared/domain/address';
import { type OwnDay, ownDaySchema, type Rhythm } from '@/shared/domain/schedule';

import { createStoredStore, readableItems } from '../storage';

export const useOwnDaysStore = createStoredStore({
  name: 'own-days',
  schema: z.object({ ownDays: z.array(ownDaySchema) }),
  salvage: z.object({ ownDays: readableItems(ownDaySchema) }),
  initial: { ownDays: [] },
});

/** Adds the day, or replaces the one with its id. */
export function putOwnDay(ownDay: OwnDay): void {
  useOwnDaysStore.setState(({ ownDays }) => ({
    ownDays: [...ownDays.filter(({ id }) => id !== ownDay.id), ownDay],
  }));
}

export function saveRhythm(rhythm: Rhythm, home: Home, id: string = randomUUID()): void {
  putOwnDay({
    ...rhythm,
    id,
    createdAt: new Date().toISOString(),
    postcode: home.postcode,
    streetName: hasStreet(home) ? home.streetName : undefined,
  });
}

export function removeOwnDay(removedId: string): void {
  useOwnDaysStore.setState(({ ownDays }) => ({
    ownDays: ownDays.filter(({ id }) => id !== removedId),
  }));
}
