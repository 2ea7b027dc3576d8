import type { Message } from '@estate/contract';
import { groupBy } from '../../platform/collections';
import type { EstateTx } from '../../platform/context';
import { precompiled } from '../../platform/database/precompiled';
import { found } from '../../platform/errors';
import { newId } from '../../platform/ids';
import { emitToUsers } from '../../platform/realtime/realtime';
import { describeMessage } from './conversations';
import type { ConversationRow, MessageRow, ParticipantRow } from './tables';

export type Reader = Pick<ParticipantRow, 'userId' | 'unreadCount'>;

const advance = precompiled(
  (db, { id, estateId, count, now }: { id: string; estateId: string; count: number; now: number }) =>
    db
      .updateTable('conversations')
      .set((eb) => ({ lastSeq: eb('lastSeq', '+', count), activeAt: now }))
      .where('id', '=', id)
      .where('estateId', '=', estateId)
      .returningAll(),
);

/** Locks the conversation, and takes its next numbers. A rollback gives them back, so none is skipped. */
export async function takeSeqs(tx: EstateTx, id: string, count: number): Promise<ConversationRow> {
  return found((await advance(tx, { id, estateId: tx.estate.id, count, now: tx.now }))[0]);
}

/** Stores messages or system lines under the numbers that `takeSeqs` has just taken for them. */
export async function storeMessages(
  tx: EstateTx,
  { id: conversationId, lastSeq }: ConversationRow,
  contents: Pick<MessageRow, 'authorId' | 'body' | 'clientId' | 'event'>[],
): Promise<Message[]> {
  const rows = contents.map((content, at) => ({
    ...content,
    conversationId,
    id: newId(tx.now),
    seq: lastSeq - contents.length + 1 + at,
    sentAt: tx.now,
  }));
  await tx.db.insertInto('messages').values(rows).execute();
  return rows.map((row) => describeMessage(row, tx.estate));
}

/** Gives the messages, and each one's unread count, to the readers who still live here. Returns their ids. */
export function emitToReaders(
  tx: EstateTx,
  conversationId: string,
  readers: Reader[],
  messages: Message[],
): string[] {
  const idsOf = (some: Reader[]): string[] => some.map(({ userId }) => userId).filter(tx.estate.isActive);
  const toldIds = idsOf(readers);
  for (const message of messages) emitToUsers(tx, toldIds, 'message:new', message);
  const lastSeq = messages.at(-1)?.seq ?? 0;
  for (const [unreadCount, alike] of groupBy(readers, (reader) => reader.unreadCount))
    emitToUsers(tx, idsOf(alike), 'conversation:update', { conversationId, unreadCount, lastSeq });
  return toldIds;
}
