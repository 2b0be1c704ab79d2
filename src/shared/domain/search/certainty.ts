import { foreignTraits, type Evidence } from './evidence';
import { areLeftoversHarmless } from './leftovers';
import type { Match } from './match-term';
import { isThing, type Query } from './query';
import { clashes, isMaterial } from './traits';

const TIE_MARGIN = 0.1;
/** Shorter words ("eau", "test") mean too much to stand for the items that happen to use them. */
const MIN_TELLING_LENGTH = 6;

function explainsMore(first: Match, second: Match): boolean {
  return second.unexplained.some(isThing) && !first.unexplained.some(isThing);
}

/** Whether another entry reads the query as well as the best one does. */
function isRival(other: Match, best: Match, { language }: Query): boolean {
  if (other.entry === best.entry || !other.isTrusted || explainsMore(best, other)) return false;
  const isTied = best.score - other.score < TIE_MARGIN;
  if (isTied && (other.isWhole || other.covered.length > best.covered.length)) return true;
  if (!other.hasHead || other.covered.length < best.covered.length) return false;
  // English "tongs" are not the French sandals.
  const isFalseFriend = best.language !== language && other.language === language;
  return isFalseFriend || !best.isWhole || explainsMore(other, best);
}

/** Whether the query gives the item a trait that it is unlikely to have in its stream. */
function hasOddTrait(match: Match, { query, streamOf }: Evidence): boolean {
  const streamId = streamOf(match.entry);
  // In "pneu de vélo électrique", it may be the bike that is electric.
  const owner = query.words.findLast((word) => word.link === 'about' && isThing(word));
  const isOwnerElectric = query.words.some(
    ({ trait, clause }) => trait === 'electric' && clause === owner?.clause,
  );
  return foreignTraits(match, query).some((trait) =>
    trait === 'electric'
      ? isOwnerElectric && !match.entry.hazard
      : streamId && clashes(trait, streamId),
  );
}

/**
 * Half a name is enough when more words point to it, when several items agree ("tondeuse"), or
 * when it lacks only a material ("plinthe").
 */
function isNamed({ isWhole, missing, unexplained }: Match, rivals: Match[], query: Query): boolean {
  const explained = query.words.filter((word) => isThing(word) && !unexplained.includes(word));
  if (isWhole || explained.length > 1) return true;
  const isTelling = explained.some((word) => word.stem.length >= MIN_TELLING_LENGTH);
  return isTelling && (rivals.length > 0 || missing.every(({ trait }) => isMaterial(trait)));
}

/** Whether nothing in the query, or in the other matches, could change the match's stream. */
export function isCertain(match: Match, evidence: Evidence): boolean {
  const { query, matches, streamOf } = evidence;
  const rivals = matches.filter((other) => isRival(other, match, query));
  if (rivals.some((rival) => streamOf(rival.entry) !== streamOf(match.entry))) return false;
  if (match.isVerbatim) return true;

  if (!match.isTrusted || !match.hasHead || !isNamed(match, rivals, query)) return false;
  return !hasOddTrait(match, evidence) && areLeftoversHarmless(match, evidence);
}
