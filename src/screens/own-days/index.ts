export * from './own-day-screen';
export * from './own-days-screen';
