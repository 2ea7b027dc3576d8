import { limits, postApi, type PostComment } from '@estate/contract';
import { useCallback, useEffect, useState } from 'react';
import type { ViewToken } from 'react-native';
import { request } from '@/lib/api/http';
import type { Paged } from './useApi';
import { useResident } from './useMe';
import { useReadingOnline } from './useReadingOnline';

function mayBeAddressedTo(
  userId: string,
  { author, parentId, mentions, groupMentions }: PostComment,
): boolean {
  const isNamed = mentions.some((mention) => mention.userId === userId);
  return author?.id !== userId && (isNamed || groupMentions.length > 0 || parentId !== null);
}

/**
 * While a post is on screen, what has loaded of it counts as read, in the Feed and in the bell. A mention or a
 * reply is read only once it has been in view, so give what this returns to the list's `onViewableItemsChanged`.
 */
export function usePostReading(
  id: string,
  { items, query }: Paged<PostComment>,
  isFocused: boolean,
): (change: { viewableItems: ViewToken<PostComment>[] }) => void {
  const userId = useResident().user.id;
  const [shownIds, setShownIds] = useState<string[]>([]);
  const isReading = useReadingOnline(isFocused) && query.isSuccess;
  const upTo = items.reduce((newest, comment) => (comment.id > newest ? comment.id : newest), id);
  useEffect(() => {
    // If this fails, the post stays unread, and the next reading tries again.
    if (isReading) request(postApi.read, { id, upTo, shownIds }).catch(() => {});
  }, [id, upTo, shownIds, isReading]);

  return useCallback(
    ({ viewableItems }) =>
      setShownIds((known) => {
        const fresh = viewableItems
          .filter(({ item }) => mayBeAddressedTo(userId, item) && !known.includes(item.id))
          .map(({ item }) => item.id);
        return fresh.length === 0 ? known : [...known, ...fresh].slice(-limits.largestPage);
      }),
    [userId],
  );
}
