import { z } from 'zod';

import { codeSchema } from '../code-schema';
import type { Round } from '../feed';
import { kindNamed } from '../round-name';

// The time of day that follows the date means nothing.
const dateSchema = z
  .string()
  .transform((text) => text.slice(0, 10))
  .pipe(z.iso.date());

const titleSchema = z.string().trim().catch('');

/** The service sends an empty array for an object without members. */
const emptySchema = z.tuple([]).transform(() => undefined);

function roundTitled(date: string, title?: string): Round {
  return { date, ...kindNamed(title ? { nl: title, fr: title, en: title } : undefined) };
}

const withEventsSchema = z
  .object({ events: z.array(z.object({ date: dateSchema, title: titleSchema })).min(1) })
  .transform(({ events }) => events.map(({ date, title }) => roundTitled(date, title)));

const codedDaysSchema = z.array(
  z.object({ datum: dateSchema, activiteitCode: codeSchema.catch('') }),
);

const withoutEventsSchema = z
  .object({
    error: z.null().optional(),
    events: emptySchema.nullish(),
    ophalingen: z
      .object({ lijstVanOphaalDagen: codedDaysSchema.nullish() })
      .or(emptySchema)
      .nullish(),
    activiteitenLegende: z
      .record(z.string(), z.object({ omschrijving: titleSchema }).nullable())
      .or(emptySchema)
      .nullish(),
  })
  .transform(({ ophalingen, activiteitenLegende: legend }) =>
    (ophalingen?.lijstVanOphaalDagen ?? []).map(({ datum, activiteitCode }) =>
      roundTitled(datum, legend?.[activiteitCode]?.omschrijving),
    ),
  );

/** A month lists its rounds by title, by code, or (until it is published) not at all. */
export const monthSchema = z.union(
  [withEventsSchema, withoutEventsSchema],
  'its rounds cannot be read',
);
