import { isPack } from './lexicon';
import { headOf, isThing, type Query } from './query';
import { readWords, type Word } from './read-words';
import { QUALITY, readAs, type Reading } from './reading';
import type { Term } from './search-index';

const WEIGHT = { thing: 1, trait: 0.6, weak: 0.3 };
/** The share of its weight that a word keeps after "with" or in brackets. */
const SIDE_WORD_SHARE = 0.6;

/** What a term and a query have in common. */
export interface Overlap {
  /** The query's words that the term has. */
  covered: Word[];
  /** The term's words that the query lacks. */
  missing: Word[];
  /** The query's words that stand for the term's head. */
  head: Word[];
  /** That of the weakest reading used. */
  quality: number;
  weight: number;
}

function weightOf(word: Word): number {
  const share = word.link === 'with' || word.inBrackets ? SIDE_WORD_SHARE : 1;
  if (isThing(word)) return share * WEIGHT.thing;
  return share * (word.trait ? WEIGHT.trait : WEIGHT.weak);
}

export function weigh(words: readonly Word[]): number {
  return words.reduce((total, word) => total + weightOf(word), 0);
}

/** A trait also answers to its other words: "métallique" to "en fer". */
function readingOf(word: Word, isHead: boolean, query: Query): Reading | undefined {
  const found = query.readings.get(word.stem);
  const reading = found?.words[0]?.negated === word.negated ? found : undefined;
  if (reading?.quality === QUALITY.exact || !word.trait || isHead) return reading;
  const alike = query.words.find(({ trait }) => trait === word.trait);
  return alike ? readAs(alike, word.stem, QUALITY.slip) : reading;
}

export function overlapOf(term: Term, query: Query): Overlap {
  const words = (term.words ??= readWords(term.text));
  const termHead = headOf(words, term.language);
  const overlap: Overlap = {
    covered: [],
    missing: [],
    head: [],
    quality: QUALITY.exact,
    weight: 0,
  };
  // A "bidon de lait" is a "bouteille de lait", but a bare "bouteille" is no "bidon".
  const takesSynonyms = words.some((word) => word.role === 'noun');
  for (const word of words) {
    const reading = readingOf(word, word === termHead, query);
    const isBarred = reading?.quality === QUALITY.synonym && isPack(word) && !takesSynonyms;
    const fresh = reading?.words.filter((typed) => !overlap.covered.includes(typed)) ?? [];
    if (!reading || isBarred || (fresh.length === 0 && !word.trait)) {
      overlap.missing.push(word);
      continue;
    }
    if (word === termHead) overlap.head = reading.words;
    overlap.covered.push(...fresh);
    overlap.quality = Math.min(overlap.quality, reading.quality);
    overlap.weight += weigh(fresh) * reading.quality;
  }
  return overlap;
}
