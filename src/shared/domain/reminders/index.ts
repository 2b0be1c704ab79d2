export * from './plan-reminders';
export * from './reminder';
export * from './reminder-setting';
