import { topicOf, type Endpoint, type Page, type Topic } from '@estate/contract';
import { QueryCache, QueryClient, type InfiniteData } from '@tanstack/react-query';
import { ApiFailure, hasCode } from './http';

export type Pages<Item> = InfiniteData<Page<Item>, string | undefined>;

/** With no input, it matches every cached reply of the endpoint. */
export function keyOf(endpoint: Endpoint, input?: object, shape: 'one' | 'pages' = 'one'): unknown[] {
  return input ? [topicOf(endpoint), endpoint.path, shape, input] : [topicOf(endpoint), endpoint.path];
}

export const queryClient = new QueryClient({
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

/** Refetches a topic, or one endpoint, where it is on screen, and marks the rest stale. */
export function refresh(what: Topic | Endpoint): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: typeof what === 'string' ? [what] : keyOf(what) });
}

/** Rewrites the items of every cached list of an endpoint. Items returned as they are keep their identity. */
export function editLists<Item>(endpoint: Endpoint, edit: (items: Item[]) => Item[]): void {
  editCached<Pages<Item>>([...keyOf(endpoint), 'pages'], (data) => ({
    ...data,
    pages: data.pages.map((page) => ({ ...page, items: edit(page.items) })),
  }));
}

/** Unlike `setQueryData`, it leaves what was stale stale, since the edit says nothing about the rest. */
export function editCached<Data>(queryKey: unknown[], edit: (data: Data) => Data): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    const { data, dataUpdatedAt, isInvalidated } = query.state;
    if (data === undefined) continue;
    queryClient.setQueryData(query.queryKey, edit(data as Data), { updatedAt: dataUpdatedAt });
    if (isInvalidated) query.invalidate();
  }
}

/** An item from any cached list of an endpoint, so that its screen opens at once, and offline. */
export function findListed<Item extends { id: string }>(endpoint: Endpoint, id: string): Item | undefined {
  return queryClient
    .getQueriesData<Pages<Item>>({ queryKey: [...keyOf(endpoint), 'pages'] })
    .flatMap(([, data]) => data?.pages.flatMap(({ items }) => items) ?? [])
    .find((item) => item.id === id);
}
