export * from './own-day-fields';
export * from './use-own-day-form';
