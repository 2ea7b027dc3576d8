import { chatApi, limits, type Message } from '@estate/contract';
import { request } from '@/lib/api/http';
import { editCached, keyOf, queryClient } from '@/lib/api/query-client';
import type { Transcript } from '@/lib/api/reply-shapes';
import { outbox } from '@/lib/stores/outbox.store';

const PAGE = 50;

export const transcriptKey = (id: string): unknown[] => keyOf(chatApi.messages, { id });

const cached = (id: string): Transcript | undefined => queryClient.getQueryData(transcriptKey(id));
const lastOf = (transcript: Transcript | undefined): Message | undefined =>
  transcript?.messages[transcript.messages.length - 1];
export const lastSeqOf = (transcript: Transcript | undefined): number => lastOf(transcript)?.seq ?? 0;

/** Their own "left" line is the last thing that someone gets from a group. */
export function endsWithLeaving(transcript: Transcript | undefined, userId: string): boolean {
  const last = lastOf(transcript);
  return last?.event === 'left' && last.authorId === userId;
}

function merge(...lists: Message[][]): Message[] {
  return Array.from(new Map(lists.flat().map((message) => [message.seq, message])).values()).sort(
    (a, b) => a.seq - b.seq,
  );
}

/** A message whose acknowledgement was lost is no longer unsent once it comes back. */
export function dropSent(messages: Message[]): void {
  for (const { clientId } of messages) if (clientId) outbox.drop(clientId);
}

/** What came after the last message known. Nothing where that is over a page, or the copy cannot be trusted. */
async function loadMissed(id: string, last: Message): Promise<Message[] | undefined> {
  const asked = { id, after: last.seq - 1, limit: limits.largestPage };
  const { items, nextCursor } = await request(chatApi.messages, asked);
  // The last one known is asked for again. It may be gone, as after the server was restored.
  return !nextCursor && items[0]?.id === last.id ? items : undefined;
}

/** Adds what the loaded messages lack, or else starts again from the latest. */
export async function catchUp(id: string): Promise<Transcript> {
  const last = lastOf(cached(id));
  const missed = last && (await loadMissed(id, last));
  const known = cached(id);
  if (missed && known) {
    const messages = merge(known.messages, missed);
    dropSent(messages);
    return { ...known, messages };
  }

  const { items, nextCursor } = await request(chatApi.messages, { id, limit: PAGE });
  dropSent(items);
  // An empty chat's first message may have come over the socket in the meantime.
  const early = last ? [] : (cached(id)?.messages ?? []);
  return { messages: merge(items, early), olderCursor: nextCursor };
}

export async function loadOlder(id: string): Promise<void> {
  const cursor = cached(id)?.olderCursor;
  if (!cursor) return;
  const { items, nextCursor } = await request(chatApi.messages, { id, cursor, limit: PAGE });
  // If the transcript has started again since, these would leave a gap.
  if (cached(id)?.olderCursor !== cursor) return;
  editCached<Transcript>(transcriptKey(id), ({ messages }) => ({
    messages: merge(items, messages),
    olderCursor: nextCursor,
  }));
}
