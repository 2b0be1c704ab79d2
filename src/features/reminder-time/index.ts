export * from './reminder-time-field';
