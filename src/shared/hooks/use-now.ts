import { startOfMinute } from 'date-fns/startOfMinute';

import { useClock } from './use-clock';

/** The present, to the minute. */
export function useNow(): Date {
  return new Date(useClock((now) => startOfMinute(now).getTime()));
}
