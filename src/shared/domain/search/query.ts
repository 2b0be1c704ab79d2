import { LANGUAGES, type Language } from '../text';
import { isPack, type Trait } from './lexicon';
import { lookUp, type LookUp } from './look-up';
import { isAdded, readWords, type Word } from './read-words';
import type { SearchIndex } from './search-index';
import { stem, tokenize } from './stem';
import { isMaterial } from './traits';

const MAX_PMD_LITRES = 8;
const LITRES = /(\d+(?:[.,]\d+)?) ?(?:l|liters?|litres?)\b/i;

export interface Query extends LookUp {
  folded: string;
  /** The language that the query is written in, which need not be the app's. */
  language: Language;
  head?: Word;
  traits: Trait[];
}

export function isThing(word: Word): boolean {
  return word.role === 'noun' || isPack(word);
}

/** The word that names the thing: "gsm hoesje" is a hoesje, and "coque de gsm" a coque. */
export function headOf(words: readonly Word[], language: Language): Word | undefined {
  const things = words.filter((word) => isThing(word) || isMaterial(word.trait));
  const [first] = things;
  if (language === 'fr') return first;
  // Dutch puts a container before what it holds: "plastic fles javel".
  const opener = things.find(isThing);
  if (language === 'nl' && isPack(opener) && opener?.clause === first?.clause) return opener;
  return things.findLast((word) => word.clause === first?.clause);
}

function traitsIn(text: string, words: readonly Word[]): Trait[] {
  // The metal of "jar with metal lid" is the lid's.
  const isOfAddition = (word: Word): boolean =>
    isMaterial(word.trait) &&
    isAdded(word) &&
    words.some((other) => other.clause === word.clause && isThing(other));
  const named = words.filter((word) => !isOfAddition(word)).flatMap((word) => word.trait ?? []);
  const litres = Number(LITRES.exec(text)?.[1]?.replace(',', '.'));
  return litres > MAX_PMD_LITRES ? [...named, 'large', 'oversize'] : named;
}

function detectLanguage(stems: string[], preferred: Language, index: SearchIndex): Language {
  const known = (language: Language): number =>
    stems.filter((key) => index.vocabulary[language].has(key)).length;
  return LANGUAGES.reduce((best, next) => (known(next) > known(best) ? next : best), preferred);
}

export function readQuery(text: string, appLanguage: Language, index: SearchIndex): Query {
  const tokens = tokenize(text);
  const typed = tokens.map(stem);
  const found = lookUp(readWords(text), detectLanguage(typed, appLanguage, index), index);
  // The parts of a compound tell more of its language.
  const stems = [...typed, ...found.words.map((word) => word.stem)];
  const language = detectLanguage(stems, appLanguage, index);
  return {
    ...found,
    folded: tokens.join(' '),
    language,
    head: headOf(found.words, language),
    traits: traitsIn(text, found.words),
  };
}
