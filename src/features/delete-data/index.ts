export * from './delete-data-row';
