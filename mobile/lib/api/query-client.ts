import { accountApi } from '@estate/contract';
import { QueryCache, QueryClient, type Query } from '@tanstack/react-query';
import { afterRealTime } from '@/lib/live/live-app';
import { ReplyChecker } from '@/lib/live/reply-checker';
import { personalShelf } from '@/lib/session/personal-storage';
import { keyOf, ReplyCache } from './cache';
import { ApiFailure, hasCode, request } from './http';
import { StoredReplies } from './stored-replies';

export { keyOf, type Pages } from './cache';

const isRefusal = (error: unknown): boolean => error instanceof ApiFailure && !error.isPassing;

const refusals = new WeakMap<object, { error: Error; dataUpdatedAt: number }>();

/** A refusal stands until the next success. Otherwise a fetch that fails offline would bring back what is gone. */
function keepRefusal(error: Error, query: Query<unknown, unknown, unknown>): void {
  const { dataUpdatedAt } = query.state;
  const earlier = refusals.get(query);
  if (isRefusal(error)) refusals.set(query, { error, dataUpdatedAt });
  else if (earlier?.dataUpdatedAt === dataUpdatedAt) query.setState({ error: earlier.error });
}

export const queryClient: QueryClient = new QueryClient({
  queryCache: new QueryCache({
    onError(error, query) {
      keepRefusal(error, query);
      // The caller's membership has changed, and the root navigator follows it.
      if (hasCode(error, 'not_member') || hasCode(error, 'admins_only'))
        void queryClient.invalidateQueries({ queryKey: keyOf(accountApi.me) });
    },
  }),
  defaultOptions: {
    queries: {
      // `request` knows when it is offline, and the socket's return checks what is held.
      networkMode: 'always',
      staleTime: 30_000,
      // What may be read offline must not be collected. Each check bounds what is kept.
      gcTime: Infinity,
      retry: (failures, error) =>
        failures < 1 && error instanceof ApiFailure && error.code === 'server_fault',
    },
    // A write is never queued for later.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

export const cache: ReplyCache = new ReplyCache(queryClient);
export const { editLists, editCached, findListed } = cache;

export const checker: ReplyChecker = new ReplyChecker({ cache, request, after: afterRealTime });
export const { checkSoon } = checker;

export const storedReplies: StoredReplies = new StoredReplies({
  cache,
  shelf: personalShelf('reply'),
  after: afterRealTime,
  // metro.config.js sets it.
  contract: process.env.EXPO_PUBLIC_CONTRACT_HASH ?? '',
  isRefusal,
});
