import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { belgianClockTime, belgianDate, daysBetween } from '@/shared/domain/dates';
import type { CollectionDay } from '@/shared/domain/schedule';
import { getStream } from '@/shared/domain/streams';
import { useReminders } from '@/shared/hooks/use-reminders';
import { useToday } from '@/shared/hooks/use-today';
import { capitalise, formatDate, formatDay, formatDayInSentence, useLanguage } from '@/shared/i18n';
import { HeroCard, IconLine, IconTile, Text } from '@/shared/ui';

import { CollectionChips } from './collection-chips';

export function NextCollectionCard({ date, collections }: CollectionDay): ReactElement {
  const { t } = useTranslation(['calendar', 'reminders']);
  const language = useLanguage();
  const today = useToday();
  const reminder = useReminders().plan.reminders.find(({ collection }) => collection.date === date);
  const { colour } = getStream(collections[0]?.streamId ?? 'other');
  const daysAway = daysBetween(today, date);

  return (
    <HeroCard colour={colour}>
      <View className="flex-row gap-3">
        <View className="flex-1">
          <Text variant="eyebrow" role="heading" aria-level={2} style={{ color: colour }}>
            {t('next')}
          </Text>
          <Text variant="display">
            {daysAway > 1
              ? capitalise(t('inDays', { days: daysAway }))
              : formatDay(date, today, language)}
          </Text>
          <Text tone="muted">{capitalise(formatDate(date, 'weekdayDayMonth', language))}</Text>
        </View>
        <IconTile name="dump-truck" size={52} colour={colour} />
      </View>
      <CollectionChips collections={collections} />
      {reminder && (
        <IconLine icon="bell-ring-outline">
          {t('reminders:next', {
            day: formatDayInSentence(belgianDate(reminder.at), today, language),
            time: belgianClockTime(reminder.at),
          })}
        </IconLine>
      )}
    </HeroCard>
  );
}
