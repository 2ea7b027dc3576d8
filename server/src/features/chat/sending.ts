import { links, type Message, type messageInput } from '@estate/contract';
import type { z } from 'zod';
import { afterCommit, transact, type EstateContext, type MemberContext } from '../../platform/context';
import { precompiled } from '../../platform/database/precompiled';
import { rooms } from '../../platform/realtime/realtime';
import { push } from '../notifications/notify';
import { storeText } from '../people/stored-text';
import { describeMessage, holdConversation, partnerOf, seatIn } from './conversations';
import { appendMessages, tellReaders } from './delivery';
import { requireReachable } from './opening';

const findSent = precompiled((db, sent: { conversationId: string; authorId: string; clientId: string }) =>
  db
    .selectFrom('messages')
    .selectAll()
    .where((eb) => eb.and(sent)),
);

const addUnread = precompiled((db, { id, authorId }: { id: string; authorId: string }) =>
  db
    .updateTable('participants')
    .set((eb) => ({
      unreadCount: eb
        .case()
        .when('userId', '=', authorId)
        .then(eb.ref('unreadCount'))
        .else(eb('unreadCount', '+', 1))
        .end(),
    }))
    .where('conversationId', '=', id)
    .returning(['userId', 'unreadCount']),
);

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
    const content = { authorId, body, clientId: clientId ?? null, event: null };
    const [message] = (await appendMessages(tx, conversationId, [content])) as [Message];
    const readers = await addUnread(tx, { id: conversationId, authorId });
    const toldIds = tellReaders(tx, conversationId, readers, [message]);
    pushToThoseAway(tx, message, toldIds, seat.kind === 'group');
    return message;
  });
}
