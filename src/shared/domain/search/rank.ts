import { matchTerm, type Match } from './match-term';
import { isThing, type Query } from './query';
import type { Word } from './read-words';
import type { Entry, Term } from './search-index';

/** Hundreds of terms hold a word such as "bouteille"; only the nearest get a close reading. */
const MAX_PARTIAL_TERMS = 12;

interface NearTerm {
  entry: Entry;
  term: Term;
  isWhole: boolean;
  nearness: number;
}

function nearTerm(entry: Entry, term: Term, { readings, head }: Query): NearTerm {
  let missing = 0;
  let nearness = 0;
  for (const key of term.stems) {
    const reading = readings.get(key);
    if (reading)
      nearness += reading.quality * (reading.words.length + Number(reading.words[0] === head));
    else missing++;
  }
  return { entry, term, isWhole: missing === 0, nearness: nearness - missing / 2 };
}

/** Every term that the query holds in full, and the nearest term of the nearest other entries. */
function shortlist(query: Query): NearTerm[] {
  const isRead = (key: string): boolean => query.readings.has(key);
  const whole: NearTerm[] = [];
  const partial: NearTerm[] = [];
  for (const entry of query.candidates) {
    let nearest: NearTerm | undefined;
    for (const term of entry.terms) {
      if (!term.stems.some(isRead)) continue;
      const near = nearTerm(entry, term, query);
      if (near.isWhole) whole.push(near);
      else if (!nearest || near.nearness > nearest.nearness) nearest = near;
    }
    if (nearest) partial.push(nearest);
  }
  partial.sort((first, second) => second.nearness - first.nearness);
  return [...whole, ...partial.slice(0, MAX_PARTIAL_TERMS)];
}

function isRelevant(match: Match, query: Query): boolean {
  const { entry, covered, unexplained, isWhole, isTrusted } = match;
  const left = unexplained.filter(isThing);
  // A code names a material, and never settles the bin of an item named beside it.
  const isMark = !entry.category && !entry.hazard;
  if (isMark && (left.length > 0 || !(isWhole || covered.some(isThing)))) return false;
  // A guess at one word, beside another that the guide has never seen, is noise.
  const isUnread = (word: Word): boolean =>
    ![...query.readings.values()].some(({ words }) => words.includes(word));
  if (!isTrusted && left.some(isUnread)) return false;
  if (!query.head) return true;
  return covered.some((word) => isThing(word) || word === query.head || (isWhole && word.trait));
}

/** A match for each term near the query, best first. */
export function rank(query: Query): Match[] {
  return shortlist(query)
    .map(({ entry, term }) => matchTerm(entry, term, query))
    .filter((match) => isRelevant(match, query))
    .sort((first, second) => second.score - first.score);
}
