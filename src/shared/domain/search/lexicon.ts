import words from '@/shared/data/guide/words.json';

import { lazy, type ItemState } from '../guide';
import { stem, tokenize } from './stem';

/** What a query can say about an item: one of its states, or something that overrules them. */
export type Trait = ItemState | 'compostable' | 'gas-fired' | 'outer-film' | 'oversize';

/**
 * `filler` means nothing, and `weak` (colours, rooms, shops) only as part of an item's term.
 * `about`, `with` and `not` tie the next words to the item. A `container` takes its bin from
 * what it held, and a `wrapping` is a container that can only be packaging. Any other word is a
 * `noun`; the few that are listed look like another role's.
 */
type Role = keyof typeof words.roles | 'trait';

export interface Meaning {
  role: Role;
  trait?: Trait;
}

export const LONGEST_PHRASE = 5;

const INFLECTED_ROLES: readonly Role[] = ['weak', 'container', 'wrapping', 'trait'];

const FUNCTION_ROLES: readonly Role[] = ['filler', 'about', 'with', 'not'];

function toStems(list: string): string[] {
  return tokenize(list).map(stem);
}

const lexicon = lazy(() => {
  const byText = new Map<string, Meaning>();
  const byStem = new Map<string, Meaning>();
  const add = (lists: Record<string, string>, meaning: Meaning): void => {
    for (const entry of Object.values(lists).flatMap((list) => list.split(','))) {
      const text = tokenize(entry).join(' ');
      byText.set(text, meaning);
      if (INFLECTED_ROLES.includes(meaning.role)) byStem.set(stem(text), meaning);
    }
  };
  for (const [role, lists] of Object.entries(words.roles)) add(lists, { role: role as Role });
  for (const [trait, lists] of Object.entries(words.traits)) {
    add(lists, { role: 'trait', trait: trait as Trait });
  }
  return {
    byText,
    byStem,
    synonyms: words.synonyms.map(toStems),
    compoundEnds: words.compoundEnds.map(toStems),
  };
});

/** The meaning of a folded word or phrase, if it is more than an item's name. */
export function meaningOf(text: string): Meaning | undefined {
  const { byText, byStem } = lexicon();
  return byText.get(text) ?? byStem.get(stem(text));
}

/** Articles, prepositions and the like, which the index leaves out. */
export function isFunctionWord(text: string): boolean {
  return FUNCTION_ROLES.includes(lexicon().byText.get(text)?.role ?? 'noun');
}

export function isPack(word: Meaning | undefined): boolean {
  return word?.role === 'container' || word?.role === 'wrapping';
}

/** The stems that can stand for this one in any term. */
export function synonymsOf(key: string): string[] {
  return lexicon().synonyms.find((group) => group.includes(key)) ?? [];
}

/** The stem with each end that means the same: "lastoestel" as "lasapparaat". */
export function withOtherEnds(key: string): string[] {
  return lexicon().compoundEnds.flatMap((ends) => {
    const own = ends.find((end) => key.endsWith(end));
    return own ? ends.map((end) => key.slice(0, -own.length) + end) : [];
  });
}

function listedIn(...lists: string[]): (key: string) => boolean {
  const keys = lazy(() => new Set(lists.flatMap(toStems)));
  return (key) => keys().has(key);
}

/** A lid, label or handle, which does not change the bin of the item that it comes with. */
export const isFitting = listedIn(words.fittings);

/** A powder, gel or liquid, which is whatever it is made of. */
export const isForm = listedIn(words.forms);

/** A word with many senses: a "sheet" is linen, but a "plywood sheet" is not. */
export const isVague = listedIn(words.vague, words.forms);

/** A compound's end that leaves the thing what it is: "verfresten", unlike "verfwinkel". */
export const isRemains = listedIn(words.remains);
