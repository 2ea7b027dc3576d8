import { z } from 'zod';
import { endpoint, type Refusals } from '../endpoint';
import { clientId, distinct, id, line, pageOf, paging, paragraph, queryFlag, time } from '../fields';
import { limits } from '../limits';
import { personSchema } from './people';

export const chatRefusals = {
  neighbour_gone: [409, 'This neighbour has left the estate'],
} as const satisfies Refusals;

const messageSchema = z.object({
  id,
  conversationId: id,
  /** Counts from 1 within the conversation, with no gaps. */
  seq: z.int(),
  /** For a system line, the person whom it concerns. */
  author: personSchema,
  authorId: id,
  /** For a system line, its English wording. */
  body: z.string(),
  system: z.boolean(),
  event: z.enum(['joined', 'left']).nullable(),
  clientId: z.string().nullable(),
  sentAt: time,
});
export type Message = z.output<typeof messageSchema>;

export const conversationSchema = z.object({
  id,
  kind: z.enum(['direct', 'group']),
  name: z.string().nullable(),
  creatorId: id,
  /** In a direct chat, the other person. */
  partner: personSchema.nullable(),
  listingId: id.nullable(),
  parkingOfferId: id.nullable(),
  /** The listing's title or the spot's label. */
  subject: z.string().nullable(),
  lastMessage: messageSchema.nullable(),
  unreadCount: z.int(),
});
export type Conversation = z.output<typeof conversationSchema>;

export const conversationDetailSchema = conversationSchema.extend({
  memberIds: z.array(id),
  members: z.array(personSchema),
  /** Those who have left the group. */
  formerMembers: z.array(personSchema),
  /** Who may remove others from a group: its creator or, while they are not in it, its longest-standing member. */
  managerId: id.nullable(),
  /** The caller has blocked the partner, so neither can write here. */
  blocked: z.boolean(),
});
export type ConversationDetail = z.output<typeof conversationDetailSchema>;

export const messageInput = z.object({
  body: paragraph(1, limits.messageText),
  clientId: clientId.optional(),
});

export const otherMemberIds = distinct(
  z
    .array(id)
    .min(1)
    .max(limits.groupMembers - 1),
);

const seq = z.coerce.number<number>().int().min(0);

export const chatApi = {
  list: endpoint('GET /conversations', 'member', {
    summary: 'Conversations, most recently active first',
    input: z.object(paging),
    output: pageOf(conversationSchema),
  }),
  unread: endpoint('GET /conversations/unread', 'member', {
    summary: 'Unread messages in all conversations, and with `each` in every one that has some',
    input: z.object({ each: queryFlag.optional() }),
    output: z.object({
      count: z.int(),
      each: z.array(z.object({ conversationId: id, unreadCount: z.int() })).optional(),
    }),
  }),
  open: endpoint('POST /conversations', 'member', {
    summary: 'Find or start a direct chat, or with a `name` start a group',
    input: z.object({
      memberIds: otherMemberIds,
      name: line(1, limits.groupName).optional(),
      listingId: id.optional(),
      parkingOfferId: id.optional(),
      clientId: clientId.optional(),
    }),
    output: conversationDetailSchema,
  }),
  get: endpoint('GET /conversations/:id', 'member', {
    summary: 'One conversation',
    output: conversationDetailSchema,
  }),
  messages: endpoint('GET /conversations/:id/messages', 'member', {
    summary: 'Messages in order: those after a `seq`, or else the latest, with a cursor to older ones',
    input: z.object({ after: seq.optional(), ...paging }),
    output: pageOf(messageSchema),
  }),
  send: endpoint('POST /conversations/:id/messages', 'member', {
    summary: 'Send a message without a socket',
    rate: 'message',
    input: messageInput,
    example: { body: 'Hello' },
    output: messageSchema,
  }),
  markRead: endpoint('POST /conversations/:id/read', 'member', {
    summary: 'Mark messages as read, up to a `seq` or all of them',
    input: z.object({ seq: seq.optional() }),
  }),
};
