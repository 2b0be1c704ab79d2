export * from './service-error';
export * from './services';
