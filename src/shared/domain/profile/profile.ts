import { z } from 'zod';

import { ASSOCIATIONS, type Home, MUNICIPALITIES } from '../address';
import type { ClockTime } from '../dates';
import { type Language, LANGUAGES } from '../text';

export const DEFAULT_REMINDER_TIME: ClockTime = '19:00';

/** The household. Its `points` are stored with its badges, so that a sort writes both at once. */
export type Profile = Home & {
  id: string;
  reminderTime: ClockTime;
  language: Language;
  createdAt: string;
};

const withoutStreetSchema = z.object({
  id: z.string(),
  postcode: z.string(),
  municipalityId: z.string().refine((id) => MUNICIPALITIES.some((known) => known.id === id)),
  associationId: z.string().refine((id) => ASSOCIATIONS.some((known) => known.id === id)),
  reminderTime: z.iso.time({ precision: -1 }),
  language: z.enum(LANGUAGES),
  createdAt: z.iso.datetime(),
});

export const profileSchema: z.ZodType<Profile> = z.union([
  withoutStreetSchema.extend({
    streetId: z.string(),
    streetName: z.string(),
    areaId: z.string(),
    houseNumber: z.string(),
  }),
  withoutStreetSchema.strict(),
]);
