import type { AdminMembership, membershipApi, Received, Reply } from '@estate/contract';
import { touchDirectory } from '../../platform/access/directory';
import { transact, type MemberContext, type MemberTx } from '../../platform/context';
import { found, Refusal } from '../../platform/errors';
import { nextVersion } from '../../platform/preconditions';
import { scheduleApprovalMail } from '../../shared/mail/approval-mail';
import { notifyNewAdmin, retractAdminNotices, retractRequestNotices } from './admin-notices';
import { emitMembershipChange, moveSockets } from './changes';
import { endMembership, requireAnotherAdmin } from './departure';
import { currentEstateOf, requireBuilding } from './joining';
import { emitPeopleChange } from './people-events';
import { getMember } from './roster';

type Decide = typeof membershipApi.decide;
type Verdict = Received<Decide>['verdict'];

/** Locks the estate's memberships, and reads those of these that it has. */
async function lockRequests(tx: MemberTx, ids: string[]): Promise<{ id: string; version: number }[]> {
  await touchDirectory(tx, tx.estate.id);
  return tx.db
    .selectFrom('memberships')
    .select(['id', 'version'])
    .where('estateId', '=', tx.estate.id)
    .where('id', 'in', ids)
    .execute();
}

/** Requests that another admin has settled meanwhile, or that were cancelled, stay as they are. */
async function settle(tx: MemberTx, verdict: Verdict, requests: { id: string }[]): Promise<string[]> {
  if (requests.length === 0) return [];
  const settled = await tx.db
    .updateTable('memberships')
    .set(
      verdict === 'approve'
        ? { status: 'active', joinedAt: tx.now, removedAt: null }
        : { status: 'rejected' },
    )
    .where(
      'id',
      'in',
      requests.map(({ id }) => id),
    )
    .where('status', '=', 'pending')
    .returning(['id', 'userId'])
    .execute();
  const userIds = settled.map(({ userId }) => userId);
  if (verdict === 'approve') {
    moveSockets(tx, tx.estate.id, userIds, 'socketsJoin');
    await scheduleApprovalMail(tx, userIds);
  }
  await retractRequestNotices(tx, userIds);
  await emitMembershipChange(tx, tx.estate.id, userIds);
  return settled.map(({ id }) => id);
}

/** Settles whatever these people ask for now, whether or not the caller has seen it. */
export function decideByIds(ctx: MemberContext, verdict: Verdict, ids: string[]): Promise<void> {
  return transact(ctx, async (tx) => {
    const known = await lockRequests(tx, ids);
    if (known.length === 0) throw new Refusal('not_found');
    await settle(tx, verdict, known);
  });
}

export function decide(ctx: MemberContext, { verdict, requests }: Received<Decide>): Promise<Reply<Decide>> {
  const seen = new Map(requests.map(({ id, version }) => [id, version]));
  return transact(ctx, async (tx) => {
    const unchanged = (await lockRequests(tx, [...seen.keys()])).filter(
      ({ id, version }) => seen.get(id) === version,
    );
    return { decidedIds: await settle(tx, verdict, unchanged) };
  });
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
    if (role === 'resident') {
      await requireAnotherAdmin(tx, tx.estate.id, userId);
      await retractAdminNotices(tx, userId);
    } else if (!tx.estate.person(userId).board) await notifyNewAdmin(tx, userId);
    await tx.db.updateTable('memberships').set({ role }).where('id', '=', id).execute();
    emitPeopleChange(tx, tx.estate.id, [userId], 'edited');
    await emitMembershipChange(tx, tx.estate.id, [userId]);
  });
}

export function editMember(
  ctx: MemberContext,
  { id, buildingId, unit, version: seen }: Received<typeof membershipApi.edit>,
): Promise<AdminMembership> {
  return transact(ctx, async (tx) => {
    await touchDirectory(tx, tx.estate.id);
    const before = await getMember(tx, id);
    const version = nextVersion(before, seen);
    if (buildingId) await requireBuilding(tx, tx.estate.id, buildingId);
    await tx.db.updateTable('memberships').set({ buildingId, unit, version }).where('id', '=', id).execute();
    await emitMembershipChange(tx, tx.estate.id, [before.userId]);
    if (buildingId && buildingId !== before.buildingId)
      emitPeopleChange(tx, tx.estate.id, [before.userId], 'edited');
    return getMember(tx, id);
  });
}

export function removeMember(ctx: MemberContext, { id }: { id: string }): Promise<void> {
  return transact(ctx, async (tx) => {
    const userId = await userBehind(tx, id, 'active');
    await endMembership(tx, tx.estate.id, userId);
    if (userId !== tx.userId)
      await tx.db
        .updateTable('memberships')
        .set({ endedBy: 'removal', removedAt: tx.now })
        .where('id', '=', id)
        .execute();
  });
}
