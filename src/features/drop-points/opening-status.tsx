import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openingStatus, type Timetable } from '@/shared/domain/geo';
import { useNow } from '@/shared/hooks/use-now';
import { Text } from '@/shared/ui';

export function OpeningStatus({ timetable }: { timetable: Timetable }): ReactElement | null {
  const { t } = useTranslation('map');
  const status = openingStatus(timetable, useNow());
  if (!status) return null;
  return (
    <Text variant="eyebrow" tone={status.state === 'open' ? 'accent' : 'warning'}>
      {status.state === 'closed'
        ? t('hours.closedNow')
        : t(`hours.${status.state}`, { time: status.time })}
    </Text>
  );
}
