export { isBag } from './evidence';
export { search, type Verdict } from './search';
export { emptyIndex, extendIndex, type Searchable, type SearchIndex } from './search-index';
