export * from './drop-point';
