import type { Address, Street } from '@/shared/domain/address';
import { belgianDate } from '@/shared/domain/dates';
import type { Schedule } from '@/shared/domain/schedule';

import { hasStatus, type HttpClient } from '../http';
import { failureOf, ServiceError } from '../service-error';
import type { Feed } from './feed';
import { isSameStreetName } from './street-name';
import { requireAreaIds, searchAreas } from './street-search';
import { upcomingRounds } from './upcoming-rounds';

/** A schedule, or the service's refusal of the ids that were tried. */
type Attempt = Schedule | ServiceError;

function isUnknownAddress(error: unknown): error is ServiceError {
  const failure = failureOf(error);
  return (
    hasStatus(error, 400, 404) || failure === 'street-not-found' || failure === 'number-not-found'
  );
}

const isSchedule = (attempt: Attempt): attempt is Schedule => 'collections' in attempt;

/** Reads with the stored ids, and looks the street up again by name when they give nothing. */
export async function resolveSchedule(
  http: HttpClient,
  feed: Feed,
  address: Address,
  now: Date,
): Promise<Schedule> {
  const today = belgianDate(now);
  const fetchedAt = now.toISOString();

  async function attemptWith(street: Street): Promise<Attempt> {
    const ids = { streetId: street.id, streetName: street.name, areaId: street.areaId };
    try {
      const { rounds, ...links } = await feed.readCalendar(http, { ...address, ...ids }, today);
      const provenance = { streetId: street.id, source: feed.source, fetchedAt };
      const collections = upcomingRounds(rounds, today).map((round) => ({
        ...round,
        ...provenance,
      }));
      return { collections, fetchedAt, street, ...links };
    } catch (error) {
      if (isUnknownAddress(error)) return error;
      throw error;
    }
  }

  const stored = { id: address.streetId, name: address.streetName, areaId: address.areaId };
  const withStored = await attemptWith(stored);
  if (isSchedule(withStored) && withStored.collections.length > 0) return withStored;

  const areaIds = await requireAreaIds(http, feed, address);
  const listed = (await searchAreas(http, feed, areaIds, stored.name)).filter(
    ({ id, name }) => id === stored.id || isSameStreetName(name, stored.name),
  );
  const attempts: Attempt[] = [];
  for (const street of listed) {
    const isStored = street.id === stored.id && street.areaId === stored.areaId;
    const attempt = isStored ? withStored : await attemptWith(street);
    if (isSchedule(attempt) && attempt.collections.length > 0) return attempt;
    attempts.push(attempt);
  }

  const outcome =
    attempts.find(isSchedule) ??
    attempts[0] ??
    new ServiceError('street-not-found', `${feed.source} no longer lists this street`);
  if (isSchedule(outcome)) return outcome;
  throw outcome;
}
