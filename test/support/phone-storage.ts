import * as zod from 'zod';

export const row = (state, version = 1) => JSON.stringify({ state, version });

/** A phone's storage, with faults to switch on. As on Android, a `multiSet` is all or nothing. */
export function createPhone(initialRows = {}) {
  const rows = { ...initialRows };
  const faults = { read: undefined, write: undefined, remove: undefined };
  const log = { reads: [], writes: [] };

  async function reach(operation, keys) {
    await new Promise(setImmediate);
    if (keys.some((key) => faults[operation]?.test(key))) throw new Error(`Cannot ${operation}`);
  }

  const storage = {
    getAllKeys: async () => Object.keys(rows),
    async getItem(key) {
      await reach('read', [key]);
      log.reads.push(key);
      return rows[key] ?? null;
    },
    async multiSet(pairs) {
      const batch = Object.fromEntries(pairs);
      await reach('write', Object.keys(batch));
      log.writes.push(Object.keys(batch));
      Object.assign(rows, batch);
    },
    async multiRemove(keys) {
      await reach('remove', keys);
      keys.forEach((key) => delete rows[key]);
    },
    setItem: (key, text) => storage.multiSet([[key, text]]),
    removeItem: (key) => storage.multiRemove([key]),
  };

  /** Starts the app afresh on these rows: whatever is required next has nothing in memory. */
  function start() {
    jest.resetModules();
    jest.doMock('@react-native-async-storage/async-storage', () => storage);
    // It holds no state and is slow to load.
    jest.doMock('zod', () => zod);
    return { ...require('@/shared/stores/storage'), ...require('@/shared/stores/rewards') };
  }

  return { rows, faults, log, start };
}
