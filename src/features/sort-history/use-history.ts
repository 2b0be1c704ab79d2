import { useEffect, useState } from 'react';

import { newestFirst, type ScanRecord } from '@/shared/domain/rewards';
import { loadHistory, useHistoryStore } from '@/shared/stores/rewards';

interface History {
  status: 'loading' | 'complete' | 'incomplete';
  records: ScanRecord[];
  retry: () => void;
}

export function useHistory(): History {
  const pages = useHistoryStore();
  const [status, setStatus] = useState<History['status']>('loading');
  const loading = status === 'loading';

  useEffect(() => {
    if (loading) void loadHistory().then((whole) => setStatus(whole ? 'complete' : 'incomplete'));
  }, [loading]);

  return {
    status,
    records: loading ? [] : newestFirst(Object.values(pages).flat()),
    retry: () => setStatus('loading'),
  };
}
