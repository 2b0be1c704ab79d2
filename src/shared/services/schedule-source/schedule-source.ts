import type { Address, Place, Street } from '@/shared/domain/address';
import type { Schedule } from '@/shared/domain/schedule';

export const MIN_STREET_QUERY_LENGTH = 3;
export const MAX_STREET_QUERY_LENGTH = 80;

/** Both calls reject with a `ServiceError`. */
export interface ScheduleSource {
  /** Streets that match the text as it was typed, best first; empty when none does. */
  searchStreets: (place: Place, query: string, signal?: AbortSignal) => Promise<Street[]>;
  /** Everything published from today on. Rejects rather than return a part. */
  fetchSchedule: (address: Address, now: Date, signal?: AbortSignal) => Promise<Schedule>;
}
