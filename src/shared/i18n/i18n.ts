import { createInstance, type ResourceLanguage } from 'i18next';
import { useSyncExternalStore } from 'react';
import { initReactI18next } from 'react-i18next';

import { type Language, pickLanguage } from '@/shared/domain/text';

import * as messages from './messages';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: { [Namespace in keyof typeof messages]: (typeof messages)[Namespace]['en'] };
  }
}

function messagesIn(language: Language): ResourceLanguage {
  return Object.fromEntries(
    Object.entries(messages).map(([namespace, translations]) => [
      namespace,
      translations[language],
    ]),
  );
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { nl: messagesIn('nl'), fr: messagesIn('fr'), en: messagesIn('en') },
  lng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // Text components never read markup.
  interpolation: { escapeValue: false },
});

function onLanguageChange(listener: () => void): () => void {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

/** Lighter than `useTranslation`, which counts in the rows of a list. */
export function useLanguage(): Language {
  return useSyncExternalStore(onLanguageChange, () => pickLanguage([i18n.language]));
}
