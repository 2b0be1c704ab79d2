import type { Street } from '../address';
import type { ClockTime, IsoDate } from '../dates';
import type { StreamId } from '../streams';
import type { Localized } from '../text';

export interface PutOutWindow {
  day: 'day-before' | 'same-day';
  from: ClockTime;
  /** Can be `24:00`. */
  until: ClockTime;
}

export interface Collection {
  /** The same for the same round at every refresh, and unique within one address. */
  id: string;
  streetId: string;
  streamId: StreamId;
  date: IsoDate;
  /** The publishing service, or `own` for a day that the household added. */
  source: string;
  fetchedAt: string;
  /** The service's own name, for a round whose stream is `other`. */
  name?: Localized;
  movedFrom?: IsoDate;
  moveReason?: Localized;
  /** The truck comes only to households that booked it. */
  onRequest?: boolean;
  putOut?: PutOutWindow;
}

export interface Schedule {
  /** Sorted by date, without doubles. Empty when nothing is published. */
  collections: Collection[];
  fetchedAt: string;
  /** The ids that worked, which differ from the stored ones after a merger. */
  street: Street;
  /** Set when the dates are derived from a pattern, so that holidays or bags can be missing. */
  officialCalendarUrl?: string;
}

/** Names a round the same whether it is published or the household's own. */
export function roundKey({ id, date, streamId }: Collection): string {
  return streamId === 'other' ? id : `${date}-${streamId}`;
}
