import { type Address, getAssociation } from '@/shared/domain/address';
import { belgianDate, daysBetween, type IsoDate, shiftDate } from '@/shared/domain/dates';
import type { Collection, PutOutWindow, Schedule } from '@/shared/domain/schedule';

interface SampleRound extends Pick<Collection, 'streamId' | 'onRequest' | 'putOut'> {
  firstDay: number;
  everyDays: number;
}

const DAYS_PUBLISHED = 100;
const MOVED_DAY = 10;
const HOLIDAY = { nl: 'Feestdag', fr: 'Jour férié', en: 'Public holiday' };
const SAME_EVENING: PutOutWindow = { day: 'same-day', from: '18:00', until: '20:00' };
const EVENING_BEFORE: PutOutWindow = { day: 'day-before', from: '18:00', until: '24:00' };

const ROUNDS: SampleRound[] = [
  { streamId: 'pmd', firstDay: 1, everyDays: 14 },
  { streamId: 'residual', firstDay: 3, everyDays: 7 },
  { streamId: 'organic', firstDay: 3, everyDays: 14 },
  { streamId: 'paper', firstDay: 8, everyDays: 28 },
  { streamId: 'glass', firstDay: 8, everyDays: 28 },
  { streamId: 'bulky', firstDay: 13, everyDays: 56, onRequest: true },
];

const BRUSSELS_ROUNDS: SampleRound[] = [
  { streamId: 'pmd', firstDay: 1, everyDays: 7, putOut: SAME_EVENING },
  { streamId: 'residual', firstDay: 1, everyDays: 7, putOut: SAME_EVENING },
  { streamId: 'paper', firstDay: 4, everyDays: 7, putOut: EVENING_BEFORE },
  { streamId: 'organic', firstDay: 4, everyDays: 7, putOut: EVENING_BEFORE },
  { streamId: 'garden', firstDay: 4, everyDays: 14, putOut: EVENING_BEFORE },
];

/** Counts from `firstUse`, so that it stays the same from day to day. In 9000, PMD is on day 1. */
export function sampleCalendar(address: Address, firstUse: IsoDate, now: Date): Schedule {
  const { region, website } = getAssociation(address.associationId);
  const inBrussels = region === 'brussels';
  const { streetId, streetName, areaId, postcode } = address;
  const dayZero = shiftDate(firstUse, Math.abs(Number(postcode) - 9000) % 3);
  const fetchedAt = now.toISOString();

  function collectionsOn(date: IsoDate): Collection[] {
    const day = daysBetween(dayZero, date);
    if (day === MOVED_DAY) return [];
    return (inBrussels ? BRUSSELS_ROUNDS : ROUNDS).flatMap(({ firstDay, everyDays, ...round }) => {
      const isDue = (onDay: number): boolean => (onDay - firstDay) % everyDays === 0;
      const moved = day === MOVED_DAY + 1 && isDue(MOVED_DAY);
      if (!isDue(day) && !moved) return [];
      const move = moved && { movedFrom: shiftDate(date, -1), moveReason: HOLIDAY };
      const id = `${date}-${round.streamId}`;
      return { ...round, ...move, id, date, streetId, source: 'sample', fetchedAt };
    });
  }

  const today = belgianDate(now);
  const dates = Array.from({ length: DAYS_PUBLISHED }, (_, days) => shiftDate(today, days));
  return {
    collections: dates.flatMap(collectionsOn),
    fetchedAt,
    street: { id: streetId, name: streetName, areaId },
    officialCalendarUrl: inBrussels ? website : undefined,
  };
}
