import type { ItemState } from '../guide';
import type { SortStreamId } from '../streams';
import type { Language } from '../text';
import { choose } from './choose';
import { foreignTraits, isBag, type Evidence } from './evidence';
import { readQuery } from './query';
import { rank } from './rank';
import type { Entry, SearchIndex } from './search-index';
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

  const toHit = ({ id, states }: Entry): Hit => ({ id, state: stateNamed(states, query.traits) });
  const streamOf: Evidence['streamOf'] = (entry) => asker.streamOf(toHit(entry));
  const { match, state, isSure } = choose(best, { query, matches, streamOf });
  const chosen = { id: match.entry.id, state };
  const streamId = asker.streamOf(chosen);
  const isSafeAlready = match.entry.hazard && streamId !== 'electronics' && !isBag(streamId);
  const takeover = streamId && !isSafeAlready && takeoverId(foreignTraits(match, query), streamId);

  const near = matches.filter(({ score }) => score >= best.score * MIN_SCORE_SHARE);
  const hits = [
    ...(takeover ? [{ id: takeover }] : []),
    chosen,
    ...near.map(({ entry }) => toHit(entry)),
  ];
  const distinct = hits.filter((hit) => hit === hits.find(({ id }) => id === hit.id));
  return { verdict: isSure ? 'sure' : 'unsure', hits: distinct.slice(0, MAX_HITS) };
}
