import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getCategory } from '@/shared/domain/categories';
import type { ChallengeStatus } from '@/shared/domain/rewards';
import { useLanguage } from '@/shared/i18n';
import { Banner, Button, ProgressBar, Text } from '@/shared/ui';
import { Sheet } from '@/shared/ui/sheet';

import { openGuide, useProgressText } from '../challenge-list';
import { ChallengeMedal } from '../medal';
import { useBadgeStanding } from './use-badge-standing';

interface BadgeSheetProps {
  badge: ChallengeStatus;
  onClose: () => void;
}

export function BadgeSheet({ badge, onClose }: BadgeSheetProps): ReactElement {
  const { t } = useTranslation('rewards');
  const language = useLanguage();
  const standing = useBadgeStanding(badge);
  const progressText = useProgressText()(badge);
  const { title, tip, tier, category, progress, target, colour, unlockedAt } = badge;

  function leaveForGuide(): void {
    onClose();
    openGuide(category);
  }

  return (
    <Sheet title={title[language]} onClose={onClose}>
      <View className="items-center gap-1">
        <ChallengeMedal challenge={badge} size={140} />
        <Text variant="eyebrow" tone="muted" className="mt-3 text-center">
          {`${t(`badges.tiers.${tier}`)} · ${getCategory(category).label[language]}`}
        </Text>
        <Text variant="heading" className="text-center">
          {standing.sentence}
        </Text>
      </View>
      {!unlockedAt && (
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <ProgressBar label={progressText} value={progress} max={target} colour={colour} />
          </View>
          <Text variant="eyebrow" aria-hidden>{`${progress}/${target}`}</Text>
        </View>
      )}
      <Banner icon="lightbulb-on-outline" message={tip[language]} />
      <Button label={t('badges.openGuide')} onPress={leaveForGuide} />
    </Sheet>
  );
}
