export * from './calendar-screen';
