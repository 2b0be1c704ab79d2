import { createContext, type ReactElement, use } from 'react';
import { Pressable, View } from 'react-native';
import type { DateData } from 'react-native-calendars';

import type { IsoDate } from '@/shared/domain/dates';
import { type CollectionDay, collectionName } from '@/shared/domain/schedule';
import { formatDate, useLanguage } from '@/shared/i18n';
import { Icon, streamIcon, Text } from '@/shared/ui';

interface MonthState {
  today: IsoDate;
  days: CollectionDay[];
  selected?: IsoDate;
  select: (date: IsoDate) => void;
}

/** The calendar library passes its day component no props of ours. */
export const MonthContext = createContext<MonthState | null>(null);

const CELL = 'min-h-[48px] w-full items-center rounded-tile border py-1';

export function MonthDay({ date }: { date?: DateData }): ReactElement | null {
  const language = useLanguage();
  const month = use(MonthContext);
  if (!date || !month) return null;

  const day = month.days.find((candidate) => candidate.date === date.dateString);
  const isToday = date.dateString === month.today;
  const plainTone = day ? 'ink' : 'muted';
  const number = (
    <Text variant={day || isToday ? 'eyebrow' : 'caption'} tone={isToday ? 'accent' : plainTone}>
      {date.day}
    </Text>
  );
  if (!day) return <View className={`${CELL} border-transparent`}>{number}</View>;

  const names = day.collections.map((collection) => collectionName(collection, language));
  return (
    <Pressable
      role="radio"
      aria-checked={day.date === month.selected}
      aria-label={`${formatDate(day.date, 'weekdayDayMonth', language)}: ${names.join(', ')}`}
      onPress={() => month.select(day.date)}
      className={`${CELL} active:opacity-70 ${day.date === month.selected ? 'border-accent bg-raised' : 'border-transparent'}`}
    >
      {number}
      <View className="flex-row flex-wrap justify-center self-stretch">
        {day.collections.map(({ id, streamId }) => {
          const { icon, iconColour } = streamIcon(streamId);
          return <Icon key={id} name={icon} colour={iconColour} size={16} />;
        })}
      </View>
    </Pressable>
  );
}
