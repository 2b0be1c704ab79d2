import { useEffect, useState } from 'react';

import { newestFirst, type ScanRecord } from '@/shared/domain/rewards';
import { loadHistory, useHistoryStore } from '@/shared/stores/rewards';

interface History {
  status: 'loading' | 'complete' | 'incomplete';
  records: ScanRecord[];
  retry: () => void;
}

export function useHistory(): History {
  const [status, setStatus] = useState<History['status']>('loading');
  const loading = status === 'loading';
  // Pages arrive one by one, and each would draw the screen again.
  const pages = useHistoryStore((read) => (loading ? undefined : read));

  useEffect(() => {
    if (loading) void loadHistory().then((whole) => setStatus(whole ? 'complete' : 'incomplete'));
  }, [loading]);

  return {
    status,
    records: pages ? newestFirst(Object.values(pages).flat()) : [],
    retry: () => setStatus('loading'),
  };
}
