import { z } from 'zod';

import type { Listing, Position } from '@/shared/domain/geo';

import { recycleTextSchema } from '../recycle';
import { geoJsonPointSchema, nameAndAddress, propertiesSchema } from './properties';

const optionalText = recycleTextSchema.optional().catch(undefined);

const identitySchema = z.object({
  id: z.string(),
  displayName: optionalText,
  name: optionalText,
  active: z.literal(true).nullish(),
  deleted: z.literal(false).nullish(),
});

const degreesSchema = z.coerce.number().positive();

const positionSchema: z.ZodType<Position> = z.union([
  z
    .object({ latitude: degreesSchema, longitude: degreesSchema })
    .transform(({ latitude, longitude }) => ({ lat: latitude, lng: longitude })),
  z.object({ location: geoJsonPointSchema }).transform(({ location }) => location),
]);

/** Nothing for a park or point that is out of use or has no position. */
export function readRecycleListing(item: unknown): Listing | undefined {
  const identity = identitySchema.safeParse(item).data;
  const position = positionSchema.safeParse(item).data;
  if (!identity || !position) return undefined;
  return {
    id: identity.id,
    ...position,
    ...nameAndAddress(propertiesSchema.parse(item)),
    names: identity.displayName ?? identity.name,
  };
}
