export * from './collection';
export * from './collection-name';
export * from './own-day';
export * from './schedule-schema';
