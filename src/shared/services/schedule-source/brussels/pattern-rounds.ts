import { getDay } from 'date-fns/getDay';
import { parseISO } from 'date-fns/parseISO';

import { type IsoDate, shiftDate } from '@/shared/domain/dates';

import type { Round } from '../feed';
import { type CollectionDay, MORNING_WINDOW, type WeeklyPattern } from './weekly-pattern';

// Leaves a full set of reminders after three months without a connection.
const DAYS_AHEAD = 180;

function dayOn(pattern: WeeklyPattern, date: IsoDate): CollectionDay | null {
  return pattern[getDay(parseISO(date))] ?? null;
}

/** The green bag is left out: it is fortnightly, even where the weekly text names it. */
function weeklyRounds(pattern: WeeklyPattern, date: IsoDate): Round[] {
  const day = dayOn(pattern, date);
  if (!day) return [];
  return day.streamIds
    .filter((streamId) => streamId !== 'garden')
    .map((streamId) => ({ date, streamId, putOut: day.putOut }));
}

function namedGreenRound(pattern: WeeklyPattern, date: IsoDate): Round | undefined {
  const day = dayOn(pattern, date);
  if (!day?.streamIds.includes('garden')) return undefined;
  return { date, streamId: 'garden', putOut: day.putOut };
}

/** The service lists the days on which the green bag goes out, which can be the truck's eve. */
function greenRound(pattern: WeeklyPattern, putOutDate: IsoDate): Round {
  const dayAfter = namedGreenRound(pattern, shiftDate(putOutDate, 1));
  if (dayAfter?.putOut?.day === 'day-before') return dayAfter;
  const thatMorning: Round = { date: putOutDate, streamId: 'garden', putOut: MORNING_WINDOW };
  return namedGreenRound(pattern, putOutDate) ?? thatMorning;
}

export function patternRounds(
  pattern: WeeklyPattern,
  greenDates: IsoDate[],
  today: IsoDate,
): Round[] {
  const lastDate = shiftDate(today, DAYS_AHEAD);
  const dates = Array.from({ length: DAYS_AHEAD + 1 }, (_, days) => shiftDate(today, days));
  return [
    ...dates.flatMap((date) => weeklyRounds(pattern, date)),
    ...greenDates.map((date) => greenRound(pattern, date)).filter(({ date }) => date <= lastDate),
  ];
}
