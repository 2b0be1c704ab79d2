import { hashKey, noop, QueryObserver } from '@tanstack/react-query';

import { hasStreet } from '@/shared/domain/address';
import { isRefreshDue } from '@/shared/domain/schedule';
import type { Services } from '@/shared/services';
import {
  cachedSchedule,
  saveCalendarCache,
  scheduleKey,
  scheduleQuery,
  SCHEDULES_KEY,
} from '@/shared/stores/calendar-cache';
import { useProfileStore } from '@/shared/stores/profile';
import { queryClient } from '@/shared/stores/query-client';

import { renewReminders } from './renew-reminders';

/** Never rejects: a failure is kept beside the cached dates, for the screens to show. */
export async function refreshCalendar(services: Services): Promise<void> {
  const { profile } = useProfileStore.getState();
  if (!profile || !hasStreet(profile)) return;
  // A fetch is cancelled when its last observer leaves, which must not be a screen.
  const observer = new QueryObserver(queryClient, scheduleQuery(services.scheduleSource, profile));
  const unsubscribe = observer.subscribe(noop);
  await observer.refetch({ cancelRefetch: false });
  unsubscribe();

  if (cachedSchedule(profile)?.data) void saveCalendarCache();
  await renewReminders(services.reminderScheduler);
}

/** Removing a query also cancels it, so a late reply for a former address goes nowhere. */
function dropFormerCalendars(): void {
  const current = hashKey(scheduleKey(useProfileStore.getState().profile));
  const cache = queryClient.getQueryCache();
  const former = cache.findAll({
    queryKey: SCHEDULES_KEY,
    predicate: ({ queryHash }) => queryHash !== current,
  });
  for (const query of former) cache.remove(query);
  if (former.length > 0) void saveCalendarCache();
}

/** Renews the reminders at once from what is known, and again after a refresh if one is due. */
export async function catchUp(services: Services): Promise<void> {
  const { profile } = useProfileStore.getState();
  const cached = profile ? cachedSchedule(profile) : undefined;
  dropFormerCalendars();
  await Promise.all([
    renewReminders(services.reminderScheduler),
    isRefreshDue(cached?.data, new Date(), cached?.errorUpdatedAt) && refreshCalendar(services),
  ]);
}
