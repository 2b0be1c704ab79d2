import type { IsoDate } from '../dates';
import type { Collection } from './collection';

export interface CollectionDay {
  date: IsoDate;
  collections: Collection[];
}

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

/** Services publish a year at a time, so one that ends this December is waiting for the next. */
export function awaitsNextYear(knownUntil: IsoDate, today: IsoDate): boolean {
  return knownUntil.startsWith(`${today.slice(0, 4)}-12`);
}
