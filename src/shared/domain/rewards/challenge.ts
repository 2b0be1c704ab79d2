import themes from '@/shared/data/challenges.json';

import { CATEGORY_IDS, type CategoryId } from '../categories';
import type { Localized } from '../text';
import type { Rewards } from './rewards';

const TIERS = ['bronze', 'silver', 'gold'] as const;

export type Tier = (typeof TIERS)[number];

export interface Challenge {
  id: string;
  category: CategoryId;
  /** Also the name of its badge. */
  title: Localized;
  tip: Localized;
  target: number;
  badgeId: string;
  tier: Tier;
  icon: string;
  colour: string;
}

export interface ChallengeStatus extends Challenge {
  progress: number;
  unlockedAt?: string;
}

export const CHALLENGES: readonly Challenge[] = CATEGORY_IDS.flatMap((category) => {
  const { tip, tiers } = themes[category];
  return TIERS.flatMap((tier, index) => {
    const badge = tiers[index];
    const id = `${category}-${tier}`;
    return badge ? [{ ...badge, id, badgeId: id, category, tier, tip }] : [];
  });
});

function challengeStatuses({ unlocks, recordsByCategory }: Rewards): ChallengeStatus[] {
  const unlockDates = new Map(unlocks.map(({ badgeId, unlockedAt }) => [badgeId, unlockedAt]));
  return CHALLENGES.map((challenge) => ({
    ...challenge,
    progress: recordsByCategory[challenge.category] ?? 0,
    unlockedAt: unlockDates.get(challenge.badgeId),
  }));
}

/** Every badge: the earned ones first, the latest leading. */
export function badgeCollection(rewards: Rewards): ChallengeStatus[] {
  const unlockTime = ({ unlockedAt }: ChallengeStatus): number =>
    unlockedAt ? Date.parse(unlockedAt) : 0;
  return challengeStatuses(rewards).sort((a, b) => unlockTime(b) - unlockTime(a));
}

/** Each category's lowest locked tier, nearest to done first. */
export function activeChallenges(rewards: Rewards): ChallengeStatus[] {
  return challengeStatuses(rewards)
    .filter(({ unlockedAt }) => !unlockedAt)
    .filter(({ category }, index, locked) => locked[index - 1]?.category !== category)
    .sort((a, b) => b.progress / b.target - a.progress / a.target);
}

export function unlockReachedBadges(rewards: Rewards, unlockedAt: string): Rewards {
  const reached = challengeStatuses(rewards)
    .filter((status) => !status.unlockedAt && status.progress >= status.target)
    .map(({ badgeId }) => ({ badgeId, unlockedAt }));
  return { ...rewards, unlocks: [...rewards.unlocks, ...reached] };
}
