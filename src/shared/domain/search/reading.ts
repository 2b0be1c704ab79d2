import { synonymsOf } from './lexicon';
import type { Word } from './read-words';

/** How far a reading can be trusted. A sure answer needs `slip` or better. */
export const QUALITY = {
  exact: 1,
  reversed: 0.95,
  synonym: 0.9,
  slip: 0.85,
  completion: 0.65,
  guess: 0.5,
  /** "Pot" as the start of "potgrond", though it is a word already. */
  extension: 0.25,
};

/** A way to take one or more typed words as a word of the guide. */
export interface Reading {
  /** The stem that the guide uses. */
  key: string;
  words: Word[];
  quality: number;
}

export function readAs(word: Word, key: string, quality: number): Reading {
  return { key, words: [word], quality };
}

export function asTyped(word: Word): Reading[] {
  return [
    readAs(word, word.stem, QUALITY.exact),
    ...synonymsOf(word.stem).map((key) => readAs(word, key, QUALITY.synonym)),
  ];
}
