import { useTranslation } from 'react-i18next';

import { belgianClockTime, belgianDate } from '@/shared/domain/dates';
import { formatDate, useLanguage } from '@/shared/i18n';

export function useLastUpdated(fetchedAt: string | undefined): string | undefined {
  const { t } = useTranslation('calendar');
  const language = useLanguage();
  if (!fetchedAt) return undefined;
  const instant = new Date(fetchedAt);
  return t('lastUpdated', {
    date: formatDate(belgianDate(instant), 'dayMonth', language),
    time: belgianClockTime(instant),
  });
}
