export * from './record-list';
export * from './use-history';
export * from './use-undoable-delete';
