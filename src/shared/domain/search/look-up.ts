import type { SearchOptions } from 'minisearch';

import { joinCompound, splitCompound, splitOffHead } from './compounds';
import { synonymsOf } from './lexicon';
import type { Word } from './read-words';
import { isKnown, type Entry, type SearchIndex } from './search-index';
import { isSlip, letterSwaps, maxEdits } from './spelling';
import { stem } from './stem';

/** How far a reading can be trusted. A sure answer needs `slip` or better. */
export const QUALITY = {
  exact: 1,
  reversed: 0.95,
  synonym: 0.9,
  slip: 0.85,
  completion: 0.65,
  guess: 0.5,
};

const MIN_PREFIX_LENGTH = 3;

const MIN_TRUSTED_END_LENGTH = 7;
const MAX_COMPLETIONS = 10;

/** A way to take one or more typed words as a word of the guide. */
export interface Reading {
  words: Word[];
  quality: number;
}

export interface LookUp {
  /** The typed words, with unknown compounds split. */
  words: Word[];
  /** By the stem that the guide uses. */
  readings: Map<string, Reading>;
  candidates: Entry[];
}

type Found = [stem: string, reading: Reading];

interface ReadWord {
  words: Word[];
  found: Found[];
}

function stemsNear(index: SearchIndex, text: string, options: SearchOptions): string[] {
  return [...new Set(index.engine.search(text, options).flatMap((hit) => hit.terms))];
}

function corrections(word: Word, index: SearchIndex): Found[] {
  for (let edits = 1; edits <= maxEdits(word.text); edits++) {
    const swapped = letterSwaps(word.text)
      .map(stem)
      .filter((key) => isKnown(index, key));
    const near = swapped.length > 0 ? swapped : stemsNear(index, word.stem, { fuzzy: edits });
    if (near.length === 0) continue;
    return near.map((key) => [
      key,
      { words: [word], quality: isSlip(word.stem, key, edits) ? QUALITY.slip : QUALITY.guess },
    ]);
  }
  return [];
}

/** The shortest words that the last one may be the start of. */
function completions(word: Word, index: SearchIndex): Found[] {
  if (word.text.length < MIN_PREFIX_LENGTH) return [];
  const isWhole = word.role !== 'noun' || isKnown(index, word.stem);
  const qualityOf = (key: string): number => {
    if (isWhole) return QUALITY.guess / 2;
    return key.length === word.text.length + 1 && isSlip(word.text, key, 1)
      ? QUALITY.slip
      : QUALITY.completion;
  };
  return stemsNear(index, word.text, {
    prefix: true,
    boostDocument: (_, key) => Number(key !== word.stem),
  })
    .sort((first, second) => first.length - second.length)
    .slice(0, MAX_COMPLETIONS)
    .map((key) => [key, { words: [word], quality: qualityOf(key) }]);
}

/** "koffie pads" and "potje van yoghurt" as the compounds that the guide has. */
function joinings(words: Word[], index: SearchIndex): Found[] {
  const join = (parts: Word[], quality: number): Found[] => {
    const texts = parts.map((part) => part.text);
    const key = joinCompound(texts.slice(0, -1).join(''), texts.at(-1) ?? '', index);
    return key && parts.every((part) => part.stem !== key)
      ? [[key, { words: parts, quality }]]
      : [];
  };
  return words.flatMap((first, at) => {
    const [second, third] = words.slice(at + 1);
    if (!second || first.negated || second.negated) return [];
    return [
      ...(first.clause === second.clause ? join([first, second], QUALITY.exact) : []),
      ...(first.clause === third?.clause ? join([first, second, third], QUALITY.exact) : []),
      ...(second.text.length > 1 ? join([second, first], QUALITY.reversed) : []),
      ...(second.clause === third?.clause ? join([second, third, first], QUALITY.reversed) : []),
    ];
  });
}

function asTyped(words: Word[]): Found[] {
  return words.flatMap((word): Found[] => [
    [word.stem, { words: [word], quality: QUALITY.exact }],
    ...synonymsOf(word.stem).map((key): Found => [
      key,
      { words: [word], quality: QUALITY.synonym },
    ]),
  ]);
}

function readUnknown(word: Word, completed: Found[], index: SearchIndex): ReadWord {
  const parts = splitCompound(word, index);
  if (parts) {
    const whole = completed.map(([key, { quality }]): Found => [key, { words: parts, quality }]);
    return { words: parts, found: [...asTyped(parts), ...whole] };
  }
  if (completed.length > 0) return { words: [word], found: completed };
  const found = corrections(word, index);
  const isCorrected = found.some(([, { quality }]) => quality === QUALITY.slip);
  const loose = isCorrected ? undefined : splitOffHead(word, index);
  if (!loose) return { words: [word], found };
  // A short end may be chance: "together" is no ether.
  const isTelling = (loose.at(-1)?.stem.length ?? 0) >= MIN_TRUSTED_END_LENGTH;
  const quality = isTelling ? QUALITY.slip : QUALITY.guess;
  return { words: loose, found: loose.map((part) => [part.stem, { words: [part], quality }]) };
}

/** Asks MiniSearch for little: a prefix only for the last word, fuzzy only for unknown ones. */
export function lookUp(typed: Word[], index: SearchIndex): LookUp {
  const joined = joinings(typed, index);
  const read = typed.map((word): ReadWord => {
    const completed = word === typed.at(-1) ? completions(word, index) : [];
    const isJoined = joined.some(([, reading]) => reading.words.includes(word));
    return word.role === 'noun' && !isJoined && !isKnown(index, word.stem)
      ? readUnknown(word, completed, index)
      : { words: [word], found: [...asTyped([word]), ...completed] };
  });
  const words = read.flatMap((each) => each.words);
  const rejoined = words.length > typed.length ? joinings(words, index) : [];

  const readings = new Map<string, Reading>();
  for (const [key, reading] of [...read.flatMap((each) => each.found), ...joined, ...rejoined]) {
    if (reading.quality > (readings.get(key)?.quality ?? 0)) readings.set(key, reading);
  }
  const hits = index.engine.search([...readings.keys()].join(' '));
  const candidates = hits.flatMap((hit) => index.entries.get(hit.id as string) ?? []);
  return { words, readings, candidates };
}
