export * from './belgian-time';
export * from './plain-date';
