import { chatApi, type Conversation, type ConversationDetail } from '@estate/contract';
import {
  useMutation,
  usePrefetchQuery,
  useQueries,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { request } from '@/lib/api/http';
import { findListed, keyOf, queryClient } from '@/lib/api/query-client';
import type { Transcript } from '@/lib/api/reply-shapes';
import { askServer, onServerEvent } from '@/lib/api/socket';
import { catchUp, loadOlder, transcriptKey } from '@/lib/chat/transcript';
import { useUnsent } from '@/lib/stores/outbox.store';
import { usePages, useResource, useWrite, type Paged, type Resource, type Write } from './useApi';
import { useReadingOnline } from './useReadingOnline';

/** With each conversation's own count, events keep the total current without a request. */
export function useUnreadMessages(): number {
  return useResource(chatApi.unread, { each: true }).data?.count ?? 0;
}

/** Chats with an unsent message come first, also those that the loaded pages lack, such as one just started. */
export function useConversations(): Paged<Conversation> {
  const { items, query } = usePages(chatApi.list, {});
  const waitingIds = new Set(useUnsent().map(({ conversationId }) => conversationId));
  const unlisted = useQueries({
    queries: [...waitingIds]
      .filter((id) => !items.some((listed) => listed.id === id))
      .map((id) => ({ queryKey: keyOf(chatApi.get, { id }), queryFn: () => request(chatApi.get, { id }) })),
  });
  return {
    query,
    items: [
      ...unlisted.flatMap(({ data }) => data ?? []),
      ...items.filter(({ id }) => waitingIds.has(id)),
      ...items.filter(({ id }) => !waitingIds.has(id)),
    ],
  };
}

export function useConversation(id: string): Resource<typeof chatApi.get> {
  function seed(): ConversationDetail | undefined {
    const listed = findListed<Conversation>(chatApi.list, id);
    return (
      listed && { ...listed, memberIds: [], members: [], formerMembers: [], managerId: null, blocked: false }
    );
  }
  return useResource(chatApi.get, { id }, { seed });
}

/** As `useConversation`, but with no data until the members are known, which a copy from the list lacks. */
export function useGroup(id: string): Pick<Resource<typeof chatApi.get>, 'data' | 'error' | 'refetch'> {
  const { data, error, refetch } = useConversation(id);
  return { data: data?.members.length ? data : undefined, error, refetch };
}

export function useOpenChat(): Write<typeof chatApi.open> {
  return useWrite(chatApi.open, {
    onDone: (conversation) =>
      queryClient.setQueryData(keyOf(chatApi.get, { id: conversation.id }), conversation),
  });
}

export function useTranscript(id: string): UseQueryResult<Transcript> {
  const read = { queryKey: transcriptKey(id), queryFn: () => catchUp(id), staleTime: 0 };
  usePrefetchQuery(read);
  return useQuery(read);
}

/** Offline, the banner already says why nothing older comes, so a failure shows nothing more. */
export function useOlderMessages(id: string): { load(): void; pending: boolean } {
  const { mutate, isPending } = useMutation({ mutationFn: () => loadOlder(id) });
  return { load: () => void (isPending || mutate()), pending: isPending };
}

// Neither of these is worth an error on screen: both are sent again when the connection returns.
const ignore = (): void => {};

/** While the chat is in front of its reader, its messages are not pushed, and count as read up to `seenSeq`. */
export function useReading(conversationId: string, isFocused: boolean, seenSeq: number): void {
  const isReading = useReadingOnline(isFocused);

  useEffect(() => {
    if (!isReading) return;
    const join = (): void => void askServer('join', { conversationId }).catch(ignore);
    const stopRejoining = onServerEvent('connect', join);
    join();
    return () => {
      stopRejoining();
      askServer('leave', { conversationId }).catch(ignore);
    };
  }, [conversationId, isReading]);

  useEffect(() => {
    if (isReading && seenSeq > 0)
      request(chatApi.markRead, { id: conversationId, seq: seenSeq }).catch(ignore);
  }, [conversationId, isReading, seenSeq]);
}
