import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { collectionName } from '@/shared/domain/schedule';
import { toICalendar } from '@/shared/domain/schedule/to-icalendar';
import { useLanguage } from '@/shared/i18n';
import { useServices } from '@/shared/services';
import { showToast } from '@/shared/ui';
import { collectionNotes } from '@/shared/upkeep';

import { useCalendar } from './use-calendar';

interface CalendarExport {
  canShare: boolean;
  busy: boolean;
  /** Offers the known dates as an .ics file, and says so when that fails. */
  share: () => void;
}

export function useCalendarExport(): CalendarExport {
  const { t } = useTranslation('reminders');
  const language = useLanguage();
  const { fileSharing } = useServices();
  const { collections } = useCalendar();

  const { mutate, isPending } = useMutation({
    mutationFn: () =>
      fileSharing.share({
        name: 'sortenda.ics',
        mimeType: 'text/calendar',
        uti: 'com.apple.ical.ics',
        text: toICalendar(collections, (collection) => ({
          summary: t('export.event', { stream: collectionName(collection, language) }),
          description: collectionNotes(collection, language).join(' '),
        })),
      }),
    onError: () => showToast({ message: t('export.failed'), failed: true }),
  });

  return { canShare: collections.length > 0, busy: isPending, share: () => mutate() };
}
