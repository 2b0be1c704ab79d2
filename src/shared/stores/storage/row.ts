import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { diskTurns, keyOf, listRows, queueWrite } from './disk';
import { useStorageStatusStore } from './storage-status.store';

export const STORAGE_VERSION = 1;

const SET_ASIDE = 'set-aside.';
// Android cannot read back a row of 2 MB.
const MAX_CACHE_ROW_LENGTH = 1_500_000;

const envelopeSchema = z.object({ state: z.unknown(), version: z.literal(STORAGE_VERSION) });

export interface RowOptions<State> {
  /** Stored under the key `sortenda.<name>`. */
  name: string;
  schema: z.ZodType<State>;
  /** A lenient schema that rescues the readable parts of a damaged row. */
  salvage?: z.ZodType<State>;
  /** Gives the stored form, where `schema` transforms what it reads. */
  pack?: (state: State) => unknown;
  /** A cache: dropped without a word when damaged, and not stored when too large. */
  refetchable?: boolean;
}

export interface Row<State> {
  /** Never rejects. Gives nothing for a row that is missing or unreadable. */
  read: () => Promise<State | undefined>;
  /** False before the row is read, and after a read that failed. */
  isWritable: () => boolean;
  write: (state: State) => void;
}

function encode<State>(state: State, { pack }: RowOptions<State>): string {
  return JSON.stringify({ state: pack ? pack(state) : state, version: STORAGE_VERSION });
}

function decode<State>(text: string, schema: z.ZodType<State>): State | undefined {
  try {
    return schema.parse(envelopeSchema.parse(JSON.parse(text)).state);
  } catch {
    return undefined;
  }
}

export async function countSetAside(): Promise<number> {
  const setAsideCount = (await listRows(SET_ASIDE)).length;
  useStorageStatusStore.setState({ setAsideCount });
  return setAsideCount;
}

async function setAside(name: string, text: string): Promise<void> {
  const setAsideCount = (await countSetAside()) + 1;
  await AsyncStorage.setItem(keyOf(`${SET_ASIDE}${setAsideCount}.${name}`), text);
  useStorageStatusStore.setState({ setAsideCount });
}

async function readAndRepair<State>(options: RowOptions<State>): Promise<State | undefined> {
  const { name, schema, salvage, refetchable } = options;
  const text = await AsyncStorage.getItem(keyOf(name));
  if (text === null) return undefined;
  const state = decode(text, schema);
  if (state !== undefined) return state;

  if (!refetchable) await setAside(name, text);
  const rescued = salvage && decode(text, salvage);
  if (rescued === undefined) await AsyncStorage.removeItem(keyOf(name));
  else await AsyncStorage.setItem(keyOf(name), encode(rescued, options));
  return rescued;
}

function setLocked(name: string, locked: boolean): void {
  const { lockedRows } = useStorageStatusStore.getState();
  if (lockedRows.includes(name) === locked) return;
  const others = lockedRows.filter((row) => row !== name);
  useStorageStatusStore.setState({ lockedRows: locked ? [...others, name] : others });
}

export function openRow<State>(options: RowOptions<State>): Row<State> {
  const { name, refetchable } = options;
  let wasRead = false;

  async function read(): Promise<State | undefined> {
    try {
      const state = await diskTurns.runExclusive(() => readAndRepair(options));
      setLocked(name, false);
      return state;
    } catch {
      setLocked(name, !refetchable);
      return undefined;
    } finally {
      wasRead = true;
    }
  }

  function isWritable(): boolean {
    return wasRead && !useStorageStatusStore.getState().lockedRows.includes(name);
  }

  function write(state: State): void {
    if (!isWritable()) return;
    const text = encode(state, options);
    if (!refetchable) queueWrite('own', name, text);
    else if (text.length <= MAX_CACHE_ROW_LENGTH) queueWrite('cache', name, text);
  }

  return { read, isWritable, write };
}
