import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getCategory } from '@/shared/domain/categories';
import type { ChallengeStatus } from '@/shared/domain/rewards';
import { useLanguage } from '@/shared/i18n';
import { ProgressBar, Text } from '@/shared/ui';

import { ChallengeMedal } from '../medal';

export function useProgressText(): (challenge: ChallengeStatus) => string {
  const { t } = useTranslation('rewards');
  const language = useLanguage();
  return ({ category, progress, target }) =>
    t('challenges.progress', { category: getCategory(category).label[language], progress, target });
}

export function ChallengeProgress({ challenge }: { challenge: ChallengeStatus }): ReactElement {
  const language = useLanguage();
  const describeProgress = useProgressText();
  const { title, progress, target, colour } = challenge;
  return (
    <View className="flex-row items-center gap-3">
      <ChallengeMedal challenge={challenge} size={48} />
      <View className="flex-1">
        <Text variant="label">{title[language]}</Text>
        <Text variant="caption" tone="muted" className="mb-2">
          {describeProgress(challenge)}
        </Text>
        <ProgressBar label={title[language]} value={progress} max={target} colour={colour} />
      </View>
    </View>
  );
}
