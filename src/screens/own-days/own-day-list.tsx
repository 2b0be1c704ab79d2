import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { nextDateOf, type OwnDay } from '@/shared/domain/schedule';
import { getStream } from '@/shared/domain/streams';
import { useToday } from '@/shared/hooks/use-today';
import { formatDate, useLanguage } from '@/shared/i18n';
import { Row, RowGroup, streamIcon } from '@/shared/ui';

export function OwnDayList({ ownDays }: { ownDays: OwnDay[] }): ReactElement {
  const { t } = useTranslation('ownDays');
  const language = useLanguage();
  const today = useToday();
  return (
    <RowGroup>
      {ownDays.map((ownDay) => (
        <Row
          key={ownDay.id}
          {...streamIcon(ownDay.streamId)}
          title={getStream(ownDay.streamId).label[language]}
          subtitle={t('next', {
            rhythm: t(`every${ownDay.everyWeeks}`),
            date: formatDate(nextDateOf(ownDay, today), 'weekdayDayMonth', language),
          })}
          onPress={() =>
            router.navigate({ pathname: '/settings/own-day', params: { id: ownDay.id } })
          }
        />
      ))}
    </RowGroup>
  );
}
