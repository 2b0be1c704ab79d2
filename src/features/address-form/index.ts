export * from './address-step';
export * from './use-address-form';
