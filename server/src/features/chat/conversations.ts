import type {
  chatApi,
  Conversation,
  ConversationDetail,
  Message,
  Page,
  Received,
  Reply,
} from '@estate/contract';
import type { EstateView } from '../../platform/access/directory';
import type { EstateTx, MemberContext } from '../../platform/context';
import { precompiled } from '../../platform/database/precompiled';
import { found, Refusal } from '../../platform/errors';
import { cursorParts, toPage, type Paging } from '../../platform/paging';
import { isClosedByOwnBlock } from './opening';
import type { ConversationRow, MessageRow, ParticipantRow } from './tables';

/** A conversation as one participant has it. */
export type OwnConversation = ConversationRow & Pick<ParticipantRow, 'firstSeq' | 'readSeq' | 'unreadCount'>;

export function describeMessage(row: MessageRow, estate: EstateView): Message {
  const author = estate.person(row.authorId);
  const body = row.event ? `${author.displayName} ${row.event}` : row.body;
  return { ...row, author, body, system: row.event !== null, sentAt: estate.zone.format(row.sentAt) };
}

export function partnerOf({ creatorId, inviteeId }: ConversationRow, userId: string): string | null {
  return inviteeId === userId ? creatorId : inviteeId;
}

const findOwnConversation = precompiled(
  (db, { id, userId, estateId }: { id: string; userId: string; estateId: string }) =>
    db
      .selectFrom('participants')
      .innerJoin('conversations', 'conversations.id', 'participants.conversationId')
      .selectAll('conversations')
      .select(['firstSeq', 'readSeq', 'unreadCount'])
      .where('conversationId', '=', id)
      .where('userId', '=', userId)
      .where('estateId', '=', estateId),
);

/** To anyone outside it, admins included, a conversation does not exist. */
export async function ownConversation(ctx: MemberContext, id: string): Promise<OwnConversation> {
  return found((await findOwnConversation(ctx, { id, userId: ctx.userId, estateId: ctx.estate.id }))[0]);
}

const touchConversation = precompiled((db, { id, estateId }: { id: string; estateId: string }) =>
  db
    .updateTable('conversations')
    .set((eb) => ({ lastSeq: eb.ref('lastSeq') }))
    .where('id', '=', id)
    .where('estateId', '=', estateId),
);

/** Every write to a conversation starts here or with `takeSeqs`, so that its writers take turns. */
export async function lockConversation(tx: EstateTx, id: string): Promise<void> {
  await touchConversation(tx, { id, estateId: tx.estate.id });
}

async function describeConversations(ctx: MemberContext, rows: OwnConversation[]): Promise<Conversation[]> {
  const { estate } = ctx;
  const withMessages = rows.filter(({ lastSeq, firstSeq }) => lastSeq >= firstSeq);
  const lastMessages = await ctx.db
    .selectFrom('messages')
    .selectAll()
    .where((eb) =>
      eb.or(withMessages.map(({ id, lastSeq }) => eb('conversationId', '=', id).and('seq', '=', lastSeq))),
    )
    .execute();

  return rows.map((own) => {
    const { id, kind, name, creatorId, subjectKind, subjectId, unreadCount } = own;
    const partnerId = partnerOf(own, ctx.userId);
    const last = lastMessages.find(({ conversationId }) => conversationId === id);
    return {
      id,
      kind,
      name,
      creatorId,
      unreadCount,
      partner: partnerId ? estate.person(partnerId) : null,
      listingId: subjectKind === 'listing' ? subjectId : null,
      parkingOfferId: subjectKind === 'parkingOffer' ? subjectId : null,
      subject: own.subjectTitle,
      lastMessage: last ? describeMessage(last, estate) : null,
    };
  });
}

