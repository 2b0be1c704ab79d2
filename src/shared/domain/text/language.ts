export const LANGUAGES = ['nl', 'fr', 'en'] as const;

export type Language = (typeof LANGUAGES)[number];

export type Localized<Value = string> = Record<Language, Value>;

/** The first of the preferred languages that the app speaks, else English. */
export function pickLanguage(preferredCodes: readonly (string | null)[]): Language {
  const spoken = preferredCodes.flatMap((code) => LANGUAGES.filter((known) => known === code));
  return spoken[0] ?? 'en';
}
