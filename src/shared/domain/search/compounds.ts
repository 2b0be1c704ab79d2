import { isFunctionWord, isPack, meaningOf } from './lexicon';
import { wordMeaning, type Word } from './read-words';
import { isKnown, type SearchIndex } from './search-index';
import { stem } from './stem';

const MIN_PART_LENGTH = 3;
const MIN_LONE_HEAD_LENGTH = 5;
const JOINTS = ['', 's', 'en', 'n', 'e'];

function isPart(text: string, vocabulary: Set<string>): boolean {
  if (isFunctionWord(text)) return false;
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
    // A "flesopener" is no container.
    const isModifier = at < parts.length - 1 && isPack({ role });
    return { ...compound, role: isModifier ? 'noun' : role, trait, text, stem: stem(text) };
  });
}

/** "lachgasbus" → lachgas, bus, when the guide knows each part in one language. */
export function splitCompound(word: Word, { vocabulary }: SearchIndex): Word[] | undefined {
  const parts = splitIn(word.text, vocabulary.nl, 3) ?? splitIn(word.text, vocabulary.en, 2);
  return parts && toWords(word, parts);
}

/** "kweeperenconfituur" → kweeperen, confituur, though the guide knows only the end. */
export function splitOffHead(word: Word, { vocabulary }: SearchIndex): Word[] | undefined {
  for (let cut = MIN_PART_LENGTH; cut <= word.text.length - MIN_PART_LENGTH; cut++) {
    const head = word.text.slice(cut);
    const isTelling = stem(head).length >= MIN_LONE_HEAD_LENGTH || isPack(meaningOf(head));
    if (isTelling && vocabulary.nl.has(stem(head)))
      return toWords(word, [word.text.slice(0, cut), head]);
  }
  return undefined;
}

/** The stem of the compound that two words make, if the guide has it. */
export function joinCompound(
  modifier: string,
  head: string,
  index: SearchIndex,
): string | undefined {
  const plurals = [`${modifier}${modifier.at(-1)}en`, modifier.replace(/([aeou])\1(.)$/, '$1$2en')];
  return [...JOINTS.map((joint) => modifier + joint), ...plurals, stem(modifier)]
    .map((start) => stem(start + head))
    .find((key) => isKnown(index, key));
}
