import { QueryClient } from '@tanstack/react-query';

export const CACHE_MAX_AGE_MS = 7 * 24 * 60 * 60 * 1000;

/** For screens that socket events update: an event between API processes can be lost silently. */
export const LIVE_REFETCH_INTERVAL_MS = 30_000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 10_000,
        // A query that is garbage-collected also leaves the persisted cache.
        gcTime: CACHE_MAX_AGE_MS,
        // An automatic retry would delay the Retry button beyond the request timeout.
        retry: false,
        refetchOnReconnect: 'always',
        refetchOnWindowFocus: 'always',
      },
      // A paused mutation would look saved and then run at an unexpected time.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
