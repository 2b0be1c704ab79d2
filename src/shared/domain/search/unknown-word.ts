import type { Language } from '../text';
import { splitDutch, splitEnglish, splitOffHead } from './compounds';
import type { Word } from './read-words';
import { asTyped, QUALITY, readAs, type Reading } from './reading';
import type { SearchIndex } from './search-index';
import { corrections } from './spelling';

/** A shorter end may be chance: "together" is no ether. */
const MIN_TELLING_END_LENGTH = 7;
/** A shorter word may fit another language by chance: a "tearoom" holds no Dutch room. */
const MIN_FOREIGN_LENGTH = 9;

export interface ReadWord {
  /** The word, or its parts if it is a compound. */
  words: Word[];
  readings: Reading[];
}

/** The likeliest sense comes first: a compound, half a word, a slip, then a known end. */
function interpret(word: Word, completed: Reading[], index: SearchIndex): ReadWord {
  const parts = splitDutch(word, index) ?? splitEnglish(word, index);
  if (parts) {
    const whole = completed.map((reading) => ({ ...reading, words: parts }));
    return { words: parts, readings: [...parts.flatMap(asTyped), ...whole] };
  }
  if (completed.length > 0) return { words: [word], readings: completed };

  const corrected = corrections(word, index);
  const isSlip = corrected.some(({ quality }) => quality === QUALITY.slip);
  const [start, head] = isSlip ? [] : splitOffHead(word, index);
  if (!start || !head) return { words: [word], readings: corrected };
  const quality = head.stem.length >= MIN_TELLING_END_LENGTH ? QUALITY.slip : QUALITY.guess;
  const words = [start, head];
  return { words, readings: words.map((part) => readAs(part, part.stem, quality)) };
}

/** What a word that the guide lacks may stand for, in a query in this language. */
export function readUnknown(
  word: Word,
  completed: Reading[],
  language: Language,
  index: SearchIndex,
): ReadWord {
  const { words, readings } = interpret(word, completed, index);
  const doubtForeign = (reading: Reading): Reading =>
    word.text.length >= MIN_FOREIGN_LENGTH || index.vocabulary[language].has(reading.key)
      ? reading
      : { ...reading, quality: Math.min(reading.quality, QUALITY.completion) };
  return { words, readings: readings.map(doubtForeign) };
}
