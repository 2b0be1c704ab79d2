export * from './system-links';
