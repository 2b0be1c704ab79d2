export * from './reminder-scheduler';
