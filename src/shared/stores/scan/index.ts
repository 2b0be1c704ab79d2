export * from './scan.store';
