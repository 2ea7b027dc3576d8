import { touchDirectory } from '../../platform/access/directory';
import { afterCommit, type Context, type Tx, type UserTx } from '../../platform/context';
import { rooms, emitToUsers } from '../../platform/realtime/realtime';
import { emitPeopleChange } from './people-events';

export async function adminIdsOf({ db }: Context, estateId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('memberships')
    .select('userId')
    .where('estateId', '=', estateId)
    .where('status', '=', 'active')
    .where('role', '=', 'admin')
    .execute();
  return rows.map(({ userId }) => userId);
}

/** Refreshes the admin console wherever it is open. */
export async function emitToAdmins(tx: Tx, estateId: string): Promise<void> {
  emitToUsers(tx, await adminIdsOf(tx, estateId), 'changed', { topic: 'admin' });
}

/**
 * Call first in a transaction that changes the caller's name or standing. Estates that they have left must
 * forget them if the account goes, and those that rejected them show their name to admins.
 */
export async function touchEveryDirectory(tx: Tx & Pick<UserTx, 'userId'>): Promise<void> {
  const rows = await tx.db
    .selectFrom('memberships')
    .select(['estateId', 'joinedAt'])
    .where('userId', '=', tx.userId)
    .orderBy('estateId')
    .execute();
  for (const { estateId, joinedAt } of rows) {
    await touchDirectory(tx, estateId);
    await emitToAdmins(tx, estateId);
    if (joinedAt !== null) emitPeopleChange(tx, estateId, [tx.userId], 'edited');
  }
}

/** Tells these people, and the admins, that their memberships changed. */
export async function emitMembershipChange(tx: Tx, estateId: string, userIds: string[]): Promise<void> {
  emitToUsers(tx, userIds, 'changed', { topic: 'me' });
  await emitToAdmins(tx, estateId);
}

/** Lets sockets that are already open start or stop hearing the estate, and tells it who has come or gone. */
export function moveSockets(
  tx: Tx,
  estateId: string,
  userIds: string[],
  move: 'socketsJoin' | 'socketsLeave',
): void {
  if (userIds.length === 0) return;
  afterCommit(tx, ({ services }) =>
    services.realtime.move(userIds.map(rooms.user), move, rooms.estate(estateId)),
  );
  emitPeopleChange(tx, estateId, userIds, move === 'socketsJoin' ? 'joined' : 'left');
}
