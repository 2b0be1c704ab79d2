export * from './address';
export * from './address-input';
export * from './association';
export * from './describe-home';
export * from './local-name';
export * from './municipality';
