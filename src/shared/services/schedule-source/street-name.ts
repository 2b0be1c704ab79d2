import type { Street } from '@/shared/domain/address';
import { foldText } from '@/shared/domain/text';

import { MIN_STREET_QUERY_LENGTH } from './schedule-source';

const unspaced = (text: string): string => text.replaceAll(' ', '');
const withShortSaints = (text: string): string => text.replace(/\b(?:sint|sainte?|ste)\b/g, 'st');

/** A name without case, accents, punctuation and spaces: as written, and with "St" for a saint. */
function spellings(name: string): string[] {
  const folded = foldText(name);
  return [folded, withShortSaints(folded)].map(unspaced);
}

export function isSameStreetName(first: string, second: string): boolean {
  const others = spellings(second);
  return spellings(first).some((spelling) => others.includes(spelling));
}

/** The streets that hold every typed word: the exact name first, then those that start with it. */
export function matchingStreets(streets: Street[], typed: string): Street[] {
  const words = withShortSaints(foldText(typed)).split(' ');
  const rank = (name: string): number => {
    const known = spellings(name);
    return [
      isSameStreetName(name, typed),
      known.some((spelling) => spelling.startsWith(words.join(''))),
      words.every((word) => known.some((spelling) => spelling.includes(word))),
    ].indexOf(true);
  };
  return streets
    .map((street) => ({ street, rank: rank(street.name) }))
    .filter((match) => match.rank >= 0)
    .sort((first, second) => first.rank - second.rank)
    .map(({ street }) => street);
}

function longestFirst(pieces: string[]): string[] {
  return pieces
    .map((piece) => piece.trim())
    .filter((piece) => foldText(piece).length >= MIN_STREET_QUERY_LENGTH)
    .sort((first, second) => second.length - first.length);
}

/**
 * What to ask a service, from the most to the least precise. The services match literally and
 * Recycle! refuses a dot, so later terms leave out what may be spelt otherwise: punctuation,
 * then any "e" (the letter that most often lacks its accent), then the longest word itself.
 */
export function searchTerms(typed: string): string[] {
  const text = typed.normalize('NFC').replace(/\s+/g, ' ').replace(/[‘’]/g, "'");
  const [withoutDots] = longestFirst(text.split('.'));
  const [longestWord, nextWord] = longestFirst(text.split(/[^a-z]/i));
  const [withoutE] = longestFirst(text.split(/[^a-df-z]/i));
  const terms = new Set([withoutDots, longestWord, withoutE, nextWord]);
  return [...terms].filter((term) => term !== undefined);
}
