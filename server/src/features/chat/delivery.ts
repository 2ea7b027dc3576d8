import type { Message } from '@estate/contract';
import { groupBy } from '../../platform/collections';
import type { EstateContext } from '../../platform/context';
import { precompiled } from '../../platform/database/precompiled';
import { newId } from '../../platform/ids';
import { tellUsers } from '../../platform/realtime/realtime';
import { describeMessage } from './conversations';
import type { MessageRow, ParticipantRow } from './tables';

export type Reader = Pick<ParticipantRow, 'userId' | 'unreadCount'>;

const takeSeqs = precompiled((db, { id, count, activeAt }: { id: string; count: number; activeAt: number }) =>
  db
    .updateTable('conversations')
    .set((eb) => ({ lastSeq: eb('lastSeq', '+', count), activeAt }))
    .where('id', '=', id)
    .returning('lastSeq'),
);

/** Numbers and stores messages or system lines in a held conversation. */
export async function appendMessages(
  tx: EstateContext,
  conversationId: string,
  contents: Pick<MessageRow, 'authorId' | 'body' | 'clientId' | 'event'>[],
): Promise<Message[]> {
  const count = contents.length;
  const [{ lastSeq }] = (await takeSeqs(tx, { id: conversationId, count, activeAt: tx.now })) as [
    { lastSeq: number },
  ];
  const rows = contents.map((content, at) => ({
    ...content,
    conversationId,
    id: newId(tx.now),
    seq: lastSeq - count + 1 + at,
    sentAt: tx.now,
  }));
  await tx.db.insertInto('messages').values(rows).execute();
  return rows.map((row) => describeMessage(row, tx.estate));
}

/** Gives the messages, and each one's unread count, to the readers who still live here. Returns their ids. */
export function tellReaders(
  tx: EstateContext,
  conversationId: string,
  readers: Reader[],
  messages: Message[],
): string[] {
  const idsOf = (some: Reader[]): string[] => some.map(({ userId }) => userId).filter(tx.estate.isActive);
  const toldIds = idsOf(readers);
  for (const message of messages) tellUsers(tx, toldIds, 'message:new', message);
  for (const [unreadCount, alike] of groupBy(readers, (reader) => reader.unreadCount))
    tellUsers(tx, idsOf(alike), 'conversation:update', { conversationId, unreadCount });
  return toldIds;
}
