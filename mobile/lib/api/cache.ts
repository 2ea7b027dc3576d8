import { topicOf, type Endpoint, type Page } from '@estate/contract';
import type { InfiniteData, Query, QueryClient, QueryFilters } from '@tanstack/react-query';
import { dequal } from 'dequal';

export type Pages<Item> = InfiniteData<Page<Item>, string | undefined>;

/** With no input, it matches every cached reply of the endpoint. */
export function keyOf(endpoint: Endpoint, input?: object, shape: 'one' | 'pages' = 'one'): unknown[] {
  return input ? [topicOf(endpoint), endpoint.path, shape, input] : [topicOf(endpoint), endpoint.path];
}

/** Matches every cached list of the endpoint. */
export const listsOf = (endpoint: Endpoint): unknown[] => [...keyOf(endpoint), 'pages'];

/** Matches every cached reply of these endpoints. */
export const underPaths = (paths: string[]): QueryFilters => ({
  predicate: ({ queryKey }) => paths.includes(queryKey[1] as string),
});

export const itemsOf = <Item>(data: Pages<Item> | undefined): Item[] =>
  data?.pages.flatMap(({ items }) => items) ?? [];

export function editPages<Item>(data: Pages<Item>, edit: (items: Item[]) => Item[]): Pages<Item> {
  return { ...data, pages: data.pages.map((page) => ({ ...page, items: edit(page.items) })) };
}

export const isFetching = ({ state }: Query): boolean => state.fetchStatus === 'fetching';

/** The server's replies in one QueryClient. */
export class ReplyCache {
  constructor(readonly client: QueryClient) {}

  find = (queryKey: unknown[] = []): Query[] => this.client.getQueryCache().findAll({ queryKey });

  /** False once the query has been dropped, as on signing out. */
  holds = (query: Query): boolean => this.client.getQueryCache().get(query.queryHash) === query;

  /** Rewrites the items of every cached list of an endpoint. Items returned as they are keep their identity. */
  editLists = <Item>(endpoint: Endpoint, edit: (items: Item[]) => Item[]): void =>
    this.editCached<Pages<Item>>(listsOf(endpoint), (data) => editPages(data, edit));

  /** Unlike `setQueryData`, it leaves what was stale or refused as it was, since the edit says nothing about the rest. */
  editCached = <Data>(queryKey: unknown[], edit: (data: Data) => Data): void => {
    for (const query of this.find(queryKey)) this.editQuery(query, edit);
  };

  /** Edits now, and again after a fetch that is under way, whose answer may be older. The edit must bear repeating. */
  applyEvent = <Data>(queryKey: unknown[], edit: (data: Data) => Data): void => {
    for (const query of this.find(queryKey)) {
      this.editQuery(query, edit);
      if (isFetching(query)) void Promise.allSettled([query.promise]).then(() => this.editQuery(query, edit));
    }
  };

  /** An item from any cached list of an endpoint, so that its screen opens at once, and offline. */
  findListed = <Item extends { id: string }>(endpoint: Endpoint, id: string): Item | undefined =>
    this.find(listsOf(endpoint))
      .flatMap(({ state }) => itemsOf(state.data as Pages<Item> | undefined))
      .find((item) => item.id === id);

  private editQuery<Data>(query: Query, edit: (data: Data) => Data): void {
    const { data, dataUpdatedAt, isInvalidated, status, error } = query.state;
    const edited = data === undefined ? data : edit(data as Data);
    // A write, even of the same data, would void a check that is under way.
    if (dequal(edited, data)) return;
    query.setData(edited, { updatedAt: dataUpdatedAt, manual: true });
    query.setState({ isInvalidated, status, error });
  }
}
