import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BadgeGrid } from '@/features/badge-grid';
import { ChallengeList } from '@/features/challenge-list';
import { LevelCard } from '@/features/level-card';
import { activeChallenges, badgeCollection } from '@/shared/domain/rewards';
import { useRewardsStore } from '@/shared/stores/rewards';
import { IconButton, Screen, ScreenHeader, Section } from '@/shared/ui';

export function BadgesScreen(): ReactElement {
  const { t } = useTranslation('rewards');
  const rewards = useRewardsStore();
  const badges = badgeCollection(rewards);
  const earned = badges.filter(({ unlockedAt }) => unlockedAt).length;

  return (
    <Screen>
      <ScreenHeader
        title={t('title')}
        subtitle={t('collected', { earned, total: badges.length })}
        trailing={
          <IconButton
            icon="history"
            label={t('history.title')}
            onPress={() => router.navigate('/history')}
          />
        }
      />
      <LevelCard points={rewards.points} />
      <Section title={t('challenges.title')}>
        <ChallengeList challenges={activeChallenges(rewards)} />
      </Section>
      <Section title={t('badges.title')}>
        <BadgeGrid badges={badges} />
      </Section>
    </Screen>
  );
}
