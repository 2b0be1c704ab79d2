import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CollectionList, NextCollectionCard } from '@/features/collection-list';
import { MonthView } from '@/features/month-view';
import { leadingDate, toCollectionDays } from '@/shared/domain/schedule';
import type { Calendar } from '@/shared/hooks/use-calendar';
import { useClock } from '@/shared/hooks/use-clock';
import { SegmentedControl } from '@/shared/ui';

import { DerivedDatesHint } from './derived-dates-hint';
import { RemindersOffHint } from './reminders-off-hint';

const VIEWS = ['list', 'month'] as const;

export function CalendarDates({ calendar }: { calendar: Calendar }): ReactElement | null {
  const { t } = useTranslation('calendar');
  const [view, setView] = useState<(typeof VIEWS)[number]>('list');
  const { collections, officialCalendarUrl } = calendar;
  const days = toCollectionDays(collections);
  const nextDate = useClock((now) => leadingDate(days, now));
  const next = days.find(({ date }) => date === nextDate);
  if (!next) return null;

  return (
    <>
      <NextCollectionCard {...next} />
      <RemindersOffHint />
      {officialCalendarUrl && <DerivedDatesHint officialCalendarUrl={officialCalendarUrl} />}
      <SegmentedControl
        label={t('view.label')}
        options={VIEWS.map((value) => ({ value, label: t(`view.${value}`) }))}
        value={view}
        onChange={setView}
      />
      {view === 'list' ? (
        <CollectionList days={days.filter((day) => day !== next)} />
      ) : (
        <MonthView days={days} />
      )}
    </>
  );
}
