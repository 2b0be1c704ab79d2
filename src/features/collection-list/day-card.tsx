import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { daysBetween } from '@/shared/domain/dates';
import type { CollectionDay } from '@/shared/domain/schedule';
import { useToday } from '@/shared/hooks/use-today';
import { formatDay, useLanguage } from '@/shared/i18n';
import { Card, Text } from '@/shared/ui';

import { CollectionChips } from './collection-chips';

export function DayCard({ date, collections }: CollectionDay): ReactElement {
  const { t } = useTranslation('calendar');
  const language = useLanguage();
  const today = useToday();
  const daysAway = daysBetween(today, date);
  return (
    <Card className="gap-1 pb-3">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="label" role="heading" aria-level={2} className="shrink">
          {formatDay(date, today, language)}
        </Text>
        {daysAway > 1 && (
          <Text variant="caption" tone="muted">
            {t('inDays', { days: daysAway })}
          </Text>
        )}
      </View>
      <CollectionChips collections={collections} />
    </Card>
  );
}
