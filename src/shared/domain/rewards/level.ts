export const POINTS_PER_LEVEL = 200;

const RANKS_BELOW_HERO = [
  'newcomer',
  'apprentice',
  'scout',
  'regular',
  'connoisseur',
  'expert',
  'ace',
  'master',
  'champion',
] as const;

export const HERO_LEVEL = RANKS_BELOW_HERO.length + 1;

type Rank = (typeof RANKS_BELOW_HERO)[number] | 'hero';

export function levelOf(points: number): number {
  return Math.floor(points / POINTS_PER_LEVEL) + 1;
}

export function rankOf(level: number): Rank {
  return RANKS_BELOW_HERO[level - 1] ?? 'hero';
}
