import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import type { ChallengeStatus } from '@/shared/domain/rewards';
import { useLanguage } from '@/shared/i18n';
import { Text } from '@/shared/ui';

import { ChallengeMedal } from '../medal';
import { useBadgeStanding } from './use-badge-standing';

interface BadgeTileProps {
  badge: ChallengeStatus;
  onPress: () => void;
}

export function BadgeTile({ badge, onPress }: BadgeTileProps): ReactElement {
  const title = badge.title[useLanguage()];
  const standing = useBadgeStanding(badge);
  return (
    <Pressable
      role="button"
      accessibilityHint={standing.sentence}
      onPress={onPress}
      className="items-center px-1 py-3 active:opacity-70"
    >
      <ChallengeMedal challenge={badge} size={80} />
      <Text
        variant="eyebrow"
        tone={badge.unlockedAt ? 'ink' : 'muted'}
        className="mt-2 self-stretch text-center"
      >
        {title}
      </Text>
      <Text variant="caption" tone="muted" className="self-stretch text-center">
        {standing.caption}
      </Text>
    </Pressable>
  );
}
