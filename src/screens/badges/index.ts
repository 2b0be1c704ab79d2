export * from './badges-screen';
