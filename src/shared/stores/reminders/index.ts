export * from './reminder-settings.store';
export * from './reminder-status.store';
