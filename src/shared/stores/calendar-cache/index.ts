export * from './persistence';
export * from './schedule-query';
