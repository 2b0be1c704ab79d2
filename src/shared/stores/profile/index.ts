export * from './profile.store';
