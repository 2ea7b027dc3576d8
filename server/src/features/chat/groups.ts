import {
  limits,
  type chatApi,
  type ConversationDetail,
  type groupApi,
  type Message,
  type Received,
} from '@estate/contract';
import { transact, type EstateContext, type MemberContext } from '../../platform/context';
import { createOnce } from '../../platform/create-once';
import { invalidField, Refusal } from '../../platform/errors';
import { estrangedFrom } from '../people/blocks';
import { getConversation, lockConversation, seatIn, type Seat } from './conversations';
import { storeMessages, takeSeqs, tellReaders, type Reader } from './delivery';
import { seatPeople } from './opening';

function readersOf({ db }: EstateContext, id: string): Promise<Reader[]> {
  return db
    .selectFrom('participants')
    .select(['userId', 'unreadCount'])
    .where('conversationId', '=', id)
    .execute();
}

async function writeLines(
  tx: EstateContext,
  id: string,
  event: NonNullable<Message['event']>,
  userIds: string[],
): Promise<Message[]> {
  return storeMessages(
    tx,
    await takeSeqs(tx, id, userIds.length),
    userIds.map((authorId) => ({ authorId, event, body: '', clientId: null })),
  );
}

async function lockGroup(tx: MemberContext, id: string): Promise<Seat> {
  await lockConversation(tx, id);
  const seat = await seatIn(tx, id);
  if (seat.kind !== 'group') throw new Refusal('not_a_group');
  return seat;
}

/** Also locks their memberships, so that no one is seated behind the clean-up of their departure. */
async function requireAddable(tx: MemberContext, userIds: string[]): Promise<void> {
  if (!userIds.every(tx.estate.hasLivedHere)) throw new Refusal('not_found');
  const { numUpdatedRows } = await tx.db
    .updateTable('memberships')
    .set({ status: 'active' })
    .where('userId', 'in', userIds)
    .where('estateId', '=', tx.estate.id)
    .where('status', '=', 'active')
    .executeTakeFirst();
  if (numUpdatedRows < userIds.length) throw new Refusal('neighbour_gone');
  const estranged = await estrangedFrom(tx, tx.userId);
  if (userIds.some((userId) => estranged.has(userId))) throw new Refusal('blocked');
}

/** Its first members are there from the start, so no line says that they joined. */
export function createGroup(
  ctx: MemberContext,
  { name, memberIds, listingId, parkingOfferId, clientId }: Received<typeof chatApi.open>,
): Promise<string> {
  if (!name) throw invalidField('name', { problem: 'required' });
  if (listingId ?? parkingOfferId)
    throw invalidField(listingId ? 'listingId' : 'parkingOfferId', { problem: 'invalid' });
  const userIds = [...new Set([ctx.userId, ...memberIds])];
  if (userIds.length === 1) throw new Refusal('not_yourself');

  return createOnce(ctx, 'group', clientId, async (tx, id) => {
    await requireAddable(tx, userIds);
    await tx.db
      .insertInto('conversations')
      .values({
        id,
        estateId: tx.estate.id,
        kind: 'group',
        name,
        creatorId: tx.userId,
        lastSeq: 0,
        activeAt: tx.now,
      })
      .execute();
    await seatPeople(tx, id, userIds, 0);
    tellReaders(tx, id, await readersOf(tx, id), []);
  });
}

/** Those who are in the group already are passed over, so a repeat changes nothing. */
export function addMembers(
  ctx: MemberContext,
  { id, userIds }: Received<typeof groupApi.add>,
): Promise<ConversationDetail> {
  return transact(ctx, async (tx) => {
    const { lastSeq } = await lockGroup(tx, id);
    const seated = new Set((await readersOf(tx, id)).map(({ userId }) => userId));
    const joining = userIds.filter((userId) => !seated.has(userId));
    if (joining.length > 0) {
      if (seated.size + joining.length > limits.groupMembers) throw new Refusal('group_full');
      await requireAddable(tx, joining);
      await seatPeople(tx, id, joining, lastSeq);
      tellReaders(tx, id, await readersOf(tx, id), await writeLines(tx, id, 'joined', joining));
    }
    return getConversation(tx, id);
  });
}

/** Takes someone out of a held group, and returns whether they were in it. Their own line is the last that they get. */
export async function unseat(tx: EstateContext, id: string, userId: string): Promise<boolean> {
  const { numDeletedRows } = await tx.db
    .deleteFrom('participants')
    .where('conversationId', '=', id)
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (numDeletedRows === 0n) return false;

  const staying = await readersOf(tx, id);
  tellReaders(tx, id, [...staying, { userId, unreadCount: 0 }], await writeLines(tx, id, 'left', [userId]));
  // No one could ever read an empty group again.
  if (staying.length === 0) {
    await tx.db.deleteFrom('messages').where('conversationId', '=', id).execute();
    await tx.db.deleteFrom('conversations').where('id', '=', id).execute();
  }
  return true;
}

export function removeMember(
  ctx: MemberContext,
  { id, userId }: Received<typeof groupApi.remove>,
): Promise<void> {
  return transact(ctx, async (tx) => {
    const { creatorId } = await lockGroup(tx, id);
    if (userId !== tx.userId && creatorId !== tx.userId) throw new Refusal('creator_only');
    if (!tx.estate.hasLivedHere(userId) || !(await unseat(tx, id, userId))) throw new Refusal('not_found');
  });
}
