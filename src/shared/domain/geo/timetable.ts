import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

import { belgianClockTime, belgianDate, type ClockTime, type IsoDate } from '../dates';

const slotSchema = z.object({ from: z.string(), until: z.string() });

export const timetableSchema = z.object({
  periods: z.array(
    z.object({
      firstDay: z.iso.date(),
      lastDay: z.iso.date(),
      /** Seven days, from Monday. */
      week: z.array(z.array(slotSchema)).length(7),
    }),
  ),
  exceptions: z.array(z.object({ date: z.iso.date(), slots: z.array(slotSchema) })),
});

export type OpeningSlot = z.infer<typeof slotSchema>;
export type Timetable = z.infer<typeof timetableSchema>;

type OpeningStatus = { state: 'open' | 'opens-later'; time: ClockTime } | { state: 'closed' };

const WEEKDAY_CODES = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];

/** Where periods overlap, as summer hours within a year do, the one that began last applies. */
function usualWeek({ periods }: Timetable, date: IsoDate): OpeningSlot[][] | undefined {
  return periods
    .filter(({ firstDay, lastDay }) => firstDay <= date && date <= lastDay)
    .sort((first, second) => Date.parse(second.firstDay) - Date.parse(first.firstDay))[0]?.week;
}

/** Empty on a closed day, undefined where the timetable does not say. */
export function slotsOn(timetable: Timetable, date: IsoDate): OpeningSlot[] | undefined {
  const exception = timetable.exceptions.find((candidate) => candidate.date === date);
  return exception?.slots ?? usualWeek(timetable, date)?.[getISODay(parseISO(date)) - 1];
}

/** The time is that of today's next change. */
export function openingStatus(timetable: Timetable, now: Date): OpeningStatus | undefined {
  const slots = slotsOn(timetable, belgianDate(now));
  if (!slots) return undefined;

  const time = belgianClockTime(now);
  const slot = slots.find(({ until }) => time < until);
  if (!slot) return { state: 'closed' };
  return slot.from <= time
    ? { state: 'open', time: slot.until }
    : { state: 'opens-later', time: slot.from };
}

/** Such as `Tu 13:00-17:45; Sa 09:00-12:00,13:00-16:15`. */
export function summariseWeek(timetable: Timetable, date: IsoDate): string | null {
  const openDays = usualWeek(timetable, date)?.flatMap((slots, day) => {
    const times = slots.map(({ from, until }) => `${from}-${until}`).join(',');
    return times ? `${WEEKDAY_CODES[day]} ${times}` : [];
  });
  return openDays?.join('; ') || null;
}
