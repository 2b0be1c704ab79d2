import { casesOf, lazy, listItems } from '../guide';
import {
  emptyIndex,
  extendIndex,
  search,
  type Searchable,
  type SearchIndex,
  type Verdict,
} from '../search';
import type { Language } from '../text';
import { findRule } from './browse';
import { findMark, searchableMarks, type Mark } from './marks';
import type { GuideContext, SortRule } from './sort-rule';

export const MAX_QUERY_LENGTH = 200;

const ITEMS_PER_STEP = 20;

export interface SearchResult {
  verdict: Verdict;
  /** A handful, best first. With a sure verdict the first is the answer. */
  rules: SortRule[];
  /** Marks that the query names and that say nothing about the bin. */
  marks: Mark[];
}

export function listSearchables(): Searchable[] {
  const items = listItems().map((item) => ({
    ...item,
    states: casesOf(item).flatMap(({ state }) => state ?? []),
  }));
  return [...items, ...searchableMarks()];
}

const indexing = lazy(() => ({ index: emptyIndex(), waiting: listSearchables() }));

/**
 * Builds a little of the index ahead of the first search, since all of it at once would freeze the
 * screen. Tells whether the index is complete.
 */
export function prepareSearch(): boolean {
  const { index, waiting } = indexing();
  extendIndex(index, waiting.splice(0, ITEMS_PER_STEP));
  return waiting.length === 0;
}

function guideIndex(): SearchIndex {
  const { index, waiting } = indexing();
  extendIndex(index, waiting.splice(0));
  return index;
}

export function searchIn(
  index: SearchIndex,
  query: string,
  context: GuideContext,
  likelyLanguage = context.language,
): SearchResult {
  const { verdict, hits } = search(index, query, {
    language: likelyLanguage,
    streamOf: ({ id, state }) => findRule(id, context, state)?.streamId,
  });
  const rules = hits.flatMap(({ id, state }) => findRule(id, context, state) ?? []);
  const marks = hits
    .flatMap(({ id }) => findMark(id, context) ?? [])
    .filter((mark) => !mark.streamId);
  if (verdict !== 'sure') return { verdict, rules, marks };
  // The Green Dot is found for certain, but that settles no bin.
  return marks[0] && marks[0].id === hits[0]?.id
    ? { verdict: 'unsure', rules: [], marks: [marks[0]] }
    : { verdict, rules, marks: [] };
}

/**
 * Takes any of the three languages; a word that two share is read in the likely one, by default
 * the app's. Throws a RangeError for a query longer than MAX_QUERY_LENGTH.
 */
export function searchGuide(
  query: string,
  context: GuideContext,
  likelyLanguage?: Language,
): SearchResult {
  if (query.length > MAX_QUERY_LENGTH) {
    throw new RangeError(`A query has at most ${MAX_QUERY_LENGTH} characters.`);
  }
  return searchIn(guideIndex(), query, context, likelyLanguage);
}
