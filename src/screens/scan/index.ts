export * from './scan-screen';
