import type { Place, Street } from '@/shared/domain/address';

import { hasStatus, type HttpClient, type HttpStatusError } from '../http';
import { ServiceError } from '../service-error';
import type { Feed } from './feed';
import { matchingStreets, searchTerms } from './street-name';

export async function requireAreaIds(
  http: HttpClient,
  feed: Feed,
  place: Place,
): Promise<string[]> {
  const areaIds = await feed.findAreaIds(http, place);
  if (areaIds.length > 0) return areaIds;
  throw new ServiceError('no-calendar', `${feed.source} does not cover postcode ${place.postcode}`);
}

/** Matches from every area, best first. A refused term or area is a failure only if all are. */
export async function searchAreas(
  http: HttpClient,
  feed: Feed,
  areaIds: string[],
  typed: string,
): Promise<Street[]> {
  let refusal: HttpStatusError | undefined;
  const answers: Street[][] = [];
  for (const term of searchTerms(typed)) {
    for (const areaId of areaIds) {
      try {
        answers.push(await feed.findStreets(http, areaId, term));
      } catch (error) {
        if (!hasStatus(error, 400, 404)) throw error;
        refusal = error;
      }
    }
    const matches = matchingStreets(answers.flat(), typed);
    if (matches.length > 0) return matches;
  }
  if (refusal && answers.length === 0) throw refusal;
  return [];
}

/** One street can be listed in two languages, or under both the old and the new id of its area. */
export function withoutRepeats(streets: Street[]): Street[] {
  return streets.filter(
    (street) =>
      street ===
      streets.find(
        ({ id, name, areaId }) =>
          id === street.id || (name === street.name && areaId !== street.areaId),
      ),
  );
}
