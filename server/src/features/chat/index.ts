import { chatApi, groupApi, type ConversationDetail, type Received } from '@estate/contract';
import type { MemberContext } from '../../platform/context';
import type { Feature } from '../../platform/feature';
import { route } from '../../platform/http/route';
import { rooms } from '../../platform/realtime/realtime';
import { socketEvent } from '../../platform/realtime/socket-events';
import { countUnread, getConversation, listConversations, ownConversation } from './conversations';
import { leaveChats } from './departure';
import { addMembers, createGroup, removeMember } from './groups';
import { listMessages, markRead } from './messages';
import { openDirectChat, subjectOf } from './opening';
import { sendMessage } from './sending';
import { missedMessages, unmailedMessages } from './unread-mail';

async function openConversation(
  ctx: MemberContext,
  input: Received<typeof chatApi.open>,
): Promise<ConversationDetail> {
  const [partnerId, ...others] = input.memberIds;
  const isDirect = partnerId && others.length === 0 && !input.name;
  const id = await (isDirect ? openDirectChat(ctx, partnerId, subjectOf(input)) : createGroup(ctx, input));
  return getConversation(ctx, id);
}

export const chat: Feature = {
  routes: [
    route(chatApi.list, listConversations),
    route(chatApi.unread, countUnread),
    route(chatApi.open, openConversation),
    route(chatApi.get, (ctx, { id }) => getConversation(ctx, id)),
    route(chatApi.messages, listMessages),
    route(chatApi.send, (ctx, { id, ...message }) => sendMessage(ctx, id, message)),
    route(chatApi.markRead, markRead),
    route(groupApi.add, addMembers),
    route(groupApi.remove, removeMember),
  ],

  onDeparture: leaveChats,
  unmailedNews: unmailedMessages,
  missedSince: missedMessages,

  // Messages go to each participant's own room, so this one carries nothing and only says who is looking.
  socketEvents: [
    socketEvent('join', 'write', async (ctx, { conversationId }, socket) => {
      await ownConversation(ctx, conversationId);
      await socket.join(rooms.watching(conversationId));
      return { conversationId };
    }),
    socketEvent('leave', 'write', async (_ctx, { conversationId }, socket) => {
      await socket.leave(rooms.watching(conversationId));
      return { conversationId };
    }),
    socketEvent('message:send', 'message', async (ctx, { conversationId, ...message }) => ({
      message: await sendMessage(ctx, conversationId, message),
    })),
  ],
};
