import type { chatApi, Message, Page, Received } from '@estate/contract';
import { transact, type MemberContext } from '../../platform/context';
import { cursorParts, mapPage, toPage } from '../../platform/paging';
import { emitToUsers } from '../../platform/realtime/realtime';
import { describeMessage, lockConversation, ownConversation } from './conversations';

/** With `after`, the cursor leads on to newer messages; without, back to older ones. Either way a page is in order. */
export async function listMessages(
  ctx: MemberContext,
  { id, after, cursor, limit }: Received<typeof chatApi.messages>,
): Promise<Page<Message>> {
  const { firstSeq, lastSeq } = await ownConversation(ctx, id);
  const [reached] = cursorParts(cursor, 'number').map(Number);
  const forward = after !== undefined;
  const inRange = (seq: number): number => Math.min(seq, lastSeq + 1);

  const rows = await ctx.db
    .selectFrom('messages')
    .selectAll()
    .where('conversationId', '=', id)
    .where('seq', '>=', firstSeq)
    .where('seq', forward ? '>' : '<', inRange(reached ?? after ?? Infinity))
    .orderBy('seq', forward ? 'asc' : 'desc')
    .limit(limit + 1)
    .execute();
  const page = mapPage(
    toPage(rows, limit, ({ seq }) => String(seq)),
    (row) => describeMessage(row, ctx.estate),
  );
  if (!forward) page.items.reverse();
  return page;
}

export function markRead(
  ctx: MemberContext,
  { id, seq = Infinity }: Received<typeof chatApi.markRead>,
): Promise<void> {
  return transact(ctx, async (tx) => {
    await lockConversation(tx, id);
    const own = await ownConversation(tx, id);
    const readSeq = Math.max(own.readSeq, Math.min(seq, own.lastSeq));
    const { unreadCount } = await tx.db
      .selectFrom('messages')
      .select((eb) => eb.fn.countAll<number>().as('unreadCount'))
      .where('conversationId', '=', id)
      .where('seq', '>', readSeq)
      .where('authorId', '<>', tx.userId)
      .where('event', 'is', null)
      .executeTakeFirstOrThrow();
    await tx.db
      .updateTable('participants')
      .set({ readSeq, unreadCount })
      .where('conversationId', '=', id)
      .where('userId', '=', tx.userId)
      .execute();
    emitToUsers(tx, [tx.userId], 'conversation:update', {
      conversationId: id,
      unreadCount,
      lastSeq: own.lastSeq,
    });
  });
}
