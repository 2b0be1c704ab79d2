import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { ChallengeStatus } from '@/shared/domain/rewards';
import { useTextScale } from '@/shared/ui';

import { BadgeSheet } from './badge-sheet';
import { BadgeTile } from './badge-tile';

// Wide enough for the longest word, so larger text gives fewer columns.
const TILE_WIDTH = 100;

export function BadgeGrid({ badges }: { badges: ChallengeStatus[] }): ReactElement {
  const textScale = useTextScale();
  const [opened, setOpened] = useState<ChallengeStatus>();
  return (
    <View className="flex-row flex-wrap">
      {badges.map((badge) => (
        <View key={badge.id} className="grow" style={{ width: TILE_WIDTH * textScale }}>
          <BadgeTile badge={badge} onPress={() => setOpened(badge)} />
        </View>
      ))}
      {opened && <BadgeSheet badge={opened} onClose={() => setOpened(undefined)} />}
    </View>
  );
}
