export * from './collection-list';
export * from './day-card';
export * from './next-collection-card';
