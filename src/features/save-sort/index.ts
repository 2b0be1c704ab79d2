export * from './save-sort-button';
