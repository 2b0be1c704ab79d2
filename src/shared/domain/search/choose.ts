import type { ItemState } from '../guide';
import { isCertain } from './certainty';
import { isBag, isBareContainer, othersNamed, type Evidence } from './evidence';
import { isPack, type Trait } from './lexicon';
import type { Match } from './match-term';
import { isAdded } from './read-words';
import { QUALITY } from './reading';
import { isMaterial, stateNamed } from './traits';

export interface Choice {
  match: Match;
  state?: ItemState;
  isSure: boolean;
}

/** A substance taints what it is named beside; a tv's box, a car's seat or a stain is no hazard. */
function taints(hazard: Match, { streamOf }: Evidence): boolean {
  if (hazard.covered.every(({ trait }) => trait === 'soiled')) return false;
  const streamId = streamOf(hazard.entry);
  if (streamId === 'electronics') return hazard.covered.some(isAdded);
  return streamId !== 'specialist' || hazard.entry.category !== 'vehicle';
}

function hazardsNamed(best: Match, evidence: Evidence): Match[] {
  const { streamOf } = evidence;
  // For what a pack holds, even a guess at the spelling is reason for care.
  const isLikelyContents = ({ quality, covered }: Match): boolean =>
    quality >= QUALITY.guess && (isBareContainer(best) || covered.some(isAdded));
  const hazards = othersNamed(best, evidence).filter(
    (other) =>
      other.entry.hazard && taints(other, evidence) && (other.isTrusted || isLikelyContents(other)),
  );
  const gravest = hazards.filter(
    (other) => other.isTrusted && streamOf(other.entry) === 'specialist',
  );
  const isSafeAlready =
    best.entry.hazard && best.isTrusted && !isBag(streamOf(best.entry)) && !isBareContainer(best);
  if (streamOf(best.entry) === 'specialist' && isSafeAlready) return [];
  return isSafeAlready ? gravest : [...gravest, ...hazards];
}

/** A hazard named beside the item leads: "fles met motorolie". */
function hazardBeside(best: Match, evidence: Evidence): Choice | undefined {
  const { query, streamOf } = evidence;
  const hazards = hazardsNamed(best, evidence);
  const [match] = hazards;
  if (!match) return undefined;

  const streamId = streamOf(match.entry);
  const isOnlyAnswer = hazards.every(
    (other) =>
      streamOf(other.entry) === streamId ||
      other.covered.every((word) => match.covered.includes(word)),
  );
  const state = stateNamed(
    match.entry.states,
    query.traits.filter((trait) => !isMaterial(trait)),
  );
  // A chemical's pack is hazardous even when empty, but the box round it may not be.
  const isTainted =
    streamId === 'hazardous' || (streamId === 'medicine' && !query.traits.includes('empty'));
  const packFollows = state !== undefined || (isTainted && !query.traits.includes('paper'));
  return {
    match,
    state: isOnlyAnswer ? state : undefined,
    isSure:
      match.isTrusted &&
      isOnlyAnswer &&
      ((isPack(query.head) && packFollows) || match.covered.some(isAdded)),
  };
}

/** "Flacon d'après-shampoing", "fles met frietvet": the product's own entry knows best. */
function productInside(best: Match, evidence: Evidence): Choice | undefined {
  // An aerosol of sun cream is still an aerosol.
  if (!isBareContainer(best) || (best.entry.hazard && best.entry.states.length === 0))
    return undefined;
  const match = othersNamed(best, evidence).find(
    ({ entry, isTrusted, covered }) =>
      isTrusted &&
      (entry.states.includes('empty') ||
        (covered.some(isAdded) && !isBag(evidence.streamOf(entry)))),
  );
  if (!match) return undefined;
  const isSure = !match.unexplained.some(
    ({ role, trait }) => role === 'noun' || (isMaterial(trait) && trait !== 'plastic'),
  );
  return { match, state: stateNamed(match.entry.states, evidence.query.traits) ?? 'empty', isSure };
}

/** "Bakje van blauwe bessen" asks about the bakje, however well the bessen match. */
function subjectOf(best: Match, { query: { head }, matches }: Evidence): Match {
  if (!head || !isPack(head) || !best.unexplained.includes(head)) return best;
  return matches.find((match) => match.isWhole && match.head.includes(head)) ?? best;
}

/** A material that the query adds overrules one in the item's name: "plastic egg carton". */
function stateOf(
  { entry, covered }: Match,
  { query: { traits } }: Evidence,
): ItemState | undefined {
  const isInName = (trait: Trait): boolean =>
    isMaterial(trait) && covered.some((word) => word.trait === trait);
  const added = traits.filter((trait) => !isInName(trait));
  return stateNamed(entry.states, added.some(isMaterial) ? added : traits);
}

export function choose(best: Match, evidence: Evidence): Choice {
  const match = subjectOf(best, evidence);
  const beside =
    !match.isVerbatim && (hazardBeside(match, evidence) ?? productInside(match, evidence));
  if (beside) return beside;
  return { match, state: stateOf(match, evidence), isSure: isCertain(match, evidence) };
}