async function leaversSince({ db }: MemberContext, { id, firstSeq }: OwnConversation): Promise<string[]> {
  const rows = await db
    .selectFrom('messages')
    .select('authorId')
    .distinct()
    .where('conversationId', '=', id)
    .where('seq', '>=', firstSeq)
    // Implied by the next line, but it lets the partial index serve the query.
    .where('event', 'is not', null)
    .where('event', '=', 'left')
    .execute();
  return rows.map(({ authorId }) => authorId);
}

/** Who may remove others from a group: its creator or, while they are not in it, its longest-standing member. */
export async function managerOf({ db }: MemberContext, { id, creatorId }: ConversationRow): Promise<string> {
  const members = db.selectFrom('participants').select('userId').where('conversationId', '=', id);
  if (await members.where('userId', '=', creatorId).executeTakeFirst()) return creatorId;
  const { userId } = await members
    // The first members have no line that says they joined, so they come before all who were added.
    .orderBy((eb) =>
      eb
        .selectFrom('messages')
        .select(({ fn, lit }) => fn.coalesce(fn.max('seq'), lit(0)).as('joinedSeq'))
        .where('messages.conversationId', '=', id)
        .whereRef('authorId', '=', 'participants.userId')
        .where('event', '=', 'joined'),
    )
    .orderBy('userId')
    .limit(1)
    .executeTakeFirstOrThrow(() => new Refusal('not_found'));
  return userId;
}

export async function getConversation(ctx: MemberContext, id: string): Promise<ConversationDetail> {
  const own = await ownConversation(ctx, id);
  const [conversation] = await describeConversations(ctx, [own]);
  const rows = await ctx.db
    .selectFrom('participants')
    .select('userId')
    .where('conversationId', '=', id)
    .orderBy('userId')
    .execute();
  const memberIds = rows.map(({ userId }) => userId);
  const formerIds = (await leaversSince(ctx, own)).filter((userId) => !memberIds.includes(userId));
  const partnerId = partnerOf(own, ctx.userId);
  return {
    ...found(conversation),
    memberIds,
    members: memberIds.map(ctx.estate.person),
    formerMembers: formerIds.map(ctx.estate.person),
    managerId: partnerId ? null : await managerOf(ctx, own),
    blocked: partnerId !== null && (await isClosedByOwnBlock(ctx, partnerId, own)),
  };
}

export async function listConversations(
  ctx: MemberContext,
  { cursor, limit }: Paging,
): Promise<Page<Conversation>> {
  const [activeAt, id] = cursorParts(cursor, 'number.id');
  let query = ctx.db
    .selectFrom('participants')
    .innerJoin('conversations', 'conversations.id', 'participants.conversationId')
    .selectAll('conversations')
    .select(['firstSeq', 'readSeq', 'unreadCount'])
    .where('userId', '=', ctx.userId)
    .where('estateId', '=', ctx.estate.id)
    // Someone who opens a direct chat and writes nothing leaves no trace for the other.
    .where((eb) => eb('lastSeq', '>', 0).or('kind', '=', 'group').or('creatorId', '=', ctx.userId));
  if (id) query = query.where((eb) => eb(eb.refTuple('activeAt', 'id'), '<', eb.tuple(Number(activeAt), id)));

  const rows = await query
    .orderBy('activeAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  const { items, nextCursor } = toPage(rows, limit, (own) => `${own.activeAt}.${own.id}`);
  return { items: await describeConversations(ctx, items), nextCursor };
}

export async function countUnread(
  { db, userId, estate }: MemberContext,
  { each }: Received<typeof chatApi.unread>,
): Promise<Reply<typeof chatApi.unread>> {
  const rows = await db
    .selectFrom('participants')
    .innerJoin('conversations', 'conversations.id', 'participants.conversationId')
    .select(['conversationId', 'unreadCount'])
    .where('userId', '=', userId)
    .where('estateId', '=', estate.id)
    .where('unreadCount', '>', 0)
    .orderBy('conversationId')
    .execute();
  return { count: rows.reduce((sum, { unreadCount }) => sum + unreadCount, 0), ...(each && { each: rows }) };
}
