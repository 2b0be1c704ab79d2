export * from './challenge-list';
export * from './challenge-progress';
export * from './open-guide';
