import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { persist } from 'zustand/middleware';

import { onErase } from './disk';
import { openRow, type Row, type RowOptions, STORAGE_VERSION } from './row';

type StoredStore<State> = UseBoundStore<StoreApi<State>> &
  Pick<Row<State>, 'isWritable'> & {
    /** Reads the row once, however often it is called. Await it before changing the state. */
    load: () => Promise<void>;
  };

/** A zustand store whose whole state is kept in one row. */
export function createStoredStore<State extends object>({
  initial,
  ...options
}: RowOptions<State> & { initial: NoInfer<State> }): StoredStore<State> {
  const row = openRow(options);
  const store = create(
    persist<State>(() => initial, {
      name: options.name,
      version: STORAGE_VERSION,
      skipHydration: true,
      storage: {
        getItem: async () => {
          const state = await row.read();
          return state ? { state } : null;
        },
        setItem: (_name, { state }) => row.write(state),
        removeItem: () => row.write(initial),
      },
    }),
  );
  onErase(() => store.setState(initial, true));

  let loading: Promise<void> | undefined;
  return Object.assign(store, {
    isWritable: row.isWritable,
    load: () => (loading ??= store.persist.rehydrate()),
  });
}
