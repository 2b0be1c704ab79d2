export * from './sort-classifier';
