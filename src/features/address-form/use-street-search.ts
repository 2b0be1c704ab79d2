import { useQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';

import type { Place, Street } from '@/shared/domain/address';
import { useOnline } from '@/shared/hooks/use-online';
import { failureOf, useServices } from '@/shared/services';
import { MIN_STREET_QUERY_LENGTH } from '@/shared/services/schedule-source';

const TYPING_PAUSE_MS = 300;
const KEEP_RESULTS_MS = 5 * 60 * 1000;

type StreetSearch =
  | { status: 'waiting' | 'searching' | 'offline' | 'not-found' | 'no-calendar' }
  | { status: 'failed'; retry: () => void }
  | { status: 'found'; streets: Street[] };

export function useStreetSearch(place: Place, typed: string): StreetSearch {
  const { scheduleSource } = useServices();
  const online = useOnline();
  const [query] = useDebounce(typed, TYPING_PAUSE_MS);
  const {
    data: streets,
    error,
    refetch,
  } = useQuery({
    queryKey: ['streets', place, query],
    queryFn: ({ signal }) => scheduleSource.searchStreets(place, query, signal),
    enabled: online && query.length >= MIN_STREET_QUERY_LENGTH,
    staleTime: KEEP_RESULTS_MS,
    gcTime: KEEP_RESULTS_MS,
    retry: false,
  });

  if (!online) return { status: 'offline' };
  if (typed.length < MIN_STREET_QUERY_LENGTH) return { status: 'waiting' };
  if (streets && streets.length > 0) return { status: 'found', streets };
  if (typed !== query || (!streets && !error)) return { status: 'searching' };
  if (!error) return { status: 'not-found' };
  return failureOf(error) === 'no-calendar'
    ? { status: 'no-calendar' }
    : { status: 'failed', retry: () => void refetch() };
}
