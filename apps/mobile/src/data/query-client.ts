import { QueryClient } from '@tanstack/react-query';
import { hasStatus, isRefusal, waitAfter } from './errors';

const MAX_RETRIES = 2;

export const queryClient = new QueryClient({
  defaultOptions: {
    // A device that calls itself offline may still reach its server, so the first try is always made.
    queries: {
      networkMode: 'offlineFirst',
      staleTime: 10_000,
      retry: (failures, error) =>
        failures < MAX_RETRIES && !isRefusal(error) && !hasStatus(error, 401) && !hasStatus(error, 429),
      retryDelay: (failures, error) => Math.max(1000 * 2 ** failures, waitAfter(error)),
    },
    // What may wait for the network goes through the outbox. A form fails at once and keeps its text.
    mutations: { networkMode: 'always' },
  },
});
