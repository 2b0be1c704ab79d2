import type { Language, Localized } from '../text';

export interface LocallyNamed {
  name: string;
  /** Only the languages in which the name differs from the official one. */
  names?: Partial<Localized>;
}

export function localName({ name, names }: LocallyNamed, language: Language): string {
  return names?.[language] ?? name;
}
