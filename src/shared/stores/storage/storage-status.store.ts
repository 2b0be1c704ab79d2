import { create } from 'zustand';

interface StorageStatus {
  /** How many damaged or newer rows are kept aside. */
  setAsideCount: number;
  /** Rows that could be neither read nor copied. They are left alone until a read succeeds. */
  lockedRows: string[];
  /** Changes wait in memory for the next attempt. */
  writeFailed: boolean;
}

export const useStorageStatusStore = create<StorageStatus>(() => ({
  setAsideCount: 0,
  lockedRows: [],
  writeFailed: false,
}));
