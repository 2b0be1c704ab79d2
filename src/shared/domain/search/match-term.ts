import { QUALITY, type Reading } from './look-up';
import { headOf, isThing, type Query } from './query';
import { readWords, type Word } from './read-words';
import type { Entry, Term } from './search-index';

const WEIGHT = { thing: 1, trait: 0.6, weak: 0.3 };
const BONUS = { verbatim: 1, head: 0.6, whole: 0.4, language: 0.15 };
const MISSING_WORD_COST = 0.6;
/** The share of its weight that a word earns when only the entry's other terms have it. */
const RELATED_WORD_SHARE = 0.5;

/** How one of an entry's terms fits the query. */
export interface Match {
  entry: Entry;
  score: number;
  /** The query's words that the term has. */
  covered: Word[];
  /** Its words that the entry has nowhere, in no term and no state. */
  unexplained: Word[];
  /** The query is the term, letter for letter. */
  isVerbatim: boolean;
  /** No word of the term is missing from the query. */
  isWhole: boolean;
  /** The term and the query name the same thing. */
  hasHead: boolean;
  /** Needs no guess at a spelling or at the rest of a word. */
  isTrusted: boolean;
}

interface Overlap {
  covered: Word[];
  missing: Word[];
  /** The query's words that stand for the term's head. */
  head: Word[];
  quality: number;
  weight: number;
}

function weightOf(word: Word): number {
  if (isThing(word)) return WEIGHT.thing;
  return word.trait ? WEIGHT.trait : WEIGHT.weak;
}

function weigh(words: readonly Word[]): number {
  return words.reduce((total, word) => total + weightOf(word), 0);
}

function readingOf(word: Word, isHead: boolean, query: Query): Reading | undefined {
  const reading = query.readings.get(word.stem);
  if (reading?.words[0]?.negated === word.negated) return reading;
  const synonym = word.trait && !isHead && query.words.find(({ trait }) => trait === word.trait);
  return synonym ? { words: [synonym], quality: QUALITY.slip } : undefined;
}

function overlap(term: Term, query: Query): Overlap {
  const words = (term.words ??= readWords(term.text));
  const termHead = headOf(words, term.language);
  const found: Overlap = { covered: [], missing: [], head: [], quality: QUALITY.exact, weight: 0 };
  for (const word of words) {
    const reading = readingOf(word, word === termHead, query);
    const fresh = reading?.words.filter((typed) => !found.covered.includes(typed)) ?? [];
    if (!reading || (fresh.length === 0 && !word.trait)) {
      found.missing.push(word);
      continue;
    }
    if (word === termHead) found.head = reading.words;
    found.covered.push(...fresh);
    found.quality = Math.min(found.quality, reading.quality);
    found.weight += weigh(fresh) * reading.quality;
  }
  return found;
}

export function matchTerm(entry: Entry, term: Term, query: Query): Match {
  const { covered, missing, head, quality, weight } = overlap(term, query);
  const rest = query.words.filter((word) => !covered.includes(word));
  const unexplained = rest.filter(
    (word) => !entry.stems.has(word.stem) && !entry.states.some((state) => state === word.trait),
  );
  const isVerbatim = term.folded === query.folded;
  const isWhole = missing.every((word) => /^\d/.test(word.text));
  // Bare keywords come in any order: "oplader laptop".
  const isShuffled = isWhole && query.words.every((word) => word.link === 'main');
  const isQueryHead = (word: Word): boolean => word === query.head;
  const hasHead = head.some(isQueryHead) || (isShuffled && !unexplained.some(isQueryHead));

  let score = weight - weigh(missing) * MISSING_WORD_COST;
  score += (weigh(rest) - weigh(unexplained)) * RELATED_WORD_SHARE;
  if (isVerbatim) score += BONUS.verbatim;
  if (hasHead) score += BONUS.head * quality;
  if (isWhole) score += BONUS.whole * quality;
  if (term.language === query.language) score += BONUS.language;
  const isTrusted = quality >= QUALITY.slip;
  return { entry, score, covered, unexplained, isVerbatim, isWhole, hasHead, isTrusted };
}
