import type { Language } from '../text';
import { joinings } from './compounds';
import type { Word } from './read-words';
import { asTyped, type Reading } from './reading';
import { entriesWith, isKnown, type Entry, type SearchIndex } from './search-index';
import { completions } from './spelling';
import { readUnknown, type ReadWord } from './unknown-word';

export interface LookUp {
  /** The typed words, with unknown compounds split. */
  words: Word[];
  /** The best reading for each key. */
  readings: Map<string, Reading>;
  candidates: Entry[];
}

/** Asks MiniSearch for little: a prefix only for the last word, fuzzy only for unknown ones. */
export function lookUp(typed: Word[], language: Language, index: SearchIndex): LookUp {
  const joined = joinings(typed, index);
  const read = typed.map((word): ReadWord => {
    const completed = word === typed.at(-1) ? completions(word, index) : [];
    const isJoined = joined.some(({ words }) => words.includes(word));
    return word.role === 'noun' && !isJoined && !isKnown(index, word.stem)
      ? readUnknown(word, completed, language, index)
      : { words: [word], readings: [...asTyped(word), ...completed] };
  });
  const words = read.flatMap((each) => each.words);

  const readings = new Map<string, Reading>();
  for (const reading of [...read.flatMap((each) => each.readings), ...joined]) {
    const { key, quality } = reading;
    if (quality > (readings.get(key)?.quality ?? 0)) readings.set(key, reading);
  }
  return { words, readings, candidates: entriesWith(index, [...readings.keys()], 'OR') };
}
