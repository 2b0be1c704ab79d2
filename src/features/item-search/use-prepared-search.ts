import { useEffect } from 'react';

import { prepareSearch } from '@/shared/domain/sorting';

/** Builds the index in idle moments, so that it is there by the time the keyboard is. */
export function usePreparedSearch(): void {
  useEffect(() => {
    const step = (): void => {
      if (!prepareSearch()) task = requestIdleCallback(step);
    };
    let task = requestIdleCallback(step);
    return () => cancelIdleCallback(task);
  }, []);
}
