import highlights from '@/shared/data/guide/highlights.json';

import type { CategoryId } from '../categories';
import { findItem, listItems, type ItemState } from '../guide';
import { foldText } from '../text';
import { findMarkRule } from './marks';
import { toSortRule, type GuideContext, type SortRule } from './sort-rule';

export function findRule(
  id: string,
  context: GuideContext,
  state?: ItemState,
): SortRule | undefined {
  const item = findItem(id);
  return item ? toSortRule(item, context, state) : findMarkRule(id, context);
}

/** In alphabetical order. */
export function rulesInCategory(category: CategoryId, context: GuideContext): SortRule[] {
  return listItems()
    .filter((item) => item.category === category)
    .map((item) => toSortRule(item, context))
    .map((rule) => ({ rule, name: foldText(rule.itemName) }))
    .sort((first, second) => (first.name < second.name ? -1 : 1))
    .map(({ rule }) => rule);
}

/** What households most often wonder about. */
export function commonRules(context: GuideContext): SortRule[] {
  return highlights.common.flatMap((id) => findRule(id, context) ?? []);
}
