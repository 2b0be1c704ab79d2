import marks from '@/shared/data/marks.json';

import type { CategoryId } from '../categories';
import type { Searchable } from '../search';
import type { SortStreamId } from '../streams';
import type { Localized } from '../text';
import type { GuideContext, SortRule } from './sort-rule';

export type MarkId = keyof typeof marks;
export type MarkGroup = 'material' | 'hazard' | 'other';

/** A code or symbol on a product, and what it means in Belgium. */
export interface Mark {
  id: MarkId;
  group: MarkGroup;
  /** As printed: `5 PP`, `84 C/PAP`, `GHS06`. */
  code?: string;
  name: string;
  meaning: string;
  /** Absent where the mark says nothing about the bin. */
  streamId?: SortStreamId;
}

/** The first term of a language is the mark's name. */
interface StoredMark extends Localized<string[]> {
  group: MarkGroup;
  code?: string;
  /** Other abbreviations printed with a material code's number. */
  aliases?: string[];
  meaning: Localized;
  bin?: { streamId: SortStreamId; category: CategoryId };
}

const LAST_PLASTIC_CODE = 7;
const MARKS = marks as Record<MarkId, StoredMark>;

function toMark(id: MarkId, { language }: GuideContext): Mark {
  const { group, code, meaning, bin, [language]: terms } = MARKS[id];
  return {
    id,
    group,
    code,
    name: terms[0] ?? id,
    meaning: meaning[language],
    streamId: bin?.streamId,
  };
}

export function listMarks(context: GuideContext): Mark[] {
  return Object.keys(MARKS)
    .filter(isMarkId)
    .map((id) => toMark(id, context));
}

function isMarkId(id: string): id is MarkId {
  return Object.hasOwn(MARKS, id);
}

export function findMarkRule(id: string, context: GuideContext): SortRule | undefined {
  if (!isMarkId(id)) return undefined;
  const { bin, [context.language]: terms } = MARKS[id];
  if (!bin) return undefined;
  const { code, name, meaning } = toMark(id, context);
  return {
    ...bin,
    id,
    associationId: context.place.associationId,
    itemName: code ? `${name} (${code})` : name,
    keywords: terms.slice(1),
    note: meaning,
    scope: 'national',
    checkLocally: false,
    otherOutcomes: [],
  };
}

export function findMark(id: string, context: GuideContext): Mark | undefined {
  return isMarkId(id) ? toMark(id, context) : undefined;
}

function codeTerms({ group, code, aliases = [] }: StoredMark): string[] {
  if (!code) return [];
  if (group !== 'material') return [code];
  const number = parseInt(code, 10);
  const names = [
    ...aliases,
    'code',
    ...(number <= LAST_PLASTIC_CODE ? ['plastic', 'plastique'] : []),
  ];
  return [code, code.replace('C/', ''), ...names.map((alias) => `${number} ${alias}`)];
}

export function searchableMarks(): Searchable[] {
  return Object.entries(MARKS).map(([id, mark]) => ({
    id,
    nl: mark.nl,
    fr: mark.fr,
    en: [...mark.en, ...codeTerms(mark)],
    states: [],
    hazard: mark.group === 'hazard',
  }));
}
