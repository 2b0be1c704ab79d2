export { isBag } from './evidence';
export { search, type Verdict } from './search';
export { buildIndex, type Searchable, type SearchIndex } from './search-index';
