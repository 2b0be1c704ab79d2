export * from './recycle.api';
export * from './zipcodes.api';
