import type { CategoryId } from '../categories';
import type { SortStreamId } from '../streams';

/** About 2 MB of the 6 MB that Android gives the app. */
export const MAX_RECORDS = 15_000;
export const MAX_ITEM_NAME_LENGTH = 60;

export const SORT_SOURCES = ['ai', 'search'] as const;

export interface SortedItem {
  itemName: string;
  /** The guide's id, which is the same in every language. */
  itemId?: string;
  streamId: SortStreamId;
  /** None for a photo answer outside the guide. */
  category?: CategoryId;
  confidence: number;
  source: (typeof SORT_SOURCES)[number];
}

export interface Sort extends SortedItem {
  id: string;
  createdAt: string;
}

export interface ScanRecord extends Sort {
  pointsAwarded: number;
}

/** The id breaks a tie, so that a record that is put back takes its former place. */
export function newestFirst(records: readonly ScanRecord[]): ScanRecord[] {
  return [...records].sort((a, b) => {
    const isNewer = a.createdAt === b.createdAt ? a.id > b.id : a.createdAt > b.createdAt;
    return isNewer ? -1 : 1;
  });
}
