import { chatApi, limits, type Message } from '@estate/contract';
import { request } from '@/lib/api/http';
import { editCached, keyOf, queryClient } from '@/lib/api/query-client';
import { dropUnsent, useOutbox } from '@/lib/stores/outbox.store';
import { useSession } from '@/lib/stores/session.store';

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
    matchEchoes(missed);
    return { ...known, messages: merge(known.messages, missed) };
  }

  const { items, nextCursor } = await request(chatApi.messages, { id, limit: PAGE });
  matchEchoes(items);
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

/** Takes the next message as it is. Any other new one means that the copy is out of step. */
export function receiveMessage(message: Message): void {
  const queryKey = transcriptKey(message.conversationId);
  const transcript = cached(message.conversationId);
  if (message.event === 'joined' && message.authorId === useSession.getState().session?.userId) {
    // Someone who is added again may not read what they had from before.
    void queryClient.resetQueries({ queryKey });
  } else if (transcript && message.seq === lastSeqOf(transcript) + 1) {
    editCached<Transcript>(queryKey, () => ({ ...transcript, messages: [...transcript.messages, message] }));
  } else if (!transcript?.messages.some(({ id }) => id === message.id)) {
    // A first load that is under way may have been answered before this message was stored.
    void queryClient.cancelQueries({ queryKey }).then(() => queryClient.invalidateQueries({ queryKey }));
  }
  matchEchoes([message]);
}
