import type { Address, Place, Street } from '@/shared/domain/address';
import type { IsoDate } from '@/shared/domain/dates';
import type { Collection, Schedule } from '@/shared/domain/schedule';

import type { HttpClient } from '../http';

/** A collection as a feed states it. It can be in the past, or be listed twice. */
export type Round = Omit<Collection, 'id' | 'streetId' | 'source' | 'fetchedAt'>;

interface FeedCalendar extends Pick<Schedule, 'officialCalendarUrl'> {
  rounds: Round[];
}

/** One publisher's calendar service. */
export interface Feed {
  source: string;
  /** The ids under which the service may list the streets of a place, likeliest first. */
  findAreaIds: (http: HttpClient, place: Place) => Promise<string[]>;
  findStreets: (http: HttpClient, areaId: string, term: string) => Promise<Street[]>;
  readCalendar: (http: HttpClient, address: Address, today: IsoDate) => Promise<FeedCalendar>;
}
