import { z } from 'zod';

import { STREAM_IDS } from '../streams';
import { LANGUAGES } from '../text';
import type { Schedule } from './collection';

const localizedSchema = z.record(z.enum(LANGUAGES), z.string());
const clockTimeSchema = z.string().regex(/^\d\d:\d\d$/);

const collectionSchema = z.object({
  id: z.string(),
  streetId: z.string(),
  streamId: z.enum(STREAM_IDS),
  date: z.iso.date(),
  source: z.string(),
  fetchedAt: z.iso.datetime(),
  name: localizedSchema.optional(),
  movedFrom: z.iso.date().optional(),
  moveReason: localizedSchema.optional(),
  onRequest: z.boolean().optional(),
  putOut: z
    .object({
      day: z.enum(['day-before', 'same-day']),
      from: clockTimeSchema,
      until: clockTimeSchema,
    })
    .optional(),
});

export const scheduleSchema: z.ZodType<Schedule> = z.object({
  collections: z.array(collectionSchema),
  fetchedAt: z.iso.datetime(),
  street: z.object({ id: z.string(), name: z.string(), areaId: z.string() }),
  officialCalendarUrl: z.string().optional(),
});
