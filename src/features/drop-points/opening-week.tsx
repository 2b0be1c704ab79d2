import { daysInWeek } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { belgianDate, type IsoDate, shiftDate } from '@/shared/domain/dates';
import { slotsOn, type Timetable } from '@/shared/domain/geo';
import { useNow } from '@/shared/hooks/use-now';
import { capitalise, formatDate, useLanguage } from '@/shared/i18n';
import { Text } from '@/shared/ui';

/** The seven days from today, so that a holiday shows on its own day. */
export function OpeningWeek({ timetable }: { timetable: Timetable }): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const language = useLanguage();
  const today = belgianDate(useNow());

  function hoursOn(date: IsoDate): string {
    const slots = slotsOn(timetable, date);
    if (!slots) return t('hours.notKnown');
    return slots.map(({ from, until }) => `${from}–${until}`).join(', ') || t('hours.closed');
  }

  return (
    <View role="list" className="gap-1">
      {Array.from({ length: daysInWeek }, (_, days) => shiftDate(today, days)).map((date) => {
        const look =
          date === today ? ({ variant: 'label' } as const) : ({ tone: 'muted' } as const);
        return (
          <View
            key={date}
            accessible
            role="listitem"
            className="flex-row flex-wrap justify-between gap-x-4"
          >
            <Text {...look}>
              {date === today
                ? t('common:today')
                : capitalise(formatDate(date, 'weekday', language))}
            </Text>
            <Text {...look} className="shrink">
              {hoursOn(date)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
