import { type IsoDate, shiftDate } from '@/shared/domain/dates';
import type { Language, Localized } from '@/shared/domain/text';

import { i18n } from './i18n';

export const LOCALES: Localized = { nl: 'nl-BE', fr: 'fr-BE', en: 'en-GB' };

const DATE_STYLES = {
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  dayMonth: { day: 'numeric', month: 'long' },
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  monthYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

// Making a formatter is slow on a phone; using one is not.
const dateFormats: Partial<Record<`${Language} ${DateStyle}`, Intl.DateTimeFormat>> = {};

export function formatDate(date: IsoDate, style: DateStyle, language: Language): string {
  // A plain date parses as midnight UTC.
  const format = (dateFormats[`${language} ${style}`] ??= new Intl.DateTimeFormat(
    LOCALES[language],
    { ...DATE_STYLES[style], timeZone: 'UTC' },
  ));
  return format.format(new Date(date));
}

export function capitalise(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "Yesterday", "Today" or "Tomorrow", else the weekday and the date. */
export function formatDay(date: IsoDate, today: IsoDate, language: Language): string {
  const t = i18n.getFixedT(language);
  if (date === today) return t('today');
  if (date === shiftDate(today, 1)) return t('tomorrow');
  if (date === shiftDate(today, -1)) return t('yesterday');
  return capitalise(formatDate(date, 'weekdayDayMonth', language));
}
