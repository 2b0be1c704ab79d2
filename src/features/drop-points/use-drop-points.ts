import { useIsFocused } from '@react-navigation/native';
import {
  QueryClient,
  queryOptions,
  useQueries,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Place } from '@/shared/domain/address';
import {
  type Coverage,
  coverageOf,
  type DropPoint,
  type DropPointType,
  isListDue,
  mergePoints,
  type PointList,
} from '@/shared/domain/geo';
import { useNow } from '@/shared/hooks/use-now';
import { useOnline } from '@/shared/hooks/use-online';
import { useServices } from '@/shared/services';
import { areaOf, loadPointLists, savedPointList } from '@/shared/stores/drop-points';

import { refreshFeed } from './refresh-feed';

type FeedQuery = UseQueryResult<DropPoint[]>;

interface DropPoints {
  /** Of every type. */
  points: DropPoint[];
  /** For the type asked about. */
  coverage: Coverage;
  retry: () => void;
}

// A client of its own keeps these queries out of the calendar's row. A query that loses its screen,
// after a move or an erase, is cancelled and forgotten.
const client = new QueryClient({
  defaultOptions: { queries: { gcTime: 0, retry: false, networkMode: 'always' } },
});

function combine(queries: FeedQuery[]): { queries: FeedQuery[]; points: DropPoint[] } {
  return { queries, points: mergePoints(queries.flatMap(({ data = [] }) => data)) };
}

export function useDropPoints(place: Place, type: DropPointType | undefined): DropPoints {
  const { dropPointSource } = useServices();
  const online = useOnline();
  const focused = useIsFocused();
  const now = useNow();

  const { isSuccess: restored } = useQuery(
    { queryKey: ['restore'], queryFn: () => loadPointLists().then(() => true) },
    client,
  );
  const feeds = restored ? dropPointSource.feedsFor(place) : [];
  const options = feeds.map((feed) => {
    const saved = (): PointList | undefined => savedPointList(place, feed.id);
    return queryOptions({
      queryKey: [areaOf(place), feed.id],
      queryFn: ({ signal }) => refreshFeed(feed, place, signal),
      initialData: () => saved()?.points,
      initialDataUpdatedAt: () => saved()?.fetchedAt,
      enabled: ({ state }) =>
        online && focused && isListDue(state.dataUpdatedAt, state.errorUpdatedAt, now.getTime()),
    });
  });
  const { queries, points } = useQueries({ queries: options, combine }, client);

  const progress = feeds.map((feed, index) => ({
    ...feed,
    loading: queries[index]?.isFetching ?? true,
    failed: queries[index]?.isError ?? false,
    fetchedAt: queries[index]?.dataUpdatedAt ?? 0,
  }));
  return {
    points,
    coverage: restored ? coverageOf(progress, type, online) : { gap: 'loading' },
    retry: () => queries.filter(({ isError }) => isError).forEach(({ refetch }) => void refetch()),
  };
}
