import { QueryClient } from '@tanstack/react-query';

/** First key element of queries that other apps can outdate. They reload on each foreground. */
export const DEVICE_QUERY_KEY = 'device';

/** First key element of SQLite queries. Only the app's own writes invalidate them. */
export const DATABASE_QUERY_KEY = 'database';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // All data is local, so no query waits for a network or expires by age.
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
