import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { belgianDate } from '@/shared/domain/dates';
import type { Coverage } from '@/shared/domain/geo';
import { formatDate, useLanguage } from '@/shared/i18n';
import { Banner } from '@/shared/ui';

/** Above points that may be incomplete or old. */
export function CoverageBanner({
  gap,
  fetchedAt,
  onRetry,
}: Coverage & { onRetry: () => void }): ReactElement | null {
  const { t } = useTranslation(['map', 'common']);
  const language = useLanguage();

  if (gap === 'offline' && fetchedAt) {
    const date = formatDate(belgianDate(fetchedAt), 'dayMonthYear', language);
    return <Banner icon="wifi-off" message={t('savedOn', { date })} />;
  }
  if (gap !== 'failed') return null;
  return (
    <Banner
      icon="cloud-alert"
      tone="warning"
      message={t('incomplete')}
      action={{ label: t('common:retry'), onPress: onRetry }}
    />
  );
}
