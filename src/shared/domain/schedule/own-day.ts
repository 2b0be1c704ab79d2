import { z } from 'zod';

import { hasStreet, type Home } from '../address';
import { compareDates, daysBetween, type IsoDate, shiftDate } from '../dates';
import type { StreamId } from '../streams';
import { type Collection, roundKey } from './collection';

const OWN_SOURCE = 'own';
const DAYS_SHOWN_AHEAD = 120;

/** The streams that a truck comes for. */
export const OWN_DAY_STREAM_IDS = [
  'residual',
  'pmd',
  'paper',
  'organic',
  'garden',
  'glass',
  'textile',
  'bulky',
] as const satisfies StreamId[];

export const WEEK_INTERVALS = [1, 2, 4] as const;

export const rhythmSchema = z.object({
  streamId: z.enum(OWN_DAY_STREAM_IDS),
  everyWeeks: z.literal(WEEK_INTERVALS),
  firstDate: z.iso.date(),
});

export const ownDaySchema = rhythmSchema.extend({
  id: z.string(),
  createdAt: z.iso.datetime(),
  postcode: z.string(),
  streetName: z.string().optional(),
});

export type Rhythm = z.infer<typeof rhythmSchema>;

/** A repeating round that the household added, with where it lived at the time. */
export type OwnDay = z.infer<typeof ownDaySchema>;

export function isOwn(collection: Collection): boolean {
  return collection.source === OWN_SOURCE;
}

/** Rounds differ by street, so a move pauses an own day. Filling in a skipped street does not. */
export function appliesAt(home: Home, { postcode, streetName }: OwnDay): boolean {
  const otherStreet = hasStreet(home) && streetName !== undefined && streetName !== home.streetName;
  return postcode === home.postcode && !otherStreet;
}

export function nextDateOf({ firstDate, everyWeeks }: Rhythm, today: IsoDate): IsoDate {
  const step = everyWeeks * 7;
  const roundsPassed = Math.max(0, Math.ceil(daysBetween(firstDate, today) / step));
  return shiftDate(firstDate, roundsPassed * step);
}

function collectionsOf(ownDay: OwnDay, today: IsoDate): Collection[] {
  const { streamId, everyWeeks, createdAt } = ownDay;
  const next = nextDateOf(ownDay, today);
  const step = everyWeeks * 7;
  return Array.from({ length: Math.ceil(DAYS_SHOWN_AHEAD / step) }, (_, round) => {
    const date = shiftDate(next, round * step);
    const id = `${OWN_SOURCE}:${date}:${streamId}`;
    return { id, streetId: OWN_SOURCE, streamId, date, source: OWN_SOURCE, fetchedAt: createdAt };
  });
}

/** Everything from today on, by date. An own day yields to the same round when it is published. */
export function upcomingCollections(
  published: readonly Collection[],
  ownDays: readonly OwnDay[],
  today: IsoDate,
): Collection[] {
  const rounds = new Map<string, Collection>();
  const own = ownDays.flatMap((ownDay) => collectionsOf(ownDay, today));
  for (const collection of [...published, ...own]) {
    const key = roundKey(collection);
    if (collection.date >= today && !rounds.has(key)) rounds.set(key, collection);
  }
  return [...rounds.values()].sort((first, second) => compareDates(first.date, second.date));
}
