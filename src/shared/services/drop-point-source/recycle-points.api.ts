import { z } from 'zod';

import {
  boxAround,
  type DropPoint,
  dropPointAt,
  type DropPointType,
  type Facility,
  type Position,
  typeOfFacility,
} from '@/shared/domain/geo';
import { foldText } from '@/shared/domain/text';

import type { HttpClient } from '../http';
import { readRecycle, readRecyclePages, recycleTextSchema } from '../recycle';
import { readRecycleListing } from './recycle-listing';

// No box much wider than this is known to have been asked for.
const HOME_AREA_RADIUS_KM = 8;

/** Type ids and keys are not published, so words decide. The first hit wins. */
const FACILITY_BY_WORDS: [RegExp, Facility | undefined][] = [
  // Parks have a list of their own, and a sorting street needs a resident's pass.
  [/sorteerstra|sorting street|par[ck]s?\b/, undefined],
  [/\b(glas|verre)/, 'glass-bank'],
  [/textiel|textile|kleding|vetement/, 'textile-container'],
  [/kringwinkel|kringloop|\bre ?use|second hand|seconde main|ressourcerie/, 'reuse-shop'],
  [/batter|\bpiles?\b|bebat/, 'battery-box'],
  [/ele[ck]tro/, 'appliance-box'],
  [/lamp|ampoule/, 'lamp-box'],
];

const nameSchema = z.union([
  z.string(),
  recycleTextSchema.transform((text) => Object.values(text).join(' ')),
]);

const pointTypesSchema = z.array(
  z.object({ id: z.string(), key: z.string().catch(''), name: nameSchema.catch('') }),
);

const typedItemSchema = z.object({
  type: z.union([z.string(), z.object({ id: z.string() }).transform(({ id }) => id)]),
});

function facilityNamed(name: string): Facility | undefined {
  return FACILITY_BY_WORDS.find(([words]) => words.test(foldText(name)))?.[1];
}

async function fetchOfType(
  http: HttpClient,
  typeId: string,
  facility: Facility,
  centre: Position,
): Promise<DropPoint[]> {
  const { south, west, north, east } = boxAround(centre, HOME_AREA_RADIUS_KM);
  const items = await readRecyclePages(http, {
    path: '/collection-points',
    params: {
      types: typeId,
      bottomLeftLatitude: south,
      bottomLeftLongitude: west,
      topRightLatitude: north,
      topRightLongitude: east,
    },
    schema: z.unknown(),
  });
  return (
    items
      // Were the filter ignored, every battery box would pass for a glass bank.
      .filter((item) => (typedItemSchema.safeParse(item).data?.type ?? typeId) === typeId)
      .flatMap((item) => readRecycleListing(item) ?? [])
      .map((listing) => dropPointAt(listing, facility))
  );
}

/** Both calls are known only from a retired version of the service. */
export async function fetchRecyclePoints(
  http: HttpClient,
  type: DropPointType,
  centre: Position,
): Promise<DropPoint[]> {
  const pointTypes = await readRecycle(http, {
    path: '/collection-point-types',
    schema: pointTypesSchema,
  });
  const lists = pointTypes.flatMap(({ id, key, name }) => {
    const facility = facilityNamed(`${key} ${name}`);
    return facility && typeOfFacility(facility) === type
      ? [fetchOfType(http, id, facility, centre)]
      : [];
  });
  return (await Promise.all(lists)).flat();
}
