import { daysBetween, type IsoDate } from '@/shared/domain/dates';
import type { Language, Localized } from '@/shared/domain/text';

import { i18n } from './i18n';

export const LOCALES: Localized = { nl: 'nl-BE', fr: 'fr-BE', en: 'en-GB' };

const DATE_STYLES = {
  weekday: { weekday: 'long' },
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
  const text = format.format(new Date(date));
  // French writes the first of the month as an ordinal, which Intl does not.
  return language === 'fr' ? text.replace(/\b1\b/, '1er') : text;
}

export function capitalise(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** "yesterday", "today" or "tomorrow", else the weekday and the date. */
export function formatDayInSentence(date: IsoDate, today: IsoDate, language: Language): string {
  const nearDay = (['yesterday', 'today', 'tomorrow'] as const)[daysBetween(today, date) + 1];
  return nearDay
    ? i18n.t(nearDay, { lng: language }).toLowerCase()
    : formatDate(date, 'weekdayDayMonth', language);
}

export function formatDay(date: IsoDate, today: IsoDate, language: Language): string {
  return capitalise(formatDayInSentence(date, today, language));
}
