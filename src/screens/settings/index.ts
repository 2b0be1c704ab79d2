export * from './about-screen';
export * from './address-screen';
export * from './association-screen';
export * from './settings-screen';
