export { ITEM_STATES, type ItemState, type RuleScope } from '../guide';
export * from './answer-photo';
export * from './browse';
export * from './classification';
export * from './local-container';
export { listMarks, type Mark, type MarkGroup, type MarkId } from './marks';
export { MAX_QUERY_LENGTH, prepareSearch, searchGuide } from './search-guide';
export type { GuideContext, SortOutcome, SortRule } from './sort-rule';
export * from './stream-contents';
