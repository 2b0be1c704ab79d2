import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { dropPointTypeFor } from '@/shared/domain/geo';
import type { StreamId } from '@/shared/domain/streams';
import { useCalendar } from '@/shared/hooks/use-calendar';
import { useToday } from '@/shared/hooks/use-today';
import { formatDayInSentence, useLanguage } from '@/shared/i18n';
import { IconLine, TextButton } from '@/shared/ui';

export function WhereToBring({ streamId }: { streamId: StreamId }): ReactElement {
  const { t } = useTranslation('guide');
  const language = useLanguage();
  const today = useToday();
  const next = useCalendar().collections.find((collection) => collection.streamId === streamId);
  const type = dropPointTypeFor(streamId);

  function openMap(): void {
    const map = { pathname: '/map', params: { type, stream: streamId } } as const;
    if (router.canDismiss()) router.dismissTo(map);
    else router.navigate(map);
  }

  return (
    <>
      {next && (
        <IconLine icon="dump-truck">
          {t(next.onRequest ? 'nextOnRequest' : 'nextCollection', {
            day: formatDayInSentence(next.date, today, language),
          })}
        </IconLine>
      )}
      {type && <TextButton icon="arrow-right" label={t('findDropPoint')} onPress={openMap} />}
    </>
  );
}
