import { accountApi, greetingApi, offerApi, postApi } from '@estate/contract';
import { useState } from 'react';
import { queryClient } from '@/lib/api/query-client';
import { firstReplies } from '@/lib/device/first-replies';
import { pagesQuery, resourceQuery, usePages, type Paged } from './useApi';
import { useParkingSummary } from './useParking';

/**
 * Keeps a first load of posts back until all that stands above them has answered or failed, so that nothing
 * pushes them down. Cached posts never wait.
 */
export function useWaitsForHighlights(posts: Paged<unknown>['query']): boolean {
  const above = [
    usePages(postApi.important, {}).query,
    usePages(greetingApi.newcomers, {}).query,
    useParkingSummary(),
  ];
  const [waits, setWaits] = useState(posts.data === undefined);
  if (waits && above.every(({ data, isFetched }) => data !== undefined || isFetched)) setWaits(false);
  return waits;
}

/** Puts what public/first-requests.js asked for into the cache, so that the Feed's first frame has its posts. */
export function cacheFirstReplies(): void {
  if (!firstReplies.wereAsked()) return;
  void queryClient.prefetchQuery(resourceQuery(accountApi.me, {}));
  void queryClient.prefetchQuery(resourceQuery(offerApi.summary, {}));
  for (const list of [postApi.list, postApi.important, greetingApi.newcomers])
    void queryClient.prefetchInfiniteQuery(pagesQuery(list, {}));
}
