import {
  limits,
  type chatApi,
  type ConversationDetail,
  type groupApi,
  type Message,
  type Problem,
  type Received,
  type RefusalCode,
} from '@estate/contract';
import {
  transact,
  type EstateContext,
  type EstateTx,
  type MemberContext,
  type MemberTx,
} from '../../platform/context';
import { createOnce } from '../../platform/create-once';
import { invalidField, Refusal } from '../../platform/errors';
import { blockedEitherWay } from '../../shared/people/blocks';
import {
  getConversation,
  lockConversation,
  managerOf,
  ownConversation,
  type OwnConversation,
} from './conversations';
import { storeMessages, takeSeqs, emitToReaders, type Reader } from './delivery';
import { addParticipants } from './opening';

function readersOf({ db }: EstateContext, id: string): Promise<Reader[]> {
  return db
    .selectFrom('participants')
    .select(['userId', 'unreadCount'])
    .where('conversationId', '=', id)
    .execute();
}

async function writeLines(
  tx: EstateTx,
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

async function lockGroup(tx: MemberTx, id: string): Promise<OwnConversation> {
  await lockConversation(tx, id);
  const own = await ownConversation(tx, id);
  if (own.kind !== 'group') throw new Refusal('not_a_group');
  return own;
}

/** Names in `field` whoever cannot be added. It also locks their memberships, so that none leaves meanwhile. */
async function requireAddable(tx: MemberTx, userIds: string[], field: string): Promise<void> {
  if (!userIds.every(tx.estate.hasLivedHere)) throw new Refusal('not_found');

  function refuseAny(ids: string[], code: RefusalCode, problem: Problem): void {
    if (ids.length === 0) return;
    const names = ids.map((userId) => tx.estate.person(userId).displayName).join(', ');
    throw new Refusal(code, { problems: { [field]: { problem, values: { names } } } });
  }

  const locked = await tx.db
    .updateTable('memberships')
    .set({ status: 'active' })
    .where('userId', 'in', userIds)
    .where('estateId', '=', tx.estate.id)
    .where('status', '=', 'active')
    .returning('userId')
    .execute();
  const present = new Set(locked.map(({ userId }) => userId));
  refuseAny(
    userIds.filter((userId) => !present.has(userId)),
    'neighbour_gone',
    'no_longer_resident',
  );
  const blocked = await blockedEitherWay(tx, tx.userId);
  refuseAny(
    userIds.filter((userId) => blocked.has(userId)),
    'blocked',
    'cannot_add',
  );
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
    await requireAddable(tx, userIds, 'memberIds');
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
    await addParticipants(tx, id, userIds, 0);
    emitToReaders(tx, id, await readersOf(tx, id), []);
  });
}

/** Those who are in the group already are passed over, so a repeat changes nothing. */
export function addMembers(
  ctx: MemberContext,
  { id, userIds }: Received<typeof groupApi.add>,
): Promise<ConversationDetail> {
  return transact(ctx, async (tx) => {
    const { lastSeq } = await lockGroup(tx, id);
    const present = new Set((await readersOf(tx, id)).map(({ userId }) => userId));
    const joining = userIds.filter((userId) => !present.has(userId));
    if (joining.length > 0) {
      if (present.size + joining.length > limits.groupMembers) throw new Refusal('group_full');
      await requireAddable(tx, joining, 'userIds');
      await addParticipants(tx, id, joining, lastSeq);
      emitToReaders(tx, id, await readersOf(tx, id), await writeLines(tx, id, 'joined', joining));
    }
    return getConversation(tx, id);
  });
}

/** Takes someone out of a locked group, and returns whether they were in it. Their own line is the last that they get. */
export async function removeParticipant(tx: EstateTx, id: string, userId: string): Promise<boolean> {
  const { numDeletedRows } = await tx.db
    .deleteFrom('participants')
    .where('conversationId', '=', id)
    .where('userId', '=', userId)
    .executeTakeFirst();
  if (numDeletedRows === 0n) return false;

  const staying = await readersOf(tx, id);
  emitToReaders(tx, id, [...staying, { userId, unreadCount: 0 }], await writeLines(tx, id, 'left', [userId]));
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
    const group = await lockGroup(tx, id);
    if (userId !== tx.userId && (await managerOf(tx, group)) !== tx.userId) throw new Refusal('creator_only');
    if (!tx.estate.hasLivedHere(userId) || !(await removeParticipant(tx, id, userId)))
      throw new Refusal('not_found');
  });
}
