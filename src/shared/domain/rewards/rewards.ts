import type { CategoryId } from '../categories';
import type { Sort } from './scan-record';

interface BadgeUnlock {
  badgeId: string;
  unlockedAt: string;
}

export type RecentSort = Pick<Sort, 'itemName' | 'itemId' | 'createdAt'>;

/** All that the rules need to know of the past, so that a sort never has to read the history. */
export interface Rewards {
  points: number;
  unlocks: BadgeUnlock[];
  /** The categories whose bonus was paid. It is paid once ever. */
  paidCategories: CategoryId[];
  recordCount: number;
  recordsByCategory: Partial<Record<CategoryId, number>>;
  /** The last minute's sorts, deleted ones too. */
  recentSorts: RecentSort[];
}

export const NO_REWARDS: Rewards = {
  points: 0,
  unlocks: [],
  paidCategories: [],
  recordCount: 0,
  recordsByCategory: {},
  recentSorts: [],
};
