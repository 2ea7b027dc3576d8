import { greetingApi, postApi } from '@estate/contract';
import { useState } from 'react';
import { usePages, type Paged } from './useApi';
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
