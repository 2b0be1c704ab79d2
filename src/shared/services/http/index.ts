export * from './http-client';
export * from './https-url';
export * from './read-json';
