import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';

import type { SortedItem } from '@/shared/domain/rewards';
import { type SaveOutcome, saveSort } from '@/shared/stores/rewards';

/** Saves the item once, however often it is asked. Only a refused save can be tried again. */
export function useSaveSort(item: SortedItem): {
  outcome?: SaveOutcome;
  save: () => Promise<void>;
} {
  const [outcome, setOutcome] = useState<SaveOutcome>();
  // A second tap can come before the next render, so state would be too late.
  const taken = useRef(false);

  async function save(): Promise<void> {
    if (taken.current) return;
    taken.current = true;
    const result = await saveSort({
      ...item,
      id: randomUUID(),
      createdAt: new Date().toISOString(),
    });
    taken.current = result.status === 'saved';
    setOutcome(result);
  }

  return { outcome, save };
}
