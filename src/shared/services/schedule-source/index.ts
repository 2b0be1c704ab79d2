export * from './schedule-source';
