export * from './own-days.store';
