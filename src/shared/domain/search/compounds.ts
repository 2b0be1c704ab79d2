import { isFunctionWord, isPack, isRemains, meaningOf } from './lexicon';
import { wordMeaning, type Word } from './read-words';
import { QUALITY, type Reading } from './reading';
import { entriesWith, isKnown, type SearchIndex } from './search-index';
import { stem } from './stem';

const MIN_PART_LENGTH = 3;
const MIN_LONE_HEAD_LENGTH = 5;
/** These make a new word, not a compound: a "verzekering" is no zekering. */
const PREFIXES = ['be', 'ont', 'ver'];
const JOINTS = ['', 's', 'en', 'n', 'e'];

function isPart(text: string, vocabulary: Set<string>): boolean {
  if (isFunctionWord(text) || PREFIXES.includes(text)) return false;
  return (
    vocabulary.has(stem(text)) || (text.length > MIN_PART_LENGTH && meaningOf(text) !== undefined)
  );
}

function splitIn(text: string, vocabulary: Set<string>, maxParts: number): string[] | undefined {
  for (let cut = MIN_PART_LENGTH; cut <= text.length - MIN_PART_LENGTH; cut++) {
    const head = text.slice(cut);
    if (!isPart(head, vocabulary)) continue;
    const start = text.slice(0, cut);
    const modifier = [start, `${start}n`].find((form) => isPart(form, vocabulary));
    if (modifier) return [modifier, head];
    const parts = maxParts > 2 && splitIn(start, vocabulary, maxParts - 1);
    if (parts) return [...parts, head];
  }
  return undefined;
}

function toWords(compound: Word, parts: string[]): Word[] {
  return parts.map((text, at) => {
    const { role, trait } = wordMeaning(text);
    const key = stem(text);
    // A "flesopener" is no container, and "loodwit" no colour.
    const isNoun = at < parts.length - 1 ? isPack({ role }) : role === 'weak' && !isRemains(key);
    return { ...compound, role: isNoun ? 'noun' : role, trait, text, stem: key };
  });
}

/** "lachgasbus" → lachgas, bus, when the guide knows each part. */
export function splitDutch(word: Word, { vocabulary }: SearchIndex): Word[] | undefined {
  const parts = splitIn(word.text, vocabulary.nl, 3);
  return parts && toWords(word, parts);
}

/** English joins few words, so both must be one item's: a "horseshoe" is no shoe. */
export function splitEnglish(word: Word, index: SearchIndex): Word[] | undefined {
  const parts = splitIn(word.text, index.vocabulary.en, 2);
  const isOneItem = parts && entriesWith(index, parts.map(stem), 'AND').length > 0;
  return isOneItem ? toWords(word, parts) : undefined;
}

/** "kweeperenconfituur" → kweeperen, confituur, though the guide knows only the end. */
export function splitOffHead(word: Word, { vocabulary }: SearchIndex): Word[] {
  for (let cut = MIN_PART_LENGTH; cut <= word.text.length - MIN_PART_LENGTH; cut++) {
    const start = word.text.slice(0, cut);
    const head = word.text.slice(cut);
    const key = stem(head);
    if (!vocabulary.nl.has(key) || PREFIXES.some((prefix) => start.endsWith(prefix))) continue;
    if (key.length >= MIN_LONE_HEAD_LENGTH || isPack(meaningOf(head))) {
      return toWords(word, [start, head]);
    }
  }
  return [];
}

/** The compound that the words make, if the guide has it. */
function join(words: Word[], quality: number, index: SearchIndex): Reading[] {
  const texts = words.map(({ text }) => text);
  const head = texts.pop();
  const modifier = texts.join('');
  const plurals = [`${modifier}${modifier.at(-1)}en`, modifier.replace(/([aeou])\1(.)$/, '$1$2en')];
  const key = [...JOINTS.map((joint) => modifier + joint), ...plurals, stem(modifier)]
    .map((start) => stem(`${start}${head}`))
    .find((compound) => isKnown(index, compound));
  return key && words.every((word) => word.stem !== key) ? [{ key, words, quality }] : [];
}

/** "koffie pads" and "potje van yoghurt" as the compounds that the guide has. */
export function joinings(words: Word[], index: SearchIndex): Reading[] {
  const inOrder = (...parts: Word[]): Reading[] => join(parts, QUALITY.exact, index);
  const reversed = (...parts: Word[]): Reading[] => join(parts, QUALITY.reversed, index);
  return words.flatMap((first, at) => {
    const [second, third] = words.slice(at + 1);
    if (!second || first.negated || second.negated) return [];
    return [
      ...(first.clause === second.clause ? inOrder(first, second) : []),
      ...(first.clause === third?.clause ? inOrder(first, second, third) : []),
      ...(second.text.length > 1 ? reversed(second, first) : []),
      ...(second.clause === third?.clause ? reversed(second, third, first) : []),
    ];
  });
}
