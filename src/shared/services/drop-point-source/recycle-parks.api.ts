import { z } from 'zod';

import { getAssociation, type Place } from '@/shared/domain/address';
import { belgianDate, type IsoDate } from '@/shared/domain/dates';
import { type DropPoint, dropPointAt, summariseWeek } from '@/shared/domain/geo';

import { hasStatus, type HttpClient } from '../http';
import { findZipcodes, readRecyclePages } from '../recycle';
import { readRecycleListing } from './recycle-listing';
import { readTimetable } from './recycle-timetable';

const PAGE_SIZE = 100;

function readPark(item: unknown, today: IsoDate): DropPoint[] {
  const listing = readRecycleListing(item);
  if (!listing) return [];
  const timetable = readTimetable(item, today);
  const hours = timetable ? summariseWeek(timetable, today) : null;
  return [{ ...dropPointAt(listing, 'park'), hours, timetable }];
}

export async function fetchRecycleParks(
  http: HttpClient,
  place: Place,
  now: Date,
): Promise<DropPoint[]> {
  const zipcodes = await findZipcodes(http, place);
  const language = getAssociation(place.associationId).region === 'flanders' ? 'nl' : 'fr';

  const lists = await Promise.all(
    zipcodes.map(({ id, available }) =>
      readRecyclePages(http, {
        path: '/collection-points/recycling-parks',
        params: { zipcode: id, language, size: PAGE_SIZE },
        schema: z.unknown(),
      }).catch((error: unknown) => {
        // Such as an id from before a merger, or one in Brussels or Limburg.
        const mayBeUnknown = zipcodes.length > 1 || !available;
        if (mayBeUnknown && hasStatus(error, 400, 404)) return [];
        throw error;
      }),
    ),
  );
  return lists.flat().flatMap((item) => readPark(item, belgianDate(now)));
}
