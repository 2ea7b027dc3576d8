import { links } from '@estate/contract';
import type { MemberContext } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import { retractNotices } from '../../shared/notifications/notify';
import { hideBorrowers, noteConsequence } from './consequences';
import { endLoansInBatches, forgetOwnersPhone } from './loan-ending';
import { selectUnendedLoans } from './loan-reads';
import { notifyParking, spotName } from './notices';
import { selectOffersOf } from './offer-rows';
import { dropProposals } from './request-answers';
import { declineRequests } from './request-closing';
import { ownerIdsOf, spotRow } from './spot-reads';
import { allThatIsLeft } from './time';
import { actOnParking, type ParkingTx } from './transaction';

/** Frees the label, withdraws the offers and cancels the coming loans. A guest who is already parked stays. */
export async function release(tx: ParkingTx, spotId: string, actorId: string): Promise<void> {
  const { db, now } = tx;
  const offerIds = selectOffersOf(db, [spotId]);
  const ownerIds = await ownerIdsOf(tx, spotId);
  const withdrawn = await db
    .updateTable('offers')
    .set({ withdrawn: 1 })
    .where('spotId', '=', spotId)
    .where('withdrawn', '=', 0)
    .where('to', '>', now)
    .returning('id')
    .execute();
  for (const { id } of [...withdrawn, { id: spotId }]) await retractNotices(tx, 'itemId', id);

  const loans = await selectUnendedLoans(tx)
    .selectAll()
    .where('offerId', 'in', offerIds)
    .orderBy('from')
    .execute();
  for (const loan of loans)
    noteConsequence(tx, loan.from > now ? 'loan_cancelled' : 'loan_stays', loan, loan.borrowerId);
  await declineRequests(tx, actorId, (eb) => eb('offerId', 'in', offerIds));

  await db.updateTable('spots').set({ released: 1 }).where('id', '=', spotId).execute();
  for (const table of ['spotOwners', 'trustedBorrowers'] as const)
    await db.deleteFrom(table).where('spotId', '=', spotId).execute();
  await forgetOwnersPhone(tx, spotId, ownerIds);
  await dropProposals(tx, (eb) => eb('spotId', '=', spotId));
  await endLoansInBatches(
    tx,
    loans.filter(({ from }) => from > now),
    actorId,
  );
  tx.changes.addPeople(ownerIds);
  tx.changes.addTime(spotId, allThatIsLeft(tx));
}

export function releaseSpot(
  ctx: MemberContext,
  { id, agreement }: { id: string; agreement?: string },
): Promise<void> {
  return actOnParking(
    ctx,
    async (tx) => {
      const spot = await spotRow(tx, id);
      if (spot.released) throw new Refusal('not_found');
      const ownerIds = await ownerIdsOf(tx, id);
      const isOwner = ownerIds.includes(tx.userId);
      if (!isOwner && tx.role !== 'admin') throw new Refusal('not_yours');
      await release(tx, id, tx.userId);
      if (!isOwner) hideBorrowers(tx);
      const kind = isOwner ? 'parking_spot_removed' : 'parking_spot_released';
      await notifyParking(tx, ownerIds, {
        kind,
        id,
        link: links.myParking,
        actorId: tx.userId,
        preview: spotName(spot),
      });
    },
    agreement,
  );
}
