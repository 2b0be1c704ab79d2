export * from './metals';
export * from './tokens';
