export * from './history-screen';
