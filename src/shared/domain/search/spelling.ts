import type { Word } from './read-words';
import { QUALITY, readAs, type Reading } from './reading';
import { isKnown, stemsNear, type SearchIndex } from './search-index';
import { stem } from './stem';

const MIN_PREFIX_LENGTH = 3;
const MAX_COMPLETIONS = 10;
const MIN_ONE_EDIT_LENGTH = 4;
const MIN_TWO_EDIT_LENGTH = 8;
const MIN_SLIP_LENGTH = 5;
/** Shorter words that differ by a letter are too often other words: boulon, bouton. */
const MIN_DISTINCT_LENGTH = 9;

/** Swapped neighbours are one slip of the fingers, but two edits to MiniSearch. */
function letterSwaps(typed: string): string[] {
  return Array.from(
    { length: Math.max(typed.length - 2, 0) },
    (_, at) =>
      typed.slice(0, at + 1) + typed.charAt(at + 2) + typed.charAt(at + 1) + typed.slice(at + 3),
  );
}

function sounds(word: string): string {
  return word
    .replace(/ph/g, 'f')
    .replace(/qu|ck|c/g, 'k')
    .replace(/ij|ei|ie|y/g, 'i')
    .replace(/oa/g, 'o')
    .replace(/z/g, 's')
    .replace(/(.)\1/g, '$1')
    .replace(/e$/, '');
}

/** Whether a near match is surely a misspelling, not a word that the guide lacks. */
function isSlip(typed: string, known: string, edits: number): boolean {
  const length = Math.max(typed.length, known.length);
  if (length < MIN_SLIP_LENGTH) return false;
  if (sounds(typed) === sounds(known)) return true;
  // A letter left out or added makes another word less often than a letter changed.
  const allowance = typed.length < known.length ? 2 : Number(typed.length > known.length);
  return edits === 1 && typed[0] === known[0] && length + allowance >= MIN_DISTINCT_LENGTH;
}

/** The guide's words that are the fewest edits away. */
export function corrections(word: Word, index: SearchIndex): Reading[] {
  if (word.text.length < MIN_ONE_EDIT_LENGTH) return [];
  const correct = (key: string, isSure: boolean): Reading =>
    readAs(word, key, isSure ? QUALITY.slip : QUALITY.guess);
  const within = (edits: number): Reading[] =>
    stemsNear(index, word.stem, { fuzzy: edits }).map((key) =>
      correct(key, isSlip(word.stem, key, edits)),
    );

  const swapped = letterSwaps(word.text)
    .map(stem)
    .filter((key) => isKnown(index, key));
  if (swapped.length > 0) return swapped.map((key) => correct(key, key.length >= MIN_SLIP_LENGTH));
  const near = within(1);
  return near.length > 0 || word.text.length < MIN_TWO_EDIT_LENGTH ? near : within(2);
}

/** The shortest words that this one may be the start of. */
export function completions(word: Word, index: SearchIndex): Reading[] {
  if (word.text.length < MIN_PREFIX_LENGTH) return [];
  const isWhole = word.role !== 'noun' || isKnown(index, word.stem);
  const qualityOf = (key: string): number => {
    if (isWhole) return QUALITY.extension;
    const missing = key.length - word.text.length;
    return isSlip(word.text, key, missing) ? QUALITY.slip : QUALITY.completion;
  };
  return stemsNear(index, word.text, {
    prefix: true,
    boostDocument: (_, key) => Number(key !== word.stem),
  })
    .sort((first, second) => first.length - second.length)
    .slice(0, MAX_COMPLETIONS)
    .map((key) => readAs(word, key, qualityOf(key)));
}
