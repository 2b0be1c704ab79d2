import type { Reminder } from '@/shared/domain/reminders';
import { type Collection, collectionName } from '@/shared/domain/schedule';
import type { Language } from '@/shared/domain/text';
import { formatDate, i18n } from '@/shared/i18n';
import type { ReminderMessage } from '@/shared/services/reminder-scheduler';

/** What a household must know of a round besides its date, a sentence each. */
export function collectionNotes(collection: Collection, language: Language): string[] {
  const t = i18n.getFixedT(language, 'reminders');
  const { onRequest, movedFrom, putOut } = collection;
  return [
    ...(onRequest ? [t('notes.onRequest')] : []),
    ...(movedFrom
      ? [t('notes.moved', { date: formatDate(movedFrom, 'weekdayDayMonth', language) })]
      : []),
    ...(putOut ? [t(`notes.${putOut.day}`, { from: putOut.from, until: putOut.until })] : []),
  ];
}

export function wordReminder(reminder: Reminder, language: Language): ReminderMessage {
  const t = i18n.getFixedT(language, 'reminders');
  const { kind, collection, alongWith, audible } = reminder;
  const streams = [collection, ...alongWith].map((round) => collectionName(round, language));
  const date = formatDate(collection.date, 'weekdayDayMonth', language);
  return {
    kind,
    audible,
    title: t(`titles.${kind}`, { streams: streams.join(', ') }),
    body:
      kind === 'put-out'
        ? t('collectedTonight', { until: collection.putOut?.until })
        : [t('collectedOn', { date }), ...collectionNotes(collection, language)].join(' '),
  };
}

export function wordNotice(kind: 'closing' | 'test', language: Language): ReminderMessage {
  const t = i18n.getFixedT(language, 'reminders');
  return { kind, audible: true, title: t(`${kind}.title`), body: t(`${kind}.body`) };
}
