import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLinks } from '@/shared/hooks/use-links';
import { Banner } from '@/shared/ui';

export function DerivedDatesHint({
  officialCalendarUrl,
}: {
  officialCalendarUrl: string;
}): ReactElement {
  const { t } = useTranslation('calendar');
  const { openUrl } = useLinks();
  return (
    <Banner
      icon="information-outline"
      message={t('derived.message')}
      action={{ label: t('derived.open'), onPress: () => openUrl(officialCalendarUrl) }}
    />
  );
}
