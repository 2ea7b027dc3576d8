import { QueryCache, QueryClient } from '@tanstack/react-query';
import { ReplyCache } from './cache';
import { ApiFailure, hasCode } from './http';

export { keyOf, type Pages } from './cache';

export const queryClient: QueryClient = new QueryClient({
  queryCache: new QueryCache({
    // The caller's standing has changed, and the root navigator follows it.
    onError(error) {
      if (hasCode(error, 'not_member') || hasCode(error, 'admins_only')) void refresh('me');
    },
  }),
  defaultOptions: {
    queries: {
      // `request` knows when it is offline, and the socket's return refreshes what is on screen.
      networkMode: 'always',
      staleTime: 30_000,
      // What may be read offline must not be collected. `persistence.ts` bounds what is stored.
      gcTime: Infinity,
      retry: (failures, error) =>
        failures < 1 && error instanceof ApiFailure && error.code === 'server_fault',
    },
    // A write is never queued for later.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

export const cache: ReplyCache = new ReplyCache(queryClient);
export const { refresh, editLists, editCached, findListed } = cache;
