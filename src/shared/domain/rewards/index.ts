export * from './challenge';
export * from './level';
export * from './milestone';
export * from './points';
export * from './recovery';
export * from './rewards';
export * from './scan-record';
