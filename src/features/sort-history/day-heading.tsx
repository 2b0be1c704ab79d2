import type { ReactElement } from 'react';

import type { IsoDate } from '@/shared/domain/dates';
import { formatDate, formatDay, useLanguage } from '@/shared/i18n';
import { Text } from '@/shared/ui';

export function DayHeading({ day, today }: { day: IsoDate; today: IsoDate }): ReactElement {
  const language = useLanguage();
  const isThisYear = day.startsWith(today.slice(0, 'YYYY'.length));
  return (
    <Text variant="eyebrow" tone="muted" role="heading" aria-level={2} className="pt-3">
      {isThisYear ? formatDay(day, today, language) : formatDate(day, 'dayMonthYear', language)}
    </Text>
  );
}
