import { links, type Message, type messageInput } from '@estate/contract';
import type { z } from 'zod';
import { groupBy } from '../../platform/collections';
import { afterCommit, transact, type EstateContext, type MemberContext } from '../../platform/context';
import { precompiled } from '../../platform/database/precompiled';
import { newId } from '../../platform/ids';
import { rooms, tellUsers } from '../../platform/realtime/realtime';
import { push } from '../notifications/notify';
import { storeText } from '../people/stored-text';
import { describeMessage, holdConversation, partnerOf, seatIn } from './conversations';
import { requireReachable } from './opening';
import type { MessageRow } from './tables';

const findSent = precompiled((db, sent: { conversationId: string; authorId: string; clientId: string }) =>
  db
    .selectFrom('messages')
    .selectAll()
    .where((eb) => eb.and(sent)),
);

const takeNextSeq = precompiled((db, { id, activeAt }: { id: string; activeAt: number }) =>
  db
    .updateTable('conversations')
    .set((eb) => ({ lastSeq: eb('lastSeq', '+', 1), activeAt }))
    .where('id', '=', id)
    .returning('lastSeq'),
);

const insertMessage = precompiled((db, message: MessageRow) => db.insertInto('messages').values(message));

const addUnread = precompiled(
  (db, { id, authorId, weight }: { id: string; authorId: string; weight: number }) =>
    db
      .updateTable('participants')
      .set((eb) => ({
        unreadCount: eb
          .case()
          .when('userId', '=', authorId)
          .then(eb.ref('unreadCount'))
          .else(eb('unreadCount', '+', weight))
          .end(),
      }))
      .where('conversationId', '=', id)
      .returning(['userId', 'unreadCount']),
);

/** Numbers and stores a message or a system line in a held conversation, and tells its active participants. */
export async function appendMessage(
  tx: EstateContext,
  content: Omit<MessageRow, 'id' | 'seq' | 'sentAt'>,
): Promise<{ message: Message; toldIds: string[] }> {
  const { conversationId: id, authorId, event } = content;
  const [{ lastSeq: seq }] = (await takeNextSeq(tx, { id, activeAt: tx.now })) as [{ lastSeq: number }];
  const row = { ...content, id: newId(tx.now), seq, sentAt: tx.now };
  await insertMessage(tx, row);

  const told = (await addUnread(tx, { id, authorId, weight: event ? 0 : 1 })).filter(({ userId }) =>
    tx.estate.isActive(userId),
  );
  const toldIds = told.map(({ userId }) => userId);
  const message = describeMessage(row, tx.estate);
  tellUsers(tx, toldIds, 'message:new', message);
  for (const [unreadCount, alike] of groupBy(told, (each) => each.unreadCount)) {
    tellUsers(
      tx,
      alike.map(({ userId }) => userId),
      'conversation:update',
      { conversationId: id, unreadCount },
    );
  }
  return { message, toldIds };
}

function pushToThoseAway(
  tx: EstateContext,
  { conversationId, authorId, body }: Message,
  userIds: string[],
  inGroup: boolean,
): void {
  afterCommit(tx, async (ctx) => {
    const watching = new Set(await ctx.services.realtime.usersIn(rooms.watching(conversationId)));
    const only = userIds.filter((userId) => userId !== authorId && !watching.has(userId));
    const preview = storeText({ text: body, mentions: [] });
    push(
      { ...ctx, estate: tx.estate },
      { only },
      { kind: 'message', actorId: authorId, preview, link: links.chat(conversationId), blockable: inGroup },
    );
  });
}

/** Stored before it is acknowledged, and once however often its `clientId` is sent. */
export function sendMessage(
  ctx: MemberContext,
  conversationId: string,
  { body, clientId }: z.output<typeof messageInput>,
): Promise<Message> {
  const authorId = ctx.userId;
  return transact(ctx, async (tx) => {
    await holdConversation(tx, conversationId);
    const seat = await seatIn(tx, conversationId);
    const [sent] = clientId ? await findSent(tx, { conversationId, authorId, clientId }) : [];
    if (sent) return describeMessage(sent, tx.estate);

    const partnerId = partnerOf(seat, authorId);
    if (partnerId) await requireReachable(tx, partnerId, seat);
    const { message, toldIds } = await appendMessage(tx, {
      conversationId,
      authorId,
      body,
      clientId: clientId ?? null,
      event: null,
    });
    pushToThoseAway(tx, message, toldIds, seat.kind === 'group');
    return message;
  });
}
