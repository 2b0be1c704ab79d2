const MIN_FUZZY_LENGTH = 4;
const MIN_TWO_EDIT_LENGTH = 8;
const MIN_SLIP_LENGTH = 5;
/** Shorter words that differ by this many edits are too often other words: boulon, bouton. */
const SAFE_LENGTH_BY_EDITS = [0, 9, 13];

export function maxEdits(typed: string): number {
  if (typed.length < MIN_FUZZY_LENGTH) return 0;
  return typed.length < MIN_TWO_EDIT_LENGTH ? 1 : 2;
}

/** Swapped neighbours are one slip of the fingers, but two edits to MiniSearch. */
export function letterSwaps(typed: string): string[] {
  return Array.from(
    { length: Math.max(typed.length - 2, 0) },
    (_, at) =>
      typed.slice(0, at + 1) + typed.charAt(at + 2) + typed.charAt(at + 1) + typed.slice(at + 3),
  );
}

function sounds(word: string): string {
  const spoken = word
    .replace(/ph/g, 'f')
    .replace(/qu|ck|c/g, 'k')
    .replace(/ij|ei|ie|y/g, 'i')
    .replace(/oa/g, 'o')
    .replace(/z/g, 's')
    .replace(/(.)\1/g, '$1')
    .replace(/e$/, '');
  return [...spoken].sort().join('');
}

/** Whether a near match is surely a misspelling, not a word that the guide lacks. */
export function isSlip(typed: string, known: string, edits: number): boolean {
  const length = Math.max(typed.length, known.length);
  if (length < MIN_SLIP_LENGTH) return false;
  if (sounds(typed) === sounds(known)) return true;
  // A letter left out or added makes another word less often than a letter changed.
  const allowance = typed.length < known.length ? 2 : Number(typed.length > known.length);
  return typed[0] === known[0] && length + allowance >= (SAFE_LENGTH_BY_EDITS[edits] ?? Infinity);
}
