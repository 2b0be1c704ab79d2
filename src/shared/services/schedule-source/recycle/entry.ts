import { addHours } from 'date-fns/addHours';
import { z } from 'zod';

import { recycleTextSchema } from '../../recycle';
import type { Round } from '../feed';
import { fractionSchema, kindOfFraction } from './fraction';

// A date comes as midnight in UTC or in Brussels; half a day later both have the same UTC date.
const dateSchema = z.iso
  .datetime({ offset: true })
  .transform((midnight) => addHours(midnight, 12).toISOString().slice(0, 10));

const reasonSchema = z.object({ name: recycleTextSchema }).optional().catch(undefined);

const replacementSchema = z.object({
  timestamp: dateSchema,
  isDeleted: z.boolean().nullish(),
  exception: z.object({ reason: reasonSchema, replacedBy: z.unknown().optional() }).nullish(),
});

const collectionSchema = z.object({
  timestamp: dateSchema,
  fraction: fractionSchema,
  exception: z
    .object({
      replacedBy: replacementSchema.nullish(),
      replaces: z.object({ timestamp: dateSchema }).optional().catch(undefined),
      reason: reasonSchema,
    })
    .nullish(),
});

/** An event, or a kind of entry that we do not know and that names no waste. */
const noticeSchema = z
  .object({ type: z.string(), fraction: fractionSchema })
  .refine(({ type, fraction }) => type === 'event' || (type !== 'collection' && !fraction.name));

function moved(round: Round, from: string, reason: z.infer<typeof reasonSchema>): Round {
  return { ...round, movedFrom: from, ...(reason && { moveReason: reason.name }) };
}

/** Both halves of a shift give the new date, as either can lie outside the dates asked for. */
function roundsOf({ timestamp, fraction, exception }: z.infer<typeof collectionSchema>): Round[] {
  const round = { date: timestamp, ...kindOfFraction(fraction) };
  const { replacedBy, replaces, reason } = exception ?? {};
  if (!replacedBy) return [replaces ? moved(round, replaces.timestamp, reason) : round];

  const newDateLapsed = replacedBy.isDeleted || replacedBy.exception?.replacedBy;
  if (newDateLapsed) return [];
  return [moved({ ...round, date: replacedBy.timestamp }, timestamp, replacedBy.exception?.reason)];
}

/** The round that a calendar entry stands for, if any. A collection without a date fails. */
export const entrySchema = z
  .preprocess(
    (entry) => (noticeSchema.safeParse(entry).success ? null : entry),
    collectionSchema.nullable(),
  )
  .transform((collection) => (collection ? roundsOf(collection) : []));
