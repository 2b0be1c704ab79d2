export * from './collection';
export * from './collection-days';
export * from './collection-name';
export * from './own-day';
export * from './refresh-policy';
export * from './schedule-schema';
