import { useEffect } from 'react';

import { prepareSearch } from '@/shared/domain/sorting';

/** Builds the index while the user reaches for the keyboard, letting touches in between steps. */
export function usePreparedSearch(): void {
  useEffect(() => {
    const step = (): void => {
      if (!prepareSearch()) timer = setTimeout(step);
    };
    let timer = setTimeout(step);
    return () => clearTimeout(timer);
  }, []);
}
