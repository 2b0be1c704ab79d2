import { isBag, isBareContainer, othersNamed, type Evidence } from './evidence';
import { isFitting, isPack } from './lexicon';
import type { Match } from './match-term';
import { isThing } from './query';
import { isAdded, type Word } from './read-words';
import type { Entry } from './search-index';
import { isMaterial } from './traits';

interface Leftover {
  word: Word;
  /** The other item that the word names, if any. */
  entry?: Entry;
}

function leftoversOf(match: Match, evidence: Evidence): Leftover[] {
  const others = othersNamed(match, evidence).filter((other) => other.isTrusted);
  return match.unexplained
    .filter((word) => isThing(word) && !(isAdded(word) && isFitting(word.stem)))
    .map((word) => ({ word, entry: others.find((other) => other.covered.includes(word))?.entry }));
}

function isMaterialOpen({ entry }: Match, { query }: Evidence): boolean {
  return entry.states.some(isMaterial) && !query.traits.some(isMaterial);
}

/** An unknown word may be a solvent, and without its material a pack may go three ways. */
function areContentsHarmless(match: Match, evidence: Evidence): boolean {
  const contents = leftoversOf(match, evidence).filter(({ word }) => !isPack(word));
  if (contents.length > 0 && isMaterialOpen(match, evidence)) return false;
  const isWrapping = match.covered.some((word) => word.role === 'wrapping');
  return contents.every(({ entry }) => entry && (isWrapping || entry.category === 'food'));
}

/** Whether the words that a match does not explain leave its answer as it is. */
export function areLeftoversHarmless(match: Match, evidence: Evidence): boolean {
  const streamId = evidence.streamOf(match.entry);
  const goesInBag = isBag(streamId);
  if (goesInBag && isBareContainer(match)) return areContentsHarmless(match, evidence);

  // Food says what a thing is for ("soup ladle"), but "lettuce leaves" are lettuce.
  const isSettled = ({ word, entry }: Leftover): boolean =>
    entry !== undefined &&
    (evidence.streamOf(entry) === streamId ||
      (entry.category === 'food' && streamId !== 'garden' && !isAdded(word)));
  const leftovers = leftoversOf(match, evidence);
  const open = leftovers.filter((leftover) => !isSettled(leftover) && !leftover.word.inBrackets);
  const understood = match.covered.length + leftovers.filter(isSettled).length;
  if (open.length > (match.isWhole ? understood : 0)) return false;

  // "Sel de déneigement" is not "sel", and a "pot en amidon" is not the usual pot.
  const isEasilyRedefined = (goesInBag && understood === 1) || isMaterialOpen(match, evidence);
  return open.every(({ word, entry }) => {
    // A hazard stays one whatever it belongs to: "batterie de tondeuse".
    if (entry) return !goesInBag && match.entry.hazard && (!entry.hazard || word.link === 'about');
    if (word.link === 'about' && isEasilyRedefined) return false;
    return !goesInBag || !(isPack(word) || isAdded(word));
  });
}
