export * from './drop-points.store';
