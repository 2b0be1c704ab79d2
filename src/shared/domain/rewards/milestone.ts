import { type Challenge, CHALLENGES } from './challenge';
import { levelOf } from './level';
import type { Rewards } from './rewards';

/** A new badge, a new level, or both. */
export interface Milestone {
  badge?: Challenge;
  level: number;
  isNewLevel: boolean;
}

export function milestoneBetween(before: Rewards, after: Rewards): Milestone | undefined {
  const unlock = after.unlocks[before.unlocks.length];
  const badge = CHALLENGES.find(({ badgeId }) => badgeId === unlock?.badgeId);
  const level = levelOf(after.points);
  const isNewLevel = level > levelOf(before.points);
  return badge || isNewLevel ? { badge, level, isNewLevel } : undefined;
}
