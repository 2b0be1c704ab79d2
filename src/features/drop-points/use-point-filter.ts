import { router, useLocalSearchParams } from 'expo-router';

import { type DropPointType, type PointFilter, readPointFilter } from '@/shared/domain/geo';

/** The filter lives in the route, so a link changes it even when the tab is already mounted. */
export function usePointFilter(): [PointFilter, (type: DropPointType | undefined) => void] {
  const { type, stream } = useLocalSearchParams();
  return [
    readPointFilter({ type, stream }),
    (chosen) => router.setParams({ type: chosen, stream: undefined }),
  ];
}
