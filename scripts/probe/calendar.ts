import { z } from 'zod';

import { houseNumberSchema, type Street } from '@/shared/domain/address';
import { planReminders } from '@/shared/domain/reminders';
import { MIN_STREET_QUERY_LENGTH } from '@/shared/services/schedule-source';
import { createPublicScheduleSource } from '@/shared/services/schedule-source/public-schedule-source';
import { isSameStreetName } from '@/shared/services/schedule-source/street-name';
import { ServiceError } from '@/shared/services/service-error';

import type { Probe } from './command';
import { placeSchema, readOptions } from './input';

const ADDRESS_OPTIONS = {
  postcode: placeSchema,
  street: z
    .string()
    .trim()
    .min(MIN_STREET_QUERY_LENGTH, `needs at least ${MIN_STREET_QUERY_LENGTH} letters`),
  number: houseNumberSchema,
};

function pickStreet(hits: Street[], typed: string): Street {
  const [best] = hits;
  if (!best)
    throw new ServiceError('street-not-found', `nothing in this postcode matches "${typed}"`);
  if (hits.length === 1 || isSameStreetName(best.name, typed)) return best;
  throw new Error(`Several streets match "${typed}": ${hits.map(({ name }) => name).join(', ')}`);
}

export async function calendar({ http, now, options, print }: Probe): Promise<void> {
  const {
    postcode: place,
    street: typed,
    number: houseNumber,
  } = readOptions(ADDRESS_OPTIONS, options);
  const source = createPublicScheduleSource(http);
  const { id, name, areaId } = pickStreet(await source.searchStreets(place, typed), typed);
  const address = { ...place, streetId: id, streetName: name, areaId, houseNumber };
  const schedule = await source.fetchSchedule(address, now);
  const { reminders } = planReminders({ collections: schedule.collections, now });

  print({
    ...place,
    ...schedule,
    reminders: reminders.map(({ at, kind, collection: { date, streamId } }) => ({
      at,
      date,
      streamId,
      kind,
    })),
  });
}
