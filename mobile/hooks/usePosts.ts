import { commentApi, limits, postApi, type Post, type PostComment } from '@estate/contract';
import { useEffect } from 'react';
import { cachedPost, dropPost, replacePost } from '@/lib/feed/post-cache';
import { isAhead } from '@/lib/time/wall-clock';
import { usePages, useResource, useWrite, type Paged, type Resource, type Write } from './useApi';
import { useClock } from './useClock';

export function useImportantPosts(): Post[] {
  useClock();
  return usePages(postApi.important, {}).items.filter(
    ({ pinnedUntil }) => pinnedUntil && isAhead(pinnedUntil),
  );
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

export function useEditPost(): Write<typeof postApi.edit> {
  return useWrite(postApi.edit, { onDone: replacePost });
}

/** A write that sets one mark on a post, and answers with the post. */
export function usePostMark<E extends (typeof postApi)['resolve' | 'close' | 'follow' | 'save' | 'go']>(
  endpoint: E,
): Write<E> {
  return useWrite(endpoint, { onDone: (post) => replacePost(post as Post) });
}

export function useRemovePost(): Write<typeof postApi.remove> {
  return useWrite(postApi.remove, { onDone: (_, { id }) => dropPost(id) });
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
