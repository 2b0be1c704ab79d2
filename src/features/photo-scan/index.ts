export * from './photo-scan';
