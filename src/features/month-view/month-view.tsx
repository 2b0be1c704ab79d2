import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { firstOfMonth, type IsoDate } from '@/shared/domain/dates';
import type { CollectionDay } from '@/shared/domain/schedule';
import { useToday } from '@/shared/hooks/use-today';

import { DayCard } from '../collection-list';
import { MonthContext, MonthDay } from './month-day';
import { MonthHeader } from './month-header';

const SWIPE_DISTANCE = 24;
const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 2 };

const NoHeader = (): null => null;

export function MonthView({ days }: { days: CollectionDay[] }): ReactElement {
  const today = useToday();
  const [turnedTo, setTurnedTo] = useState<IsoDate>();
  const [picked, setPicked] = useState<IsoDate>();
  const thisMonth = firstOfMonth(today);
  // A blank month beyond the last known date would read as "no collections".
  const isKnown = (first: IsoDate): boolean =>
    first >= thisMonth && first <= (days.at(-1)?.date ?? today);
  const month = turnedTo && isKnown(turnedTo) ? turnedTo : thisMonth;
  const daysOfMonth = days.filter(({ date }) => firstOfMonth(date) === month);
  const selected = daysOfMonth.find(({ date }) => date === picked) ?? daysOfMonth[0];

  const canTurn = (months: number): boolean => isKnown(firstOfMonth(month, months));

  function turn(months: number): void {
    if (canTurn(months)) setTurnedTo(firstOfMonth(month, months));
  }

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .failOffsetY([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .onEnd(({ translationX }) => turn(translationX < 0 ? 1 : -1));

  return (
    <View className="gap-3">
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View className="gap-1 rounded-card border border-line bg-card px-1 pb-1 pt-3">
          <MonthHeader month={month} canTurn={canTurn} onTurn={turn} />
          <MonthContext
            value={{ today, days: daysOfMonth, selected: selected?.date, select: setPicked }}
          >
            <Calendar
              key={month}
              current={month}
              firstDay={1}
              hideExtraDays
              customHeader={NoHeader}
              dayComponent={MonthDay}
              theme={THEME}
              style={{ paddingLeft: 0, paddingRight: 0 }}
            />
          </MonthContext>
        </View>
      </GestureDetector>
      {selected && <DayCard {...selected} />}
    </View>
  );
}
