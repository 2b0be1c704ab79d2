import type { Place } from '@/shared/domain/address';
import type { DropPoint, DropPointType } from '@/shared/domain/geo';

/** One publisher's list, which is read, fails and is cached by itself. */
export interface DropPointFeed {
  id: string;
  types: readonly DropPointType[];
  /** Not known to exist, so its failure means "no list" rather than "try again". */
  unconfirmed?: boolean;
  /** Nearest to the municipality's centre first. Rejects with a `ServiceError`. */
  read: (now: Date, signal?: AbortSignal) => Promise<DropPoint[]>;
}

/** Knows the home's postcode and municipality, and is never told where the device is. */
export interface DropPointSource {
  /** The feeds that cover a place, the most detailed first. */
  feedsFor: (place: Place) => DropPointFeed[];
}
