export * from './background-refresh';
