import { foldText } from '../text';
import { unlockReachedBadges } from './challenge';
import type { RecentSort, Rewards } from './rewards';
import { MAX_ITEM_NAME_LENGTH, type ScanRecord, type Sort } from './scan-record';

export const SORT_POINTS = 10;
export const NEW_CATEGORY_BONUS = 20;

const DUPLICATE_WINDOW_MS = 60_000;
const POINTS = { sort: SORT_POINTS, newCategory: SORT_POINTS + NEW_CATEGORY_BONUS, duplicate: 0 };

export interface Award {
  rewards: Rewards;
  record: ScanRecord;
  reason: keyof typeof POINTS;
}

export interface Deletion {
  record: ScanRecord;
  /** Less than the record's points where the total stopped at 0. */
  pointsTaken: number;
}

function isSameItem(a: RecentSort, b: RecentSort): boolean {
  // Folding leaves nothing of a name in another alphabet.
  const nameOf = ({ itemName }: RecentSort): string => foldText(itemName) || itemName.toLowerCase();
  return (a.itemId !== undefined && a.itemId === b.itemId) || nameOf(a) === nameOf(b);
}

function count(rewards: Rewards, { category }: Sort, change: 1 | -1): Rewards {
  const recordsByCategory = { ...rewards.recordsByCategory };
  if (category) {
    recordsByCategory[category] = Math.max(0, (recordsByCategory[category] ?? 0) + change);
  }
  return { ...rewards, recordsByCategory, recordCount: Math.max(0, rewards.recordCount + change) };
}

function credit(rewards: Rewards, sort: Sort, points: number, now: string): Rewards {
  return unlockReachedBadges({ ...count(rewards, sort, 1), points: rewards.points + points }, now);
}

export function awardSort(rewards: Rewards, sort: Sort): Award {
  const { itemId, category, createdAt } = sort;
  const itemName = [...sort.itemName.trim()].slice(0, MAX_ITEM_NAME_LENGTH).join('');
  const latest = { itemName, itemId, createdAt };
  const recentSorts = rewards.recentSorts.filter(
    (recent) =>
      Math.abs(Date.parse(createdAt) - Date.parse(recent.createdAt)) < DUPLICATE_WINDOW_MS,
  );

  const paidCategories = [...rewards.paidCategories];
  let reason: Award['reason'] = 'sort';
  if (recentSorts.some((recent) => isSameItem(recent, latest))) {
    reason = 'duplicate';
  } else if (category && !paidCategories.includes(category)) {
    reason = 'newCategory';
    paidCategories.push(category);
  }

  return {
    reason,
    record: { ...sort, itemName, pointsAwarded: POINTS[reason] },
    rewards: {
      ...credit(rewards, sort, POINTS[reason], createdAt),
      paidCategories,
      recentSorts: [...recentSorts, latest],
    },
  };
}

export function withdrawRecord(
  rewards: Rewards,
  record: ScanRecord,
): { rewards: Rewards; deletion: Deletion } {
  const pointsTaken = Math.min(rewards.points, record.pointsAwarded);
  return {
    rewards: { ...count(rewards, record, -1), points: rewards.points - pointsTaken },
    deletion: { record, pointsTaken },
  };
}

/** Can unlock a badge, when its category was sorted again since the deletion. */
export function reinstateRecord(rewards: Rewards, deletion: Deletion, now: string): Rewards {
  return credit(rewards, deletion.record, deletion.pointsTaken, now);
}
