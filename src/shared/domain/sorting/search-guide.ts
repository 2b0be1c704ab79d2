import MiniSearch from 'minisearch';

import { lazy, listItems, type GuideItem } from '../guide';
import { foldText, LANGUAGES } from '../text';
import type { Mark } from './marks';
import { toSortRule, type GuideContext, type SortRule } from './sort-rule';

export const MAX_QUERY_LENGTH = 200;

export interface SearchResult {
  verdict: 'sure' | 'unsure' | 'none';
  /** A handful, best first. With a sure verdict the first is the answer. */
  rules: SortRule[];
  /** Marks that the query names and that say nothing about the bin. */
  marks: Mark[];
}

const guideIndex = lazy(() => {
  const index = new MiniSearch({
    fields: ['text'],
    storeFields: ['text', 'item'],
  });
  const terms = listItems().flatMap((item) =>
    LANGUAGES.flatMap((language) => item[language]).map((term) => ({ text: foldText(term), item })),
  );
  index.addAll(terms.map((term, id) => ({ ...term, id })));
  return index;
});

/** Builds the index ahead of the first search. */
export function prepareSearch(): void {
  guideIndex();
}

/** Throws a RangeError for a query longer than MAX_QUERY_LENGTH. */
export function searchGuide(query: string, context: GuideContext): SearchResult {
  if (query.length > MAX_QUERY_LENGTH) {
    throw new RangeError(`A query has at most ${MAX_QUERY_LENGTH} characters.`);
  }
  const text = foldText(query);
  const hits = guideIndex().search(text, { prefix: true, combineWith: 'AND' });
  const exact = hits.filter((hit) => hit.text === text);
  const items = [...new Set([...exact, ...hits].map((hit) => hit.item as GuideItem))];
  const rules = items.slice(0, 5).map((item) => toSortRule(item, context));
  if (rules.length === 0) return { verdict: 'none', rules, marks: [] };
  return { verdict: exact.length > 0 ? 'sure' : 'unsure', rules, marks: [] };
}
