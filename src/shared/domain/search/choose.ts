import type { ItemState } from '../guide';
import type { SortStreamId } from '../streams';
import type { Trait } from './lexicon';
import type { Match } from './match-term';
import { isThing, type Query } from './query';
import type { Word } from './read-words';
import type { Entry } from './search-index';
import { allowsFor, clashes, isMaterial, stateNamed } from './traits';

/** The streams that leave the house unchecked, where a hazard does harm. */
export const BAG_STREAM_IDS: readonly SortStreamId[] = [
  'pmd',
  'residual',
  'paper',
  'glass',
  'organic',
  'garden',
  'textile',
];

const TIE_MARGIN = 0.1;
const MIN_TELLING_LENGTH = 7;

export interface Evidence {
  query: Query;
  /** Best first. */
  matches: Match[];
  /** The household's stream for an entry, in the state that the query names. */
  streamOf: (entry: Entry) => SortStreamId | undefined;
}

export interface Choice {
  match: Match;
  state?: ItemState;
  isSure: boolean;
}

/** Whole names of other entries among the words that a match leaves over. */
function othersNamed(best: Match, { matches }: Evidence): Match[] {
  return matches.filter(
    ({ entry, isWhole, covered }) =>
      entry !== best.entry &&
      isWhole &&
      covered.some((word) => isThing(word) && !best.covered.includes(word)),
  );
}

/** The traits in the query that the guide's entry takes no account of. */
export function foreignTraits({ entry, covered }: Match, query: Query): Trait[] {
  return query.traits.filter(
    (trait) => !covered.some((word) => word.trait === trait) && !allowsFor(entry, trait),
  );
}

function isBareContainer({ covered }: Match): boolean {
  return covered.some(isThing) && covered.every((word) => word.role !== 'noun');
}

/** Whether an equally good reading of the query leads to another stream. */
function isContested(best: Match, { matches, streamOf }: Evidence): boolean {
  const rivals = matches.filter(
    (match) =>
      match.entry !== best.entry &&
      match.isTrusted &&
      (best.score - match.score < TIE_MARGIN ||
        (!best.isWhole && match.hasHead && match.covered.length >= best.covered.length)),
  );
  if (rivals.some((rival) => streamOf(rival.entry) !== streamOf(best.entry))) return true;
  // Half a name ("tondeuse") is enough when several items agree, or the word is a telling one.
  return (
    !best.isWhole &&
    rivals.length === 0 &&
    best.covered.map((word) => word.text).join('').length < MIN_TELLING_LENGTH
  );
}

/** Whether the words that the match leaves over could change its answer. */
function leavesDoubt(best: Match, evidence: Evidence): boolean {
  const { query, streamOf } = evidence;
  const streamId = streamOf(best.entry);
  if (!streamId) return false;
  if (foreignTraits(best, query).some((trait) => clashes(trait, streamId))) return true;

  const others = othersNamed(best, evidence).filter((match) => match.isTrusted);
  const entryOf = (word: Word): Entry | undefined =>
    others.find((match) => match.covered.includes(word))?.entry;
  const left = best.unexplained.filter(isThing);
  if (isBareContainer(best) && BAG_STREAM_IDS.includes(streamId)) {
    const isMaterialOpen = best.entry.states.some(isMaterial) && !query.traits.some(isMaterial);
    return left.some(
      (word) => word.role === 'noun' && (isMaterialOpen || entryOf(word)?.category !== 'food'),
    );
  }
  const open = left.filter((word) => {
    const entry = entryOf(word);
    return (
      !entry ||
      (streamOf(entry) !== streamId &&
        (entry.category !== 'food' || (word.link === 'with' && !word.inBrackets)))
    );
  });
  const mayChangeBag = (word: Word): boolean =>
    entryOf(word) !== undefined ||
    word.role === 'container' ||
    (word.link === 'with' && !word.inBrackets);
  if (BAG_STREAM_IDS.includes(streamId) && open.some(mayChangeBag)) return true;
  const understood = best.isWhole
    ? query.words.filter(
        (word) => best.covered.includes(word) || (isThing(word) && !open.includes(word)),
      ).length
    : 0;
  return open.filter((word) => !word.inBrackets).length > understood;
}

function isClear(match: Match, evidence: Evidence): boolean {
  if (isContested(match, evidence)) return false;
  return match.isVerbatim || (match.isTrusted && match.hasHead && !leavesDoubt(match, evidence));
}

/** A hazard named beside the item leads: "fles met motorolie". A tv's box is no hazard, though. */
function hazardBeside(best: Match, evidence: Evidence): Choice | undefined {
  const { query, streamOf } = evidence;
  const streamId = streamOf(best.entry);
  if (best.entry.hazard && streamId && !BAG_STREAM_IDS.includes(streamId)) return undefined;
  const isAdded = ({ covered }: Match): boolean => covered.some((word) => word.link === 'with');
  const hazards = othersNamed(best, evidence).filter(
    (other) =>
      other.entry.hazard &&
      (streamOf(other.entry) !== 'electronics' || isAdded(other)) &&
      (other.isTrusted || isBareContainer(best) || isAdded(other)),
  );
  const match =
    hazards.find((other) => streamOf(other.entry) === 'specialist' && other.isTrusted) ??
    hazards[0];
  if (!match) return undefined;
  const state = stateNamed(match.entry, query.traits);
  const isItsPack =
    query.head?.role === 'container' &&
    (state !== undefined ||
      streamOf(match.entry) === 'hazardous' ||
      (streamOf(match.entry) === 'medicine' && !query.traits.includes('empty')));
  const isAll = hazards.every(
    (other) =>
      streamOf(other.entry) === streamOf(match.entry) ||
      other.covered.every((word) => match.covered.includes(word)),
  );
  return {
    match,
    state: isAll ? state : undefined,
    isSure: match.isTrusted && isAll && (isItsPack || isAdded(match)),
  };
}

/** "Flacon d'après-shampoing": the product's own entry knows where its empty pack goes. */
function productInside(best: Match, evidence: Evidence): Choice | undefined {
  if (!isBareContainer(best)) return undefined;
  const match = othersNamed(best, evidence).find(
    ({ entry, isTrusted }) => isTrusted && entry.states.includes('empty'),
  );
  if (!match) return undefined;
  const { traits } = evidence.query;
  const isSure = !match.unexplained.some(
    (word) => word.role === 'noun' || (isMaterial(word.trait) && word.trait !== 'plastic'),
  );
  return { match, state: stateNamed(match.entry, traits) ?? 'empty', isSure };
}

export function choose(best: Match, evidence: Evidence): Choice {
  const beside = best.isVerbatim
    ? undefined
    : (hazardBeside(best, evidence) ?? productInside(best, evidence));
  return (
    beside ?? {
      match: best,
      state: stateNamed(best.entry, evidence.query.traits),
      isSure: isClear(best, evidence),
    }
  );
}
