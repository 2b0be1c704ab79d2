export { BAG_STREAM_IDS } from './choose';
export { search, type Hit, type Verdict } from './search';
export { buildIndex, type Searchable, type SearchIndex } from './search-index';
