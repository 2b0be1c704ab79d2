import AsyncStorage from '@react-native-async-storage/async-storage';
import { Mutex } from 'async-mutex';

import { useStorageStatusStore } from './storage-status.store';

const KEY_PREFIX = 'sortenda.';

/** Reads, writes and erasing take turns, in the order in which they were asked for. */
export const diskTurns = new Mutex();

// Two batches, so that a cache that does not fit never holds up the household's own data.
const unwritten = { own: new Map<string, string>(), cache: new Map<string, string>() };
const eraseListeners: (() => void)[] = [];
let erased = false;

export function keyOf(name: string): string {
  return KEY_PREFIX + name;
}

export async function listRows(namePrefix = ''): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys
    .filter((key) => key.startsWith(keyOf(namePrefix)))
    .map((key) => key.slice(KEY_PREFIX.length));
}

async function writeBatch(batch: Map<string, string>): Promise<void> {
  const rows = [...batch];
  if (rows.length === 0) return;
  batch.clear();
  try {
    await AsyncStorage.multiSet(rows);
  } catch (error) {
    for (const [key, text] of rows) if (!batch.has(key)) batch.set(key, text);
    throw error;
  }
}

/** Writes all that waits, earlier failures included, and tells whether it is now stored. */
export function flushStorage(): Promise<boolean> {
  return diskTurns.runExclusive(async () => {
    const results = await Promise.allSettled(Object.values(unwritten).map(writeBatch));
    const writeFailed = results.some(({ status }) => status === 'rejected');
    useStorageStatusStore.setState({ writeFailed });
    return !writeFailed;
  });
}

/** A turn never starts synchronously, so the writes of one tick share a `multiSet`. */
export function queueWrite(batch: keyof typeof unwritten, name: string, text: string): void {
  if (erased) return;
  unwritten[batch].set(keyOf(name), text);
  void flushStorage();
}

export function removeCacheRow(name: string): Promise<void> {
  unwritten.cache.delete(keyOf(name));
  return diskTurns.runExclusive(() => AsyncStorage.removeItem(keyOf(name)));
}

/** For whatever holds a copy of stored data in memory. Stored stores are reset without it. */
export function onErase(forget: () => void): void {
  eraseListeners.push(forget);
}

/**
 * Removes every row and resets every store. Work still in flight cannot write back, as nothing is
 * stored again until there is a new profile. Rejects when the rows could not be removed.
 */
export function eraseStorage(): Promise<void> {
  return diskTurns.runExclusive(async () => {
    const names = await listRows();
    if (names.length > 0) await AsyncStorage.multiRemove(names.map(keyOf));
    erased = true;
    for (const batch of Object.values(unwritten)) batch.clear();
    useStorageStatusStore.setState(useStorageStatusStore.getInitialState());
    for (const forget of eraseListeners) forget();
  });
}

export function resumeStorage(): void {
  erased = false;
}
