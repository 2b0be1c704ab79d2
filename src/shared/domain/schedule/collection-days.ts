import { belgianClockTime, belgianDate, type ClockTime, type IsoDate, shiftDate } from '../dates';
import type { Collection } from './collection';

export interface CollectionDay {
  date: IsoDate;
  collections: Collection[];
}

const DAYTIME_ROUNDS_END: ClockTime = '18:00';

/** Takes collections that are sorted by date. */
export function toCollectionDays(collections: readonly Collection[]): CollectionDay[] {
  const days: CollectionDay[] = [];
  for (const collection of collections) {
    const last = days.at(-1);
    if (last?.date === collection.date) last.collections.push(collection);
    else days.push({ date: collection.date, collections: [collection] });
  }
  return days;
}

/**
 * The date to prepare for. In the evening, tomorrow's bags matter more than this morning's, and a
 * truck that comes anyway matters more than one that must be booked.
 */
export function leadingDate(days: readonly CollectionDay[], now: Date): IsoDate | undefined {
  const [first = days[0], second] = days.filter(({ collections }) =>
    collections.some(({ onRequest }) => !onRequest),
  );
  if (!first || second?.date !== shiftDate(belgianDate(now), 1)) return first?.date;
  const time = belgianClockTime(now);
  const stillToGoOut = first.collections.some(
    ({ putOut }) => putOut?.day === 'same-day' && time < putOut.until,
  );
  return time < DAYTIME_ROUNDS_END || stillToGoOut ? first.date : second.date;
}

/** Services publish a year at a time, so one that ends this December is waiting for the next. */
export function awaitsNextYear(knownUntil: IsoDate, today: IsoDate): boolean {
  return knownUntil.startsWith(`${today.slice(0, 4)}-12`);
}
