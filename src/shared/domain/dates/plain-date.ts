/** A plain calendar date, `YYYY-MM-DD`. Such dates compare as strings. */
export type IsoDate = string;

// A plain date parses as midnight UTC, where every day is equally long.
const DAY_MS = 86_400_000;

export function shiftDate(date: IsoDate, days: number): IsoDate {
  return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
}

/** Negative when `to` comes first. */
export function daysBetween(from: IsoDate, to: IsoDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function compareDates(first: IsoDate, second: IsoDate): number {
  return Number(first > second) - Number(first < second);
}

export function firstOfMonth(date: IsoDate, monthsLater = 0): IsoDate {
  const first = new Date(date);
  first.setUTCMonth(first.getUTCMonth() + monthsLater, 1);
  return first.toISOString().slice(0, 10);
}
