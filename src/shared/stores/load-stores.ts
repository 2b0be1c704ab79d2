import { useProfileStore } from './profile';

/** Reads what the first screen needs. */
export async function loadStores(): Promise<void> {
  await useProfileStore.load();
}
