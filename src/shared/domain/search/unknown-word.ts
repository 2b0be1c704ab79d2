import type { Language } from '../text';
import { splitDutch, splitEnglish, splitOffHead } from './compounds';
import { withOtherEnds } from './lexicon';
import type { Word } from './read-words';
import { asTyped, QUALITY, readAs, type Reading } from './reading';
import { isKnown, type SearchIndex } from './search-index';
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

function asSynonym(word: Word, index: SearchIndex): ReadWord | undefined {
  const key = withOtherEnds(word.stem).find((other) => isKnown(index, other));
  return key ? { words: [word], readings: [readAs(word, key, QUALITY.synonym)] } : undefined;
}

function asCompound(words: Word[], completed: Reading[]): ReadWord {
  const whole = completed.map((reading) => ({ ...reading, words }));
  return { words, readings: [...words.flatMap(asTyped), ...whole] };
}

/** A sure slip comes before a known end, and a known end before a guess at the spelling. */
function asNearestWord(word: Word, index: SearchIndex): ReadWord {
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
  const synonym = asSynonym(word, index);
  if (synonym) return synonym;

  const mayBeForeign = word.text.length >= MIN_FOREIGN_LENGTH;
  const dutch = language === 'nl' || mayBeForeign ? splitDutch(word, index) : undefined;
  const parts = dutch ?? splitEnglish(word, index);
  if (parts) return asCompound(parts, completed);

  const { words, readings } =
    completed.length > 0 ? { words: [word], readings: completed } : asNearestWord(word, index);
  const doubtForeign = (reading: Reading): Reading =>
    mayBeForeign || index.vocabulary[language].has(reading.key)
      ? reading
      : { ...reading, quality: Math.min(reading.quality, QUALITY.completion) };
  return { words, readings: readings.map(doubtForeign) };
}
