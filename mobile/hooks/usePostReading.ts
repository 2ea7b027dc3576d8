import { postApi, type PostComment } from '@estate/contract';
import { useEffect } from 'react';
import { request } from '@/lib/api/http';
import type { Paged } from './useApi';
import { useReadingOnline } from './useReadingOnline';

/** While a post is on screen, what has loaded of it counts as read, in the Feed and in the bell. */
export function usePostReading(id: string, { items, query }: Paged<PostComment>, isFocused: boolean): void {
  const isReading = useReadingOnline(isFocused) && query.isSuccess;
  const upTo = items.reduce((newest, comment) => (comment.id > newest ? comment.id : newest), id);
  useEffect(() => {
    // If this fails, the post stays unread, and the next reading tries again.
    if (isReading) request(postApi.read, { id, upTo }).catch(() => {});
  }, [id, upTo, isReading]);
}
