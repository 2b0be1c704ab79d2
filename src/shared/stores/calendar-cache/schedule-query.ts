import type { QueryKey, QueryObserverOptions, QueryState } from '@tanstack/react-query';

import { hasStreet, type Home } from '@/shared/domain/address';
import { belgianDate } from '@/shared/domain/dates';
import { knownUntil, type Schedule } from '@/shared/domain/schedule';
import { ServiceError } from '@/shared/services';
import type { ScheduleSource } from '@/shared/services/schedule-source';

import { queryClient } from '../query-client';

export const SCHEDULES_KEY = ['schedule'] as const;

queryClient.setQueryDefaults(SCHEDULES_KEY, { gcTime: Infinity });

export function scheduleKey(home: Home | null): QueryKey {
  if (!home || !hasStreet(home)) return SCHEDULES_KEY;
  return [...SCHEDULES_KEY, home.postcode, home.areaId, home.streetId, home.houseNumber];
}

export function cachedSchedule(home: Home): QueryState<Schedule> | undefined {
  return queryClient.getQueryState<Schedule>(scheduleKey(home));
}

/** A rejection leaves the cached schedule as it is, so an empty reply is made one. */
export function scheduleQuery(
  source: ScheduleSource,
  home: Home | null,
): QueryObserverOptions<Schedule> {
  return {
    queryKey: scheduleKey(home),
    // Screens only read. The upkeep decides when to fetch, also with no screen mounted.
    enabled: false,
    async queryFn({ signal }) {
      if (!home || !hasStreet(home)) throw new ServiceError('no-calendar', 'No street is set');
      // The ids that last worked are stored with the dates, so a merger changes no cache key.
      const street = cachedSchedule(home)?.data?.street;
      const address = street ? { ...home, streetId: street.id, areaId: street.areaId } : home;
      const now = new Date();
      const schedule = await source.fetchSchedule(address, now, signal);
      if (knownUntil(schedule, belgianDate(now))) return schedule;
      throw new ServiceError('no-calendar', 'The service lists no coming collections');
    },
  };
}
