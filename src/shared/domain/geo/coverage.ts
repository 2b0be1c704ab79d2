import type { DropPointType } from './drop-point';

/** How the reading of one feed stands. */
export interface FeedProgress {
  types: readonly DropPointType[];
  unconfirmed?: boolean;
  loading: boolean;
  failed: boolean;
  /** In milliseconds; 0 for a feed that never answered. */
  fetchedAt: number;
}

export interface Coverage {
  /** Why the points at hand may not be all there are. `unlisted`: nobody publishes more. */
  gap: 'loading' | 'offline' | 'failed' | 'unlisted';
  /** That of the oldest list. */
  fetchedAt?: Date;
}

function gapIn(feeds: FeedProgress[], online: boolean): Coverage['gap'] {
  if (!online) return 'offline';
  if (feeds.some(({ loading }) => loading)) return 'loading';
  return feeds.some(({ failed, unconfirmed }) => failed && !unconfirmed) ? 'failed' : 'unlisted';
}

export function coverageOf(
  feeds: readonly FeedProgress[],
  type: DropPointType | undefined,
  online: boolean,
): Coverage {
  const relevant = feeds.filter(({ types }) => !type || types.includes(type));
  const times = relevant.map(({ fetchedAt }) => fetchedAt).filter((time) => time > 0);
  return {
    gap: gapIn(relevant, online),
    fetchedAt: times.length > 0 ? new Date(Math.min(...times)) : undefined,
  };
}
