export * from './stream-screen';
