import { useQuery } from '@tanstack/react-query';

import { hasStreet } from '@/shared/domain/address';
import type { IsoDate } from '@/shared/domain/dates';
import {
  appliesAt,
  type Collection,
  knownUntil,
  upcomingCollections,
} from '@/shared/domain/schedule';
import { failureOf, type ServiceFailure, useServices } from '@/shared/services';
import { scheduleQuery } from '@/shared/stores/calendar-cache';
import { useOwnDaysStore } from '@/shared/stores/own-days';
import { useProfileStore } from '@/shared/stores/profile';
import { refreshCalendar } from '@/shared/upkeep';

import { useToday } from './use-today';

export interface Calendar {
  /** Published and own, from today on, by date. Own days are there whatever the status. */
  collections: Collection[];
  /** Of the published calendar, which is `ready` for as long as it has a date to come. */
  status: 'no-address' | 'loading' | 'ready' | 'no-calendar' | 'failed';
  /** Why the last refresh failed, also while cached dates are shown. */
  failure?: ServiceFailure;
  fetchedAt?: string;
  knownUntil?: IsoDate;
  officialCalendarUrl?: string;
  /** Never rejects. */
  refresh: () => Promise<void>;
}

export function useCalendar(): Calendar {
  const services = useServices();
  const today = useToday();
  const profile = useProfileStore((state) => state.profile);
  const ownDays = useOwnDaysStore((state) => state.ownDays);
  const { data, error, isFetching } = useQuery(scheduleQuery(services.scheduleSource, profile));
  const failure = error ? failureOf(error) : undefined;
  const lastDate = knownUntil(data, today);

  function status(): Calendar['status'] {
    if (!profile || !hasStreet(profile)) return 'no-address';
    if (lastDate) return 'ready';
    if (isFetching || !failure) return 'loading';
    return failure === 'no-calendar' ? 'no-calendar' : 'failed';
  }

  return {
    collections: upcomingCollections(
      data?.collections ?? [],
      ownDays.filter((ownDay) => profile && appliesAt(profile, ownDay)),
      today,
    ),
    status: status(),
    failure,
    fetchedAt: data?.fetchedAt,
    knownUntil: lastDate,
    officialCalendarUrl: data?.officialCalendarUrl,
    refresh: () => refreshCalendar(services),
  };
}
