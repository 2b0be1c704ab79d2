import type { Language } from '../text';
import { isForm, isPack, isVague } from './lexicon';
import { overlapOf, weigh, type Overlap } from './overlap';
import { isThing, type Query } from './query';
import { isAdded, type Word } from './read-words';
import { QUALITY } from './reading';
import type { Entry, Term } from './search-index';
import { isMaterial } from './traits';

const BONUS = { verbatim: 1, head: 0.9, whole: 0.4, language: 0.15, phrasing: 0.12 };
const COST = { missingWord: 0.6, addedHead: 0.9, denial: 1.5 };
/** The share of its weight that a word earns when only the entry's other terms have it. */
const RELATED_WORD_SHARE = 0.7;

/** How one of an entry's terms fits the query. */
export interface Match extends Overlap {
  entry: Entry;
  language: Language;
  score: number;
  /** The query's words that the entry has nowhere, in no term and no state. */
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

/** "Conduit sans amiante" is not the conduit whose name says amiante. */
function isDenied({ terms }: Entry, { language }: Term, rest: Word[]): boolean {
  const nameHas = (word: Word): boolean =>
    terms.find((term) => term.language === language)?.stems.includes(word.stem) ?? false;
  return rest.some((word) => word.negated && !word.trait && nameHas(word));
}

/** A "plywood sheet" is no sheet and a "fer à boucler" no fer, but "bois peint" is bois. */
function hasOtherSense(covered: Word[], unexplained: Word[], { language }: Query): boolean {
  const left = unexplained.filter(isThing);
  if (left.length > 0 && covered.every((word) => isVague(word.stem))) return true;
  return (
    covered.every((word) => word.trait) &&
    left.some(({ link }) => language !== 'fr' || link !== 'main')
  );
}

/**
 * Whether a whole term still names the thing, though the query has another head: keywords in any
 * order ("oplader laptop"), its pack ("aérosol de déodorant") or a chemical's form ("gel décapant").
 */
function isReworded({ category }: Entry, unexplained: Word[], { head, words }: Query): boolean {
  if (!head || words.some(isAdded)) return false;
  if (unexplained.includes(head)) return category === 'chemicals' && isForm(head.stem);
  return isPack(head) || words.every(({ link }) => link === 'main');
}

export function matchTerm(entry: Entry, term: Term, query: Query): Match {
  const overlap = overlapOf(term, query);
  const { covered, missing, head, quality } = overlap;
  const rest = query.words.filter((word) => !covered.includes(word));
  const unexplained = rest.filter(
    (word) => !entry.stems.has(word.stem) && !entry.states.some((state) => state === word.trait),
  );
  const related = rest.filter(
    (word) => !unexplained.includes(word) && (isThing(word) || isMaterial(word.trait)),
  );

  const isVerbatim = term.folded === query.folded;
  const isWhole = missing.length === 0;
  const isOtherSense = hasOtherSense(covered, unexplained, query);
  const isSameThing =
    head.some((word) => word === query.head) || (isWhole && isReworded(entry, unexplained, query));
  const hasHead = isSameThing && !isOtherSense;

  let score = overlap.weight + weigh(related) * RELATED_WORD_SHARE;
  score -= weigh(missing) * COST.missingWord;
  if (isDenied(entry, term, rest)) score -= COST.denial;
  // A "jar with a lid" is no "jar lid".
  if (head.length > 0 && head.every(isAdded)) score -= COST.addedHead;
  if (isVerbatim) score += BONUS.verbatim;
  if (hasHead) score += BONUS.head * quality;
  if (isWhole && !isOtherSense) score += BONUS.whole * quality;
  if (term.language === query.language) score += BONUS.language;
  // "Taille de haie" is closer to "tailles de haies" than to "taille-haie".
  if (term.words?.at(-1)?.link === query.words.at(-1)?.link) score += BONUS.phrasing;

  const fit = { isVerbatim, isWhole, hasHead, isTrusted: quality >= QUALITY.slip };
  return { ...overlap, ...fit, entry, language: term.language, score, unexplained };
}
