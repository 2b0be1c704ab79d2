import { useIsFocused } from '@react-navigation/native';
import { queryOptions, useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query';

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

function combine(queries: FeedQuery[]): { queries: FeedQuery[]; points: DropPoint[] } {
  return { queries, points: mergePoints(queries.flatMap(({ data = [] }) => data)) };
}

export function useDropPoints(place: Place, type: DropPointType | undefined): DropPoints {
  const { dropPointSource } = useServices();
  const online = useOnline();
  const focused = useIsFocused();
  const now = useNow();

  const { isSuccess: restored } = useQuery({
    queryKey: ['saved-drop-points'],
    queryFn: () => loadPointLists().then(() => true),
  });
  const feeds = restored ? dropPointSource.feedsFor(place) : [];
  const options = feeds.map((feed) => {
    const saved = (): PointList | undefined => savedPointList(place, feed.id);
    return queryOptions({
      queryKey: ['drop-points', areaOf(place), feed.id],
      queryFn: ({ signal }) => refreshFeed(feed, place, signal),
      initialData: () => saved()?.points,
      initialDataUpdatedAt: () => saved()?.fetchedAt,
      // The store is the cache, so no second copy outlives a move or an erase.
      gcTime: 0,
      enabled: ({ state }) =>
        online && focused && isListDue(state.dataUpdatedAt, state.errorUpdatedAt, now.getTime()),
    });
  });
  const { queries, points } = useQueries({ queries: options, combine });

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
