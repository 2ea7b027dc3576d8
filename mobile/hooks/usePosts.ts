import { commentApi, limits, postApi, type Post, type PostComment, type Sent } from '@estate/contract';
import { useEffect, useMemo, useState } from 'react';
import { keyOf, queryClient, type Pages } from '@/lib/api/query-client';
import { cachedPost, dropPost, replacePost } from '@/lib/feed/post-cache';
import { usePages, useResource, useWrite, type Paged, type Resource, type Write } from './useApi';
import { useResident } from './useMe';

export type PostQuery = Pick<Sent<typeof postApi.list>, 'category' | 'tag' | 'mentionsMe' | 'authorId'>;

export interface Feed extends Paged<Post> {
  hasNews: boolean;
  /** Loads the newest posts, and shows them. */
  showNews(): Promise<void>;
}

/**
 * The list never moves under its reader: once it has loaded, newer posts stay above a ceiling until they
 * are asked for. Ids sort by time.
 */
export function useFeed(filter: PostQuery): Feed {
  const { user } = useResident();
  const filterKey = JSON.stringify(filter);
  const { items, query } = usePages(postApi.list, filter, { transient: Boolean(filter.tag) });
  const newest =
    useResource(postApi.list, { ...filter, limit: 1 }, { transient: true, enabled: query.isSuccess }).data
      ?.items[0]?.id ?? '';

  const [seen, setSeen] = useState<{ filterKey: string; upTo: string } | null>(null);
  const isLoaded = query.isSuccess && !query.isFetching;
  const ownNewest = items.find(({ author }) => author.id === user.id)?.id ?? '';
  const top = items[0]?.id;
  if (isLoaded && top && (seen?.filterKey !== filterKey || ownNewest > seen.upTo))
    setSeen({ filterKey, upTo: top });
  const ceiling = seen?.filterKey === filterKey ? seen.upTo : null;
  const shown = useMemo(
    () => (ceiling === null ? items : items.filter(({ id }) => id <= ceiling)),
    [items, ceiling],
  );

  // With nothing on screen there is nothing to move, so news shows at once.
  const { refetch } = query;
  const isBlank = query.isSuccess && shown.length === 0;
  if (isBlank && ceiling !== null) setSeen(null);
  useEffect(() => {
    if (isBlank && newest) void refetch();
  }, [isBlank, newest, refetch]);

  async function showNews(): Promise<void> {
    // Only the first page is fetched again, however far down the reader has been.
    const queryKey = keyOf(postApi.list, filter, 'pages');
    const before = queryClient.getQueryData<Pages<Post>>(queryKey);
    if (before)
      queryClient.setQueryData(queryKey, {
        pages: before.pages.slice(0, 1),
        pageParams: before.pageParams.slice(0, 1),
      });
    if ((await refetch()).isSuccess) setSeen(null);
    else if (before) queryClient.setQueryData(queryKey, before);
  }

  return { items: shown, query, showNews, hasNews: ceiling !== null && newest > ceiling };
}

export function useImportantPosts(): Post[] {
  return usePages(postApi.important, {}).items;
}

export function useTagSuggestions(prefix: string, enabled: boolean): string[] {
  const { data } = useResource(
    postApi.tags,
    { prefix, limit: 8 },
    { enabled, keepPrevious: true, transient: true },
  );
  return enabled ? (data?.items.map(({ tag }) => tag) ?? []) : [];
}

export function usePost(id: string): Resource<typeof postApi.get> {
  return useResource(postApi.get, { id }, { seed: () => cachedPost(id) });
}

export function useCreatePost(): Write<typeof postApi.create> {
  return useWrite(postApi.create, { refreshes: ['posts', 'tags'] });
}

export function useEditPost(): Write<typeof postApi.edit> {
  return useWrite(postApi.edit, { refreshes: ['posts', 'tags'], onDone: replacePost });
}

export function useResolvePost(): Write<typeof postApi.resolve> {
  return useWrite(postApi.resolve, { refreshes: [], onDone: replacePost });
}

export function useRemovePost(): Write<typeof postApi.remove> {
  return useWrite(postApi.remove, { refreshes: ['tags'], onDone: (_, { id }) => dropPost(id) });
}

/** Keeps loading pages until `soughtId` is among them. */
export function useComments(postId: string, soughtId: string | undefined): Paged<PostComment> {
  const comments = usePages(commentApi.list, { id: postId, limit: limits.largestPage });
  const { hasNextPage, isFetching, isError, fetchNextPage } = comments.query;
  const isMissing = soughtId !== undefined && !comments.items.some(({ id }) => id === soughtId);
  useEffect(() => {
    if (isMissing && hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [isMissing, hasNextPage, isFetching, isError, fetchNextPage]);
  return comments;
}

export function useCommentWrite<E extends (typeof commentApi)['create' | 'edit' | 'remove']>(
  endpoint: E,
): Write<E> {
  return useWrite(endpoint, { refreshes: [commentApi.list, postApi.get] });
}
