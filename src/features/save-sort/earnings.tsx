import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { activeChallenges, NEW_CATEGORY_BONUS, SORT_POINTS } from '@/shared/domain/rewards';
import type { SavedSort } from '@/shared/stores/rewards';
import { colours } from '@/shared/theme';
import { Card, IconTile, Text, useAnnouncement } from '@/shared/ui';

import { ChallengeProgress, useProgressText } from '../challenge-list';

export function Earnings({ saved }: { saved: SavedSort }): ReactElement {
  const { t } = useTranslation('rewards');
  const describeProgress = useProgressText();
  const { record, reason, rewards, milestone } = saved;
  const earned = record.pointsAwarded > 0;
  const tone = earned ? 'accent' : 'muted';
  const headline = earned ? t('save.earned', { points: record.pointsAwarded }) : t('noPoints');
  const why = t(`save.${reason}`, { points: SORT_POINTS, bonus: NEW_CATEGORY_BONUS });
  const challenge = milestone?.badge
    ? { ...milestone.badge, progress: milestone.badge.target, unlockedAt: record.createdAt }
    : activeChallenges(rewards).find(({ category }) => category === record.category);

  useAnnouncement(`${headline}. ${why} ${challenge ? describeProgress(challenge) : ''}`);

  return (
    <Card role="status" className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile name={earned ? 'check-bold' : 'timer-sand'} size={48} colour={colours[tone]} />
        <View className="flex-1">
          <Text variant="title" tone={tone}>
            {headline}
          </Text>
          <Text variant="caption" tone="muted">
            {why}
          </Text>
        </View>
      </View>
      {challenge && (
        <View className="border-t border-line pt-3">
          <ChallengeProgress challenge={challenge} />
        </View>
      )}
    </Card>
  );
}
