import '../global.css';
import './crypto-polyfill';

import { QueryClientProvider } from '@tanstack/react-query';
import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { type Services, ServicesContext } from '@/shared/services';
import { queryClient } from '@/shared/stores/query-client';

import { routes } from './routes';

export function Root({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <ExpoRoot context={routes} />
      </QueryClientProvider>
    </ServicesContext>
  );
}
