import { QueryClient } from '@tanstack/react-query';

// Offline, a request fails at once with its cause, rather than waiting unseen for a network.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always' },
  },
});
