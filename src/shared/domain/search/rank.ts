import { matchTerm, type Match } from './match-term';
import { isThing, type Query } from './query';
import type { Entry, Term } from './search-index';

/** Hundreds of terms hold a word such as "bouteille"; only the nearest get a close reading. */
const MAX_PARTIAL_TERMS = 12;

interface NearTerm {
  entry: Entry;
  term: Term;
  nearness: number;
}

/** Every term that the query holds in full, and the nearest of the others. */
function shortlist({ candidates, readings, head }: Query): NearTerm[] {
  const whole: NearTerm[] = [];
  const partial: NearTerm[] = [];
  for (const entry of candidates) {
    for (const term of entry.terms) {
      let missing = term.stems.length;
      let nearness = 0;
      for (const key of term.stems) {
        const reading = readings.get(key);
        if (!reading) continue;
        missing--;
        nearness += reading.quality * (reading.words.length + Number(reading.words[0] === head));
      }
      if (missing === term.stems.length) continue;
      (missing === 0 ? whole : partial).push({ entry, term, nearness: nearness - missing / 2 });
    }
  }
  partial.sort((first, second) => second.nearness - first.nearness);
  return [...whole, ...partial.slice(0, MAX_PARTIAL_TERMS)];
}

function isRelevant({ entry, covered, unexplained, isWhole }: Match, query: Query): boolean {
  // A code names a material, and never settles the bin of an item named beside it.
  if (!entry.category && !entry.hazard && unexplained.some(isThing)) return false;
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
