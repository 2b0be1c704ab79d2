export { createCacheStorage } from './cache-storage';
export { eraseStorage, flushStorage, listRows, onErase, resumeStorage } from './disk';
export * from './notices.store';
export { readableItems } from './readable-items';
export { openRow, type Row } from './row';
export { useStorageStatusStore } from './storage-status.store';
export { createStoredStore } from './stored-store';
