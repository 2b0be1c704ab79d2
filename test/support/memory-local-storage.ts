/** Gives Node the `localStorage` that AsyncStorage's browser build writes to. Returns the undoing. */
export function installLocalStorage(rows = new Map<string, string>()): () => void {
  const localStorage: Storage = {
    get length() {
      return rows.size;
    },
    key: (index) => [...rows.keys()][index] ?? null,
    getItem: (key) => rows.get(key) ?? null,
    setItem: (key, value) => rows.set(key, value),
    removeItem: (key) => rows.delete(key),
    clear: () => rows.clear(),
  };
  Reflect.set(globalThis, 'window', { localStorage });
  return () => Reflect.deleteProperty(globalThis, 'window');
}
