import { tz } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A plain calendar date, `YYYY-MM-DD`. Such dates compare as strings. */
export type IsoDate = string;

/** A wall-clock time in Belgium, `HH:mm`. */
export type ClockTime = string;

const inBelgium = tz('Europe/Brussels');

export function belgianDate(instant: Date): IsoDate {
  return lightFormat(inBelgium(instant), 'yyyy-MM-dd');
}

export function belgianClockTime(instant: Date): ClockTime {
  return lightFormat(inBelgium(instant), 'HH:mm');
}

export function belgianInstant(date: IsoDate, time: ClockTime): Date {
  return new Date(parseISO(`${date}T${time}`, { in: inBelgium }).getTime());
}

export function shiftDate(date: IsoDate, days: number): IsoDate {
  return lightFormat(addDays(parseISO(date), days), 'yyyy-MM-dd');
}
