export * from './belgian-time';
