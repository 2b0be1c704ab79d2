import ical, { ICalEventTransparency } from 'ical-generator';

import { shiftDate } from '../dates';
import { type Collection, roundKey } from './collection';

export interface EventText {
  summary: string;
  description: string;
}

/** All-day events whose UIDs stay the same, so that importing again doubles nothing. */
export function toICalendar(
  collections: readonly Collection[],
  textOf: (collection: Collection) => EventText,
): string {
  return ical({
    name: 'Sortenda',
    prodId: { company: 'Sortenda', product: 'Waste calendar' },
    events: collections.map((collection) => ({
      ...textOf(collection),
      id: `${roundKey(collection)}@sortenda`,
      allDay: true,
      start: collection.date,
      end: shiftDate(collection.date, 1),
      stamp: collection.fetchedAt,
      transparency: ICalEventTransparency.TRANSPARENT,
    })),
  }).toString();
}
