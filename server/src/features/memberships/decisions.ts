import type { membershipApi, Received } from '@estate/contract';
import { touchDirectory } from '../../platform/access/directory';
import { transact, type MemberContext, type MemberTx } from '../../platform/context';
import type { Tables } from '../../platform/database/tables';
import { found, Refusal } from '../../platform/errors';
import { emitMembershipChange, moveSockets } from './changes';
import { endMembership, requireAnotherAdmin } from './departure';
import { currentEstateOf } from './joining';

/** Requests that another admin has settled meanwhile, or that were cancelled, stay as they are. */
async function settle(
  tx: MemberTx,
  ids: string[],
  change: Partial<Tables['memberships']>,
): Promise<string[]> {
  await touchDirectory(tx, tx.estate.id);
  const known = await tx.db
    .selectFrom('memberships')
    .select('id')
    .where('estateId', '=', tx.estate.id)
    .where('id', 'in', ids)
    .execute();
  if (known.length === 0) throw new Refusal('not_found');
  const settled = await tx.db
    .updateTable('memberships')
    .set(change)
    .where(
      'id',
      'in',
      known.map(({ id }) => id),
    )
    .where('status', '=', 'pending')
    .returning('userId')
    .execute();
  return settled.map(({ userId }) => userId);
}

export function approve(ctx: MemberContext, { ids }: { ids: string[] }): Promise<void> {
  return transact(ctx, async (tx) => {
    const userIds = await settle(tx, ids, { status: 'active', joinedAt: tx.now });
    moveSockets(tx, tx.estate.id, userIds, 'socketsJoin');
    await emitMembershipChange(tx, tx.estate.id, userIds);
  });
}

export function reject(ctx: MemberContext, { ids }: { ids: string[] }): Promise<void> {
  return transact(ctx, async (tx) =>
    emitMembershipChange(tx, tx.estate.id, await settle(tx, ids, { status: 'rejected' })),
  );
}

async function userBehind(tx: MemberTx, id: string, status: 'active' | 'rejected'): Promise<string> {
  await touchDirectory(tx, tx.estate.id);
  const query = tx.db
    .selectFrom('memberships')
    .select('userId')
    .where('id', '=', id)
    .where('estateId', '=', tx.estate.id);
  return found(await query.where('status', '=', status).executeTakeFirst()).userId;
}

export function undoRejection(ctx: MemberContext, { id }: { id: string }): Promise<void> {
  return transact(ctx, async (tx) => {
    const userId = await userBehind(tx, id, 'rejected');
    if (await currentEstateOf(tx, userId)) throw new Refusal('joined_elsewhere');
    const request = tx.db.updateTable('memberships').where('id', '=', id);
    await request.set({ status: 'pending' }).execute();
    // If their building has been removed since, they are free to ask again with another.
    await request.set({ status: 'left', unit: '' }).where('buildingId', 'is', null).execute();
    await emitMembershipChange(tx, tx.estate.id, [userId]);
  });
}

export function setRole(
  ctx: MemberContext,
  { id, role }: Received<typeof membershipApi.setRole>,
): Promise<void> {
  return transact(ctx, async (tx) => {
    const userId = await userBehind(tx, id, 'active');
    if (role === 'resident') await requireAnotherAdmin(tx, tx.estate.id, userId);
    await tx.db.updateTable('memberships').set({ role }).where('id', '=', id).execute();
    await emitMembershipChange(tx, tx.estate.id, [userId]);
  });
}

export function removeMember(ctx: MemberContext, { id }: { id: string }): Promise<void> {
  return transact(ctx, async (tx) => endMembership(tx, tx.estate.id, await userBehind(tx, id, 'active')));
}
