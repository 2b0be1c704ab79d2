import { z } from 'zod';

import { belgianDate, type IsoDate } from '@/shared/domain/dates';
import type { Timetable } from '@/shared/domain/geo';

const MONDAY_TO_SUNDAY = [1, 2, 3, 4, 5, 6, 0];

const dateSchema = z.string().pipe(z.coerce.date()).transform(belgianDate);

const timeSchema = z
  .string()
  .regex(/^\d{1,2}:\d{2}$/)
  .transform((time) => time.padStart(5, '0'));

const slotsSchema = z
  .array(z.object({ from: timeSchema, until: timeSchema }))
  .nullish()
  .transform((slots) =>
    (slots ?? []).sort((first, second) => first.from.localeCompare(second.from)),
  );

const periodSchema = z
  .object({
    from: dateSchema.nullish(),
    until: dateSchema.nullish(),
    openingDays: z.array(z.object({ day: z.int().min(0).max(7), openingHours: slotsSchema })),
  })
  .transform(({ from, until, openingDays }) => ({
    firstDay: from ?? '1970-01-01',
    lastDay: until ?? '9999-12-31',
    // Sunday comes as 0 or as 7.
    week: MONDAY_TO_SUNDAY.map((weekday) =>
      openingDays
        .filter(({ day }) => day % 7 === weekday)
        .flatMap(({ openingHours }) => openingHours),
    ),
  }));

const openingSchema = z.object({
  openingPeriods: z.array(periodSchema),
  exceptionDays: z
    .array(z.object({ date: dateSchema, open: z.boolean(), openingHours: slotsSchema }))
    .nullish(),
});

/** A park's hours from today on. One unreadable part voids them all: it may be a closing day. */
export function readTimetable(park: unknown, today: IsoDate): Timetable | undefined {
  const opening = openingSchema.safeParse(park).data;
  const periods = opening?.openingPeriods.filter(({ lastDay }) => lastDay >= today) ?? [];
  if (periods.every(({ week }) => week.flat().length === 0)) return undefined;

  const exceptions = (opening?.exceptionDays ?? [])
    // "Open" without hours of its own is an ordinary day.
    .filter(({ date, open, openingHours }) => date >= today && (!open || openingHours.length > 0))
    .map(({ date, open, openingHours }) => ({ date, slots: open ? openingHours : [] }));
  return { periods, exceptions };
}
