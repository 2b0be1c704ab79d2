export * from './photo-source';
