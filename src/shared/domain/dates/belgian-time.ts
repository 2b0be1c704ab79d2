import type { IsoDate } from './plain-date';

/** A wall-clock time in Belgium, `HH:mm`. */
export type ClockTime = string;

const HOUR_MS = 3_600_000;
const WINTER_OFFSET_MS = HOUR_MS;
const SUMMER_OFFSET_MS = 2 * HOUR_MS;
const MARCH = 2;
const OCTOBER = 9;

/** The clocks change at 01:00 UTC on the month's last Sunday. */
function clockChange(year: number, month: typeof MARCH | typeof OCTOBER): number {
  const lastSunday = 31 - new Date(Date.UTC(year, month, 31)).getUTCDay();
  return Date.UTC(year, month, lastSunday, 1);
}

// Time zone libraries read offsets from Intl, which Hermes implements only in part.
function offsetAt(time: number): number {
  const year = new Date(time).getUTCFullYear();
  const summer = time >= clockChange(year, MARCH) && time < clockChange(year, OCTOBER);
  return summer ? SUMMER_OFFSET_MS : WINTER_OFFSET_MS;
}

function wallClock(instant: Date): string {
  return new Date(instant.getTime() + offsetAt(instant.getTime())).toISOString();
}

export function belgianDate(instant: Date): IsoDate {
  return wallClock(instant).slice(0, 10);
}

export function belgianClockTime(instant: Date): ClockTime {
  return wallClock(instant).slice(11, 16);
}

/** A time that spring skips comes an hour later; one that autumn repeats means its first pass. */
export function belgianInstant(date: IsoDate, time: ClockTime): Date {
  const asIfUtc = Date.parse(`${date}T${time}:00Z`);
  return new Date(asIfUtc - offsetAt(asIfUtc - SUMMER_OFFSET_MS));
}
