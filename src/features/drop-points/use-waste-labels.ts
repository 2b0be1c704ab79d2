import { useTranslation } from 'react-i18next';

import { acceptedWaste, type DropPoint } from '@/shared/domain/geo';
import { getStream, type StreamId } from '@/shared/domain/streams';
import { useLanguage } from '@/shared/i18n';

export function useWasteLabels(point: DropPoint): { streamId: StreamId; label: string }[] {
  const { t } = useTranslation('map');
  const language = useLanguage();
  return (
    acceptedWaste(point)
      // That a park takes what goes to the park needs no saying.
      .filter(({ streamId, part }) => part ?? streamId !== 'park')
      .map(({ streamId, part }) => ({
        streamId,
        label: part ? t(`parts.${part}`) : getStream(streamId).label[language],
      }))
  );
}
