import { links, type Message } from '@estate/contract';
import type { EstateTx } from '../../platform/context';
import type { News, ReaderContext } from '../../platform/mail/news';
import { queueLane } from '../../shared/mail/news-mail';
import { reachableByMail } from '../../shared/mail/recipients';
import { selectBlocked } from '../../shared/people/blocks';

const unreadChats = ({ db, userId, estate }: ReaderContext) =>
  db
    .selectFrom('participants')
    .innerJoin('conversations', 'conversations.id', 'participants.conversationId')
    .where('userId', '=', userId)
    .where('estateId', '=', estate.id)
    .where('unreadCount', '>', 0);

export async function oweMail(tx: EstateTx, { conversationId, seq }: Message, userId: string): Promise<void> {
  const recipients = await reachableByMail(tx, [userId], 'messages');
  if (recipients.length === 0) return;
  await tx.db
    .updateTable('participants')
    .set({ owedSeq: seq })
    .where((eb) => eb.and({ conversationId, userId }))
    .execute();
  await queueLane(tx, 'conversation', recipients);
}

/** One for each direct chat that is unread, and has had no mail since it was last read. Their text is never read here. */
export async function unmailedMessages(reader: ReaderContext): Promise<News[]> {
  const { db, userId, estate } = reader;
  const rows = await unreadChats(reader)
    .innerJoin('messages', 'messages.conversationId', 'conversations.id')
    .select(['conversations.id', 'authorId'])
    .select(({ fn }) => [fn.min('sentAt').as('at'), fn.max('seq').as('lastSeq')])
    .where('kind', '=', 'direct')
    .whereRef('seq', '>', 'readSeq')
    .whereRef('owedSeq', '>', 'readSeq')
    .whereRef('mailedSeq', '<=', 'readSeq')
    .where('authorId', '<>', userId)
    .where('authorId', 'not in', selectBlocked(db, userId))
    .groupBy(['conversations.id', 'authorId'])
    .execute();
  return rows
    .filter(({ authorId }) => estate.isActive(authorId))
    .map(({ id, authorId, at, lastSeq }) => {
      const subject = reader.t('mail.message', { name: estate.person(authorId).displayName });
      return {
        topic: 'messages',
        at,
        senderId: authorId,
        subject,
        paragraph: subject,
        link: links.chat(id),
        markMailed: (tx) =>
          tx.db
            .updateTable('participants')
            .set({ mailedSeq: lastSeq })
            .where('conversationId', '=', id)
            .where('userId', '=', userId)
            .execute(),
      };
    });
}

export async function missedMessages(reader: ReaderContext, since: number): Promise<string[]> {
  const rows = await unreadChats(reader).select('unreadCount').where('activeAt', '>', since).execute();
  const count = rows.reduce((sum, { unreadCount }) => sum + unreadCount, 0);
  return count > 0 ? [reader.t('mail.weekly.messages', { count })] : [];
}
