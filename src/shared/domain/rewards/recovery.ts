import { CHALLENGES } from './challenge';
import type { Rewards } from './rewards';
import { newestFirst, type ScanRecord } from './scan-record';

/** Brings the counts in line with the records that could be read. Points and badges stay. */
export function recount(rewards: Rewards, records: readonly ScanRecord[]): Rewards {
  const recordsByCategory: Rewards['recordsByCategory'] = {};
  for (const { category } of records) {
    if (category) recordsByCategory[category] = (recordsByCategory[category] ?? 0) + 1;
  }
  return { ...rewards, recordsByCategory, recordCount: records.length };
}

/** Adds all that the history proves to what is left of damaged rewards. */
export function rebuildRewards(remains: Rewards, records: readonly ScanRecord[]): Rewards {
  const oldestFirst = newestFirst(records).reverse();
  const lostUnlocks = CHALLENGES.flatMap(({ badgeId, category, target }) => {
    if (remains.unlocks.some((unlock) => unlock.badgeId === badgeId)) return [];
    const decisive = oldestFirst.filter((record) => record.category === category)[target - 1];
    return decisive ? [{ badgeId, unlockedAt: decisive.createdAt }] : [];
  });
  const paid = oldestFirst.filter(({ pointsAwarded }) => pointsAwarded > 0);
  const earned = paid.reduce((sum, { pointsAwarded }) => sum + pointsAwarded, 0);
  return {
    ...recount(remains, records),
    points: Math.max(remains.points, earned),
    unlocks: [...remains.unlocks, ...lostUnlocks],
    paidCategories: [
      ...new Set([...remains.paidCategories, ...paid.flatMap(({ category }) => category ?? [])]),
    ],
  };
}
