// What becomes of someone's parking when they leave, block a neighbour or delete their account.
import { DAY, limits } from '@estate/contract';
import type { Context, EstateTx, MemberTx, Tx } from '../../platform/context';
import { emitInboxChange } from '../../shared/notifications/notify';
import { endLoansInBatches } from './loan-ending';
import { selectUnendedLoans } from './loan-reads';
import { dropProposals } from './request-answers';
import { closeRequests } from './request-closing';
import { selectOpenRequests } from './request-reads';
import { handOver, shutOutBlocked } from './spot-people';
import { ownerIdsOf, spotsOwnedBy } from './spot-reads';
import { release } from './spot-release';
import { changeParking } from './transaction';

/** A shared spot stays with the rest of its household. A guest who is already parked in any other stays too. */
export function leaveParking(ctx: EstateTx, userId: string): Promise<void> {
  return changeParking(ctx, async (tx) => {
    await closeRequests(tx, 'withdrawn', (eb) => eb('requesterId', '=', userId));
    const borrowed = await selectUnendedLoans(tx)
      .selectAll()
      .where('borrowerId', '=', userId)
      .orderBy('from')
      .execute();
    await endLoansInBatches(tx, borrowed, userId);

    for (const spot of await spotsOwnedBy(tx, userId)) {
      const heirId = (await ownerIdsOf(tx, spot.id)).find((ownerId) => ownerId !== userId);
      await (heirId ? handOver(tx, spot, { leaverId: userId, heirId }) : release(tx, spot.id, userId));
    }
    for (const table of ['trustedBorrowers', 'unaskedOwners', 'askedOwners'] as const)
      await tx.db.deleteFrom(table).where('userId', '=', userId).execute();
    // A guest may still be parked in a spot that they gave up earlier.
    await tx.db
      .updateTable('loans')
      .set({ ownerPhone: null })
      .where((eb) => eb.and({ ownerId: userId, phoneOwnerId: userId }))
      .where('ownerPhone', 'is not', null)
      .execute();
  });
}

/** Nothing between the two could be answered now. No one is notified, since a block is not announced. */
export function partWays(ctx: MemberTx, otherId: string): Promise<void> {
  const pair = [ctx.userId, otherId];
  return changeParking(ctx, async (tx) => {
    const { db } = tx;
    for (const ownerId of pair)
      for (const spot of await spotsOwnedBy(tx, ownerId)) await shutOutBlocked(tx, spot);

    const theirRequests = selectOpenRequests(tx).select('id').where('requesterId', 'in', pair);
    await dropProposals(tx, (eb) => eb('ownerId', 'in', pair).and('requestId', 'in', theirRequests));
    const told = db.deleteFrom('notifications').where('itemId', 'in', theirRequests);
    emitInboxChange(
      tx,
      await told.where('userId', 'in', pair).where('actorId', 'in', pair).returning('userId').execute(),
    );
    tx.changes.addPeople(pair);
  });
}

export async function eraseParking({ db }: Tx, userId: string): Promise<void> {
  await db
    .updateTable('loans')
    .set({ plate: null, borrowerPhone: null })
    .where('borrowerId', '=', userId)
    .execute();
  await db.updateTable('parkingRequests').set({ note: '' }).where('requesterId', '=', userId).execute();
  await db.updateTable('spots').set({ location: '', directions: '' }).where('ownerId', '=', userId).execute();
  const requests = db.selectFrom('parkingRequests').select('id').where('requesterId', '=', userId);
  await db
    .deleteFrom('notifications')
    .where('itemId', 'in', requests)
    .where('kind', '=', 'parking_request_fits')
    .execute();
}

const ASKS_KEPT = 30 * DAY;

/** Phone numbers go when their loan ends, and plates some time after. */
export async function sweepParking({ db, now }: Context): Promise<void> {
  const ended = db.updateTable('loans').where('to', '<=', now);
  await ended
    .set({ ownerPhone: null, borrowerPhone: null })
    .where((eb) => eb('ownerPhone', 'is not', null).or('borrowerPhone', 'is not', null))
    .execute();
  await ended
    .set({ plate: null })
    .where('plate', 'is not', null)
    .where('to', '<=', now - limits.plateDays * DAY)
    .execute();
  const open = db
    .selectFrom('parkingRequests')
    .select('id')
    .where('status', '=', 'open')
    .where('to', '>', now);
  await db
    .deleteFrom('askedOwners')
    .where('askedAt', '<', now - ASKS_KEPT)
    .where((eb) => eb('requestId', 'is', null).or('requestId', 'not in', open))
    .execute();
}
