import { type ReactElement, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { ChallengeStatus } from '@/shared/domain/rewards';

import { BadgeSheet } from './badge-sheet';
import { BadgeTile } from './badge-tile';

// Wide enough for the longest word. Larger text gives fewer columns: a phone tells its text size
// through `fontScale`, a browser through `rem`.
const TILE_WIDTH = 100;

export function BadgeGrid({ badges }: { badges: ChallengeStatus[] }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const [opened, setOpened] = useState<ChallengeStatus>();
  return (
    <View className="flex-row flex-wrap">
      {badges.map((badge) => (
        <View
          key={badge.id}
          className="min-w-[6.25rem] grow"
          style={{ width: TILE_WIDTH * fontScale }}
        >
          <BadgeTile badge={badge} onPress={() => setOpened(badge)} />
        </View>
      ))}
      {opened && <BadgeSheet badge={opened} onClose={() => setOpened(undefined)} />}
    </View>
  );
}
