import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type Milestone, rankOf } from '@/shared/domain/rewards';
import { useLanguage } from '@/shared/i18n';
import { Button, Dialog, Text } from '@/shared/ui';

import { levelDesign } from '../medal';
import { MedalBurst } from './medal-burst';

interface CelebrationProps {
  milestone: Milestone;
  onClose: () => void;
}

export function Celebration({ milestone, onClose }: CelebrationProps): ReactElement {
  const { t } = useTranslation(['rewards', 'common']);
  const language = useLanguage();
  const { badge, level, isNewLevel } = milestone;
  const occasion = t(badge ? 'celebration.badge' : 'celebration.level');
  const rank = t(`ranks.${rankOf(level)}`);

  useEffect(() => {
    void notificationAsync(NotificationFeedbackType.Success);
  }, []);

  return (
    <Dialog title={occasion} onClose={onClose}>
      <MedalBurst design={badge ?? levelDesign(level)} />
      <View className="gap-1">
        <Text variant="eyebrow" tone="accent" className="text-center">
          {occasion}
        </Text>
        <Text variant="display" role="heading" className="text-center">
          {badge ? badge.title[language] : t('level', { level })}
        </Text>
        {isNewLevel && (
          <Text tone="muted" className="text-center">
            {badge ? t('celebration.alsoLevel', { level, rank }) : rank}
          </Text>
        )}
      </View>
      <Button label={t('common:continue')} onPress={onClose} />
    </Dialog>
  );
}
