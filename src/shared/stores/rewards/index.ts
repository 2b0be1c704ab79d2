export { useHistoryStore } from './history.store';
export * from './ledger';
export * from './rewards.store';
