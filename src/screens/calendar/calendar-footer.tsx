import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { awaitsNextYear } from '@/shared/domain/schedule';
import { useAssociation } from '@/shared/hooks/use-association';
import type { Calendar } from '@/shared/hooks/use-calendar';
import { useCalendarExport } from '@/shared/hooks/use-calendar-export';
import { useToday } from '@/shared/hooks/use-today';
import { formatDate, useLanguage } from '@/shared/i18n';
import { IconLine, LinkRow, Row, RowGroup } from '@/shared/ui';

import { useLastUpdated } from './use-last-updated';

export function CalendarFooter({
  calendar,
  onRefresh,
}: {
  calendar: Calendar;
  onRefresh: () => void;
}): ReactElement {
  const { t } = useTranslation('calendar');
  const language = useLanguage();
  const today = useToday();
  const { website } = useAssociation();
  const { canShare, share } = useCalendarExport();
  const lastUpdated = useLastUpdated(calendar.fetchedAt);
  const { knownUntil, status } = calendar;

  return (
    <>
      {knownUntil && (
        <IconLine icon="calendar-end-outline">
          {t(awaitsNextYear(knownUntil, today) ? 'knownUntilYearEnd' : 'knownUntil', {
            date: formatDate(knownUntil, 'dayMonthYear', language),
          })}
        </IconLine>
      )}
      <RowGroup>
        {status !== 'no-address' && (
          <Row icon="refresh" title={t('refresh')} subtitle={lastUpdated} onPress={onRefresh} />
        )}
        {canShare && <Row icon="calendar-export-outline" title={t('export')} onPress={share} />}
        <LinkRow icon="web" title={website.label} onPress={website.onPress} />
      </RowGroup>
    </>
  );
}
