import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { belgianClockTime, belgianDate } from '@/shared/domain/dates';
import { isReminded } from '@/shared/domain/reminders';
import { getStream, STREAM_IDS, type StreamId } from '@/shared/domain/streams';
import { useCalendar } from '@/shared/hooks/use-calendar';
import { useReminders } from '@/shared/hooks/use-reminders';
import { useToday } from '@/shared/hooks/use-today';
import { formatDayInSentence, useLanguage } from '@/shared/i18n';
import { changeReminderSetting, useReminderSettingsStore } from '@/shared/stores/reminders';
import { RowGroup, Section, streamIcon, SwitchRow } from '@/shared/ui';

export function StreamSwitches(): ReactElement | null {
  const { t } = useTranslation('reminders');
  const language = useLanguage();
  const today = useToday();
  const { collections } = useCalendar();
  const { plan } = useReminders();
  const settings = useReminderSettingsStore((state) => state.settings);

  const withDates = new Set(collections.map(({ streamId }) => streamId));
  const streamIds = STREAM_IDS.filter((id) => withDates.has(id) || !isReminded(id, settings));
  if (streamIds.length === 0) return null;

  function describe(streamId: StreamId): string | undefined {
    if (!withDates.has(streamId)) return t('noDates');
    const at = plan.reminders.find(({ collection }) => collection.streamId === streamId)?.at;
    return (
      at &&
      t('next', {
        day: formatDayInSentence(belgianDate(at), today, language),
        time: belgianClockTime(at),
      })
    );
  }

  return (
    <Section title={t('streams')}>
      <RowGroup>
        {streamIds.map((streamId) => (
          <SwitchRow
            key={streamId}
            {...streamIcon(streamId)}
            title={getStream(streamId).label[language]}
            subtitle={describe(streamId)}
            value={isReminded(streamId, settings)}
            onChange={(enabled) => changeReminderSetting(streamId, { enabled })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
