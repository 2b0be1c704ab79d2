import MiniSearch, { type SearchOptions } from 'minisearch';

import type { CategoryId } from '../categories';
import type { ItemState } from '../guide';
import { LANGUAGES, type Language, type Localized } from '../text';
import { isFunctionWord } from './lexicon';
import type { Word } from './read-words';
import { stem, tokenize } from './stem';

/** An item or a mark, with its terms in each language. */
export interface Searchable extends Localized<readonly string[]> {
  id: string;
  /** Absent for a mark. */
  category?: CategoryId;
  states: readonly ItemState[];
  hazard?: boolean;
}

export interface Term {
  text: string;
  folded: string;
  language: Language;
  stems: string[];
  /** Read when a query first comes near the term, which keeps the build short. */
  words?: Word[];
}

export interface Entry extends Searchable {
  terms: Term[];
  stems: Set<string>;
}

export interface SearchIndex {
  engine: MiniSearch<Entry>;
  entries: Map<string, Entry>;
  vocabulary: Localized<Set<string>>;
}

function toTerm(text: string, language: Language): Term {
  const tokens = tokenize(text);
  const stems = tokens.filter((token) => !isFunctionWord(token)).map(stem);
  return { text, folded: tokens.join(' '), language, stems };
}

export function extendIndex(index: SearchIndex, searchables: readonly Searchable[]): void {
  for (const searchable of searchables) {
    const terms = LANGUAGES.flatMap((language) =>
      searchable[language].map((text) => toTerm(text, language)),
    );
    const entry: Entry = { ...searchable, terms, stems: new Set() };
    for (const term of terms) {
      for (const key of term.stems) {
        entry.stems.add(key);
        index.vocabulary[term.language].add(key);
      }
    }
    index.entries.set(entry.id, entry);
    index.engine.add(entry);
  }
}

export function emptyIndex(): SearchIndex {
  return {
    engine: new MiniSearch<Entry>({
      fields: ['stems'],
      extractField: (entry, field) => (field === 'id' ? entry.id : [...entry.stems].join(' ')),
      tokenize: (text) => text.split(' '),
      processTerm: (term) => term,
    }),
    entries: new Map(),
    vocabulary: { nl: new Set(), fr: new Set(), en: new Set() },
  };
}

export function isKnown({ vocabulary }: SearchIndex, key: string): boolean {
  return LANGUAGES.some((language) => vocabulary[language].has(key));
}

export function stemsNear({ engine }: SearchIndex, text: string, options: SearchOptions): string[] {
  return [...new Set(engine.search(text, options).flatMap((hit) => hit.terms))];
}

export function entriesWith(
  { engine, entries }: SearchIndex,
  keys: string[],
  combineWith: 'AND' | 'OR',
): Entry[] {
  const hits = engine.search(keys.join(' '), { combineWith });
  return hits.flatMap((hit) => entries.get(hit.id as string) ?? []);
}
