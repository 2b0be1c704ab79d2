import type { ItemState } from '../guide';
import type { SortStreamId } from '../streams';
import type { Language } from '../text';
import { choose, foreignTraits, type Evidence } from './choose';
import { readQuery } from './query';
import { rank } from './rank';
import type { SearchIndex } from './search-index';
import { stateNamed, takeoverId } from './traits';

const MAX_HITS = 6;
/** A match that scores less than this share of the best is noise. */
const MIN_SCORE_SHARE = 0.35;

export type Verdict = 'sure' | 'unsure' | 'none';

export interface Hit {
  id: string;
  state?: ItemState;
}

export interface Asker {
  language: Language;
  streamOf: (hit: Hit) => SortStreamId | undefined;
}

export function search(
  index: SearchIndex,
  text: string,
  asker: Asker,
): { verdict: Verdict; hits: Hit[] } {
  const query = readQuery(text, asker.language, index);
  const matches = rank(query);
  const [best] = matches;
  if (!best) return { verdict: 'none', hits: [] };

  const streamOf: Evidence['streamOf'] = (entry) =>
    asker.streamOf({ id: entry.id, state: stateNamed(entry, query.traits) });
  const { match, state, isSure } = choose(best, { query, matches, streamOf });
  const chosen = { id: match.entry.id, state };
  const streamId = asker.streamOf(chosen);
  const takeovers = foreignTraits(match, query).flatMap(
    (trait) => (streamId && takeoverId(trait, streamId)) ?? [],
  );

  const hits = new Map<string, Hit>(
    [...takeovers.map((id) => ({ id })), chosen].map((hit) => [hit.id, hit]),
  );
  for (const { entry, score } of matches) {
    if (hits.size >= MAX_HITS || score < best.score * MIN_SCORE_SHARE) break;
    if (!hits.has(entry.id))
      hits.set(entry.id, { id: entry.id, state: stateNamed(entry, query.traits) });
  }
  return { verdict: isSure ? 'sure' : 'unsure', hits: [...hits.values()] };
}
