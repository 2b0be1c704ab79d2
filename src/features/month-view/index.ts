export * from './month-view';
