export * from './mark-card';
export * from './mark-symbol';
