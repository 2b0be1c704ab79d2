import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  HERO_LEVEL,
  levelOf,
  NEW_CATEGORY_BONUS,
  POINTS_PER_LEVEL,
  rankOf,
  SORT_POINTS,
} from '@/shared/domain/rewards';
import { HeroCard, ProgressBar, Text, TextButton } from '@/shared/ui';

import { levelDesign, Medal } from '../medal';

export function LevelCard({ points }: { points: number }): ReactElement {
  const { t } = useTranslation('rewards');
  const level = levelOf(points);
  const intoLevel = points % POINTS_PER_LEVEL;
  const wayToNext = t('toNextLevel', { points: POINTS_PER_LEVEL - intoLevel, level: level + 1 });

  return (
    <HeroCard>
      <View className="flex-row flex-wrap-reverse items-center gap-3">
        <View className="min-w-[7rem] flex-1">
          <Text variant="eyebrow" tone="accent">
            {t('level', { level })}
          </Text>
          <Text variant="display">{points === 0 ? t('noPoints') : t('points', { points })}</Text>
          <Text variant="heading">{t(`ranks.${rankOf(level)}`)}</Text>
        </View>
        <Medal design={levelDesign(level)} size={68} />
      </View>
      <ProgressBar label={wayToNext} value={intoLevel} max={POINTS_PER_LEVEL} />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="caption">{wayToNext}</Text>
        {level < HERO_LEVEL && (
          <Text variant="caption" tone="muted">
            {t('heroAhead', { level: HERO_LEVEL })}
          </Text>
        )}
      </View>
      {points === 0 && (
        <View className="-mb-3">
          <Text tone="muted">
            {t('howToEarn', { points: SORT_POINTS, bonus: NEW_CATEGORY_BONUS })}
          </Text>
          <TextButton
            label={t('sortSomething')}
            icon="arrow-right"
            onPress={() => router.navigate('/scan')}
          />
        </View>
      )}
    </HeroCard>
  );
}
