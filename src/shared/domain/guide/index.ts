export * from './advice';
export * from './guide-item';
export * from './items';
export * from './lazy';
