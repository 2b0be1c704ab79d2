export * from './badge-grid';
