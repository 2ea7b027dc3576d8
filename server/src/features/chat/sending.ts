import { links, type Message, type messageInput } from '@estate/contract';
import type { z } from 'zod';
import {
  afterCommit,
  transact,
  type EstateTx,
  type MemberContext,
  type MemberTx,
} from '../../platform/context';
import { precompiled } from '../../platform/database/precompiled';
import { Refusal } from '../../platform/errors';
import { rooms } from '../../platform/realtime/realtime';
import { push } from '../../shared/notifications/notify';
import { storeText } from '../../shared/people/stored-text';
import { describeMessage, partnerOf } from './conversations';
import { storeMessages, takeSeqs, emitToReaders } from './delivery';
import { requireReachable } from './opening';
import { oweMail } from './unread-mail';

const findSent = precompiled((db, sent: { conversationId: string; authorId: string; clientId: string }) =>
  db
    .selectFrom('messages')
    .selectAll()
    .where('conversationId', '=', sent.conversationId)
    .where('authorId', '=', sent.authorId)
    .where('clientId', '=', sent.clientId),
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
  tx: EstateTx,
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

type MessageInput = z.output<typeof messageInput>;

/** The writes also bring back what the checks need, which saves PostgreSQL a round trip for each. */
async function addMessage(
  tx: MemberTx,
  conversationId: string,
  { body, clientId }: MessageInput,
): Promise<Message> {
  const authorId = tx.userId;
  const conversation = await takeSeqs(tx, conversationId, 1);
  const readers = await addUnread(tx, { id: conversationId, authorId });
  if (!readers.some(({ userId }) => userId === authorId)) throw new Refusal('not_found');
  const partnerId = partnerOf(conversation, authorId);
  if (partnerId) await requireReachable(tx, partnerId, conversation);

  const content = { authorId, body, clientId: clientId ?? null, event: null };
  const [message] = (await storeMessages(tx, conversation, [content])) as [Message];
  const toldIds = emitToReaders(tx, conversationId, readers, [message]);
  pushToThoseAway(tx, message, toldIds, conversation.kind === 'group');
  if (partnerId) await oweMail(tx, message, partnerId);
  return message;
}

/**
 * Stored before it is acknowledged, and once however often its `clientId` is sent. Inside another
 * transaction give none, since only a rollback undoes a repeat.
 */
export async function sendMessage(
  ctx: MemberContext,
  conversationId: string,
  input: MessageInput,
): Promise<Message> {
  try {
    return await transact(ctx, (tx) => addMessage(tx, conversationId, input));
  } catch (error) {
    // A repeat breaks the table's unique key, or meets a block that came after the first try.
    const { clientId } = input;
    const [sent] = clientId ? await findSent(ctx, { conversationId, authorId: ctx.userId, clientId }) : [];
    if (!sent) throw error;
    return describeMessage(sent, ctx.estate);
  }
}
