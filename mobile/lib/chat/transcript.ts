import { chatApi, limits, type Message } from '@estate/contract';
import { request } from '@/lib/api/http';
import { editCached, keyOf, queryClient } from '@/lib/api/query-client';
import { dropUnsent, useOutbox } from '@/lib/stores/outbox.store';

/** The part of a conversation that has been loaded: in order, with no gaps. */
export interface Transcript {
  messages: Message[];
  olderCursor: string | null;
}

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
function matchEchoes(messages: Message[]): void {
  for (const { clientId } of useOutbox.getState().unsent) {
    if (messages.some((message) => message.clientId === clientId)) dropUnsent(clientId);
  }
}

/** Loads the latest messages or, where some are loaded, all that came after them. */
export async function catchUp(id: string): Promise<Transcript> {
  const known = cached(id);
  if (!known || known.messages.length === 0) {
    const { items, nextCursor } = await request(chatApi.messages, { id, limit: PAGE });
    matchEchoes(items);
    // The first message may have come over the socket in the meantime.
    return { messages: merge(items, cached(id)?.messages ?? []), olderCursor: nextCursor };
  }

  const missed: Message[] = [];
  for (let cursor: string | null | undefined; cursor !== null;) {
    const page: { items: Message[]; nextCursor: string | null } = await request(chatApi.messages, {
      id,
      after: lastSeqOf(known) - 1,
      cursor,
      limit: limits.largestPage,
    });
    missed.push(...page.items);
    cursor = page.nextCursor;
  }
  // The last one known is asked for again. If it is gone, as after the server was restored, so is the copy.
  if (missed[0]?.id !== known.messages[known.messages.length - 1]?.id) {
    editCached<Transcript>(transcriptKey(id), () => ({ messages: [], olderCursor: null }));
    return catchUp(id);
  }
  matchEchoes(missed);
  const latest = cached(id) ?? known;
  return { ...latest, messages: merge(latest.messages, missed) };
}

export async function loadOlder(id: string): Promise<void> {
  const cursor = cached(id)?.olderCursor;
  if (!cursor) return;
  const { items, nextCursor } = await request(chatApi.messages, { id, cursor, limit: PAGE });
  editCached<Transcript>(transcriptKey(id), ({ messages }) => ({
    messages: merge(items, messages),
    olderCursor: nextCursor,
  }));
}

/** Takes the next message as it is. Any other new one means that the copy is out of step. */
export function receiveMessage(message: Message): void {
  const queryKey = transcriptKey(message.conversationId);
  const transcript = cached(message.conversationId);
  if (transcript && message.seq === lastSeqOf(transcript) + 1) {
    editCached<Transcript>(queryKey, () => ({ ...transcript, messages: [...transcript.messages, message] }));
  } else if (!transcript?.messages.some(({ id }) => id === message.id)) {
    // A first load that is under way may have been answered before this message was stored.
    void queryClient.cancelQueries({ queryKey }).then(() => queryClient.invalidateQueries({ queryKey }));
  }
  matchEchoes([message]);
}
