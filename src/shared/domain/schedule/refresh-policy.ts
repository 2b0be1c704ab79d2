import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { belgianDate, type IsoDate } from '../dates';
import type { Schedule } from './collection';

/** The last published date, unless that has passed. */
export function knownUntil(schedule: Schedule | undefined, today: IsoDate): IsoDate | undefined {
  const lastDate = schedule?.collections.at(-1)?.date;
  return lastDate !== undefined && lastDate >= today ? lastDate : undefined;
}

/** Daily, and an hour after a failure at the soonest. Without dates to show, there is no waiting. */
export function isRefreshDue(schedule: Schedule | undefined, now: Date, failedAt = 0): boolean {
  if (!schedule || !knownUntil(schedule, belgianDate(now))) return true;
  // A clock that once ran ahead must not keep the calendar fresh for ever.
  const since = (time: number): number => Math.abs(now.getTime() - time);
  return (
    since(Date.parse(schedule.fetchedAt)) > millisecondsInDay &&
    since(failedAt) > millisecondsInHour
  );
}
