export * from './drop-point-source';
