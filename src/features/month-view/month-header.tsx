import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type IsoDate, shiftDate } from '@/shared/domain/dates';
import { capitalise, formatDate, useLanguage } from '@/shared/i18n';
import { IconButton, Text, useAnnouncement } from '@/shared/ui';

const A_MONDAY = '2024-01-01';
const WEEK = Array.from({ length: 7 }, (_, index) => shiftDate(A_MONDAY, index));

interface MonthHeaderProps {
  month: IsoDate;
  canTurn: (months: number) => boolean;
  onTurn: (months: number) => void;
}

export function MonthHeader({ month, canTurn, onTurn }: MonthHeaderProps): ReactElement {
  const { t } = useTranslation('calendar');
  const language = useLanguage();
  const title = capitalise(formatDate(month, 'monthYear', language));
  useAnnouncement(title);
  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-2 px-2">
        <IconButton
          icon="chevron-left"
          label={t('previousMonth')}
          disabled={!canTurn(-1)}
          onPress={() => onTurn(-1)}
        />
        <Text variant="heading" role="heading" aria-level={2} className="flex-1 text-center">
          {title}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('nextMonth')}
          disabled={!canTurn(1)}
          onPress={() => onTurn(1)}
        />
      </View>
      <View aria-hidden className="flex-row">
        {WEEK.map((date) => (
          <Text key={date} variant="caption" tone="muted" className="flex-1 text-center">
            {formatDate(date, 'weekday', language).slice(0, 2)}
          </Text>
        ))}
      </View>
    </View>
  );
}
