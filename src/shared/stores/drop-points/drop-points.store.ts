import { z } from 'zod';

import type { Place } from '@/shared/domain/address';
import { type PointList, pointListSchema, trimToFit } from '@/shared/domain/geo';

import { useProfileStore } from '../profile';
import { createStoredStore } from '../storage';

const NOTHING_SAVED = { area: '', lists: [] };

const store = createStoredStore({
  name: 'drop-points',
  schema: z.object({ area: z.string(), lists: z.array(pointListSchema) }),
  initial: NOTHING_SAVED,
  refetchable: true,
});

/** The row can be large, so it is read when the map opens rather than at start-up. */
export const loadPointLists = store.load;

export function areaOf({ postcode, municipalityId }: Place): string {
  return `${postcode}-${municipalityId}`;
}

function isHome(place: Place): boolean {
  const { profile } = useProfileStore.getState();
  return profile !== null && areaOf(profile) === areaOf(place);
}

function savedLists(place: Place): PointList[] {
  const { area, lists } = store.getState();
  return area === areaOf(place) ? lists : [];
}

export function savedPointList(place: Place, feedId: string): PointList | undefined {
  return savedLists(place).find((list) => list.feedId === feedId);
}

/** Ignores a list that arrives after the household has moved or erased its data. */
export function savePointList(place: Place, list: PointList): void {
  if (!isHome(place)) return;
  const others = savedLists(place).filter(({ feedId }) => feedId !== list.feedId);
  store.setState({ area: areaOf(place), lists: trimToFit([...others, list]) });
}

/** Listens to the profile. */
export function forgetPointsAfterMove(_state: unknown, former: { profile: Place | null }): void {
  if (!former.profile || isHome(former.profile)) return;
  void store.load().then(() => store.setState(NOTHING_SAVED));
}
