import type { ReactElement } from 'react';

import type { ChallengeStatus } from '@/shared/domain/rewards';

import { Medal } from './medal';

interface ChallengeMedalProps {
  challenge: ChallengeStatus;
  size: number;
}

export function ChallengeMedal({ challenge, size }: ChallengeMedalProps): ReactElement {
  const { unlockedAt, progress, target } = challenge;
  return <Medal design={challenge} size={size} locked={!unlockedAt} share={progress / target} />;
}
