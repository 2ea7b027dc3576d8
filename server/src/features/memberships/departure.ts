import type { membershipApi, Received } from '@estate/contract';
import { inEstate, touchDirectory } from '../../platform/access/directory';
import { transact, type Tx, type UserContext } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import { requireAgreement } from '../../platform/preconditions';
import { retractRequestNotices } from './admin-notices';
import { adminIdsOf, emitMembershipChange, moveSockets } from './changes';
import { replaceJoinCode } from './join-code';
import { currentEstateOf } from './joining';

/** Call after `touchDirectory`, so that two admins cannot each leave the estate to the other. */
export async function requireAnotherAdmin(tx: Tx, estateId: string, userId: string): Promise<void> {
  const admins = await adminIdsOf(tx, estateId);
  if (admins.length === 1 && admins[0] === userId) throw new Refusal('last_admin');
}

const ENDED = { status: 'left', role: 'resident', unit: '' } as const;

/** With no one left to approve them, requests would wait for ever. So they end, and so does the code. */
async function closeEstate(tx: Tx, estateId: string, agreement: string | undefined): Promise<void> {
  await replaceJoinCode(tx, estateId);
  const waiting = await tx.db
    .updateTable('memberships')
    .set({ ...ENDED, endedBy: 'closure' })
    .where('estateId', '=', estateId)
    .where('status', '=', 'pending')
    .returning(['id', 'userId', 'requestedAt'])
    .execute();
  if (waiting.length === 0) return;

  const { zone } = (await inEstate(tx, estateId)).estate;
  requireAgreement(
    tx,
    agreement,
    waiting.map(({ id, requestedAt }) => ({
      effect: 'request_declined',
      id,
      person: null,
      window: zone.formatWindow({ from: requestedAt, to: tx.now }),
    })),
  );
  await emitMembershipChange(
    tx,
    estateId,
    waiting.map(({ userId }) => userId),
  );
}

export async function endMembership(
  tx: Tx,
  estateId: string,
  userId: string,
  agreement?: string,
): Promise<void> {
  await touchDirectory(tx, estateId);
  const mine = tx.db.updateTable('memberships').where('userId', '=', userId).where('estateId', '=', estateId);
  await mine.where('status', '=', 'pending').set(ENDED).execute();
  await retractRequestNotices(tx, [userId]);
  const others = await tx.db
    .selectFrom('memberships')
    .select('id')
    .where('estateId', '=', estateId)
    .where('userId', '<>', userId)
    .where('status', '=', 'active')
    .limit(1)
    .execute();
  // The last person of all has no one to hand over to, and must still be able to go.
  if (others.length > 0) await requireAnotherAdmin(tx, estateId, userId);
  else await closeEstate(tx, estateId, agreement);

  const wasActive =
    (await mine.where('status', '=', 'active').set(ENDED).executeTakeFirst()).numUpdatedRows > 0;
  if (wasActive) {
    await mine
      .set({ nameOnLeaving: tx.db.selectFrom('users').select('displayName').where('id', '=', userId) })
      .execute();
    await tx.db.updateTable('users').set({ photoUrl: null }).where('id', '=', userId).execute();
    moveSockets(tx, estateId, [userId], 'socketsLeave');
    const inside = await inEstate(tx, estateId);
    for (const feature of tx.services.features) await feature.onDeparture?.(inside, userId);
  }
  await emitMembershipChange(tx, estateId, [userId]);
}

/** Leaves the estate, or cancels the request to join it. */
export function leave(ctx: UserContext, { agreement }: Received<typeof membershipApi.leave>): Promise<void> {
  return transact(ctx, async (tx) => {
    const estateId = await currentEstateOf(tx, tx.userId);
    if (estateId) await endMembership(tx, estateId, tx.userId, agreement);
  });
}
