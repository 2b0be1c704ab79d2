export * from './level-card';
