export * from './item-shortcuts';
export * from './search-results';
export * from './use-prepared-search';
