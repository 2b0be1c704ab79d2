import type { SortStreamId } from '../streams';
import { isPack, meaningOf, type Trait } from './lexicon';
import type { Match } from './match-term';
import { isThing, type Query } from './query';
import { isAdded, type Word } from './read-words';
import type { Entry } from './search-index';
import { isMaterial } from './traits';

/** The streams that leave the house unchecked, where a hazard does harm. */
const BAG_STREAM_IDS: readonly SortStreamId[] = [
  'pmd',
  'residual',
  'paper',
  'glass',
  'organic',
  'garden',
  'textile',
];

export interface Evidence {
  query: Query;
  /** Best first. */
  matches: Match[];
  /** The household's stream for an entry, in the state that the query names. */
  streamOf: (entry: Entry) => SortStreamId | undefined;
}

export function isBag(streamId: SortStreamId | undefined): boolean {
  return streamId !== undefined && BAG_STREAM_IDS.includes(streamId);
}

/** Whole names of other entries among the words that a match leaves over. */
export function othersNamed(match: Match, { matches }: Evidence): Match[] {
  const isLeft = (word: Word): boolean => !match.covered.includes(word);
  // A "bouteille d'huile" may be empty, but a "bouteille avec huile" is not.
  const isContents = (word: Word): boolean => isAdded(word) && match.head.some(isPack);
  const addsSomething = ({ entry, covered }: Match): boolean =>
    covered.some((word) =>
      entry.hazard ? isLeft(word) || isContents(word) : isLeft(word) && isThing(word),
    );
  return matches.filter(
    (other) => other.entry !== match.entry && other.isWhole && addsSomething(other),
  );
}

/** Whether the guide already allows for the trait, as a state or as the item's own material. */
function allowsFor({ states, stems }: Entry, trait: Trait): boolean {
  if (states.some((state) => state === trait)) return true;
  return (
    isMaterial(trait) &&
    !states.some(isMaterial) &&
    [...stems].some((key) => meaningOf(key)?.trait === trait)
  );
}

/** The traits in the query that the guide's entry takes no account of. */
export function foreignTraits({ entry, covered, isVerbatim }: Match, query: Query): Trait[] {
  if (isVerbatim) return [];
  return query.traits.filter(
    (trait) => !covered.some((word) => word.trait === trait) && !allowsFor(entry, trait),
  );
}

/** "Plastic bottle", which says nothing of what was in it. */
export function isBareContainer({ covered }: Match): boolean {
  return covered.some(isThing) && covered.every((word) => word.role !== 'noun');
}
