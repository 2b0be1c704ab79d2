export * from './storage-notices';
