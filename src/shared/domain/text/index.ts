export * from './fold-text';
export * from './language';
