import { HERO_LEVEL } from '@/shared/domain/rewards';
import { colours } from '@/shared/theme';

import type { MedalDesign } from './medal';

/** A plant that grows with the level, up to the hero's crown. */
export function levelDesign(level: number): MedalDesign {
  const colour = colours.accent;
  if (level >= HERO_LEVEL) return { tier: 'gold', icon: 'crown', colour };
  if (level >= HERO_LEVEL / 2) return { tier: 'silver', icon: 'tree', colour };
  return { tier: 'bronze', icon: 'leaf', colour };
}
