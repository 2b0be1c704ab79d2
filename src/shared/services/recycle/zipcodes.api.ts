import { z } from 'zod';

import type { Place } from '@/shared/domain/address';

import type { HttpClient } from '../http';
import { readRecyclePages } from './recycle.api';

const zipcodeSchema = z.object({
  id: z.string(),
  code: z.string(),
  /** False where the postcode is listed but its calendar is published elsewhere. */
  available: z.boolean().default(true),
});

type Zipcode = z.infer<typeof zipcodeSchema>;

/** A postcode has several records after a merger. That of today's municipality comes first. */
export async function findZipcodes(
  http: HttpClient,
  { postcode, municipalityId }: Place,
): Promise<Zipcode[]> {
  const zipcodes = await readRecyclePages(http, {
    path: '/zipcodes',
    params: { q: postcode },
    schema: zipcodeSchema,
  });
  const rank = ({ id }: Zipcode): number => (id === `${postcode}-${municipalityId}` ? 0 : 1);
  return zipcodes
    .filter(({ code }) => code === postcode)
    .sort((first, second) => rank(first) - rank(second));
}
