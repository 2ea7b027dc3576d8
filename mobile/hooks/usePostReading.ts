import { notificationApi, postApi, type PostComment } from '@estate/contract';
import { useEffect } from 'react';
import { request } from '@/lib/api/http';
import { refresh } from '@/lib/api/query-client';
import { patchPost } from '@/lib/feed/post-cache';
import type { Paged } from './useApi';
import { useReadingOnline } from './useReadingOnline';

/** While a post is on screen, what has loaded of it counts as read, in the Feed and in the bell. */
export function usePostReading(id: string, { items, query }: Paged<PostComment>, isFocused: boolean): void {
  const isReading = useReadingOnline(isFocused) && query.isSuccess;
  const upTo = items.reduce((newest, comment) => (comment.id > newest ? comment.id : newest), id);
  useEffect(() => {
    if (!isReading) return;
    function noteRead(): void {
      patchPost(id, (post) => ((post.latestComment?.id ?? '') > upTo ? post : { ...post, newComments: 0 }));
      void refresh(notificationApi.unread);
    }
    // If this fails, the post stays unread, and the next reading tries again.
    request(postApi.read, { id, upTo }).then(noteRead, () => {});
  }, [id, upTo, isReading]);
}
