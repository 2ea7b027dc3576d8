// The household that shares a spot, and the neighbours whom it always accepts.
import { limits, links } from '@estate/contract';
import { isActiveMember } from '../../platform/access/directory';
import type { MemberContext } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import { emitInboxChange, retractNotices } from '../../shared/notifications/notify';
import { requireNoBlock } from '../../shared/people/blocks';
import { blockedByHousehold } from './household-blocks';
import { endLoans, forgetOwnersPhone } from './loan-ending';
import { selectUnendedLoans } from './loan-reads';
import { notifyParking, sourceOf, spotName } from './notices';
import { selectOffersOf } from './offer-rows';
import { dropProposals } from './request-answers';
import { closeRequests } from './request-closing';
import { ownerIdsOf, ownSpotRow, spotsOwnedBy, trustedIdsOf } from './spot-reads';
import type { SpotRow } from './tables';
import { allThatIsLeft } from './time';
import { actOnParking, type MemberParkingTx, type ParkingTx } from './transaction';

interface SpotAndPerson {
  id: string;
  userId: string;
}

function changePeople(
  ctx: MemberContext,
  { id, userId }: SpotAndPerson,
  change: (tx: MemberParkingTx, spot: SpotRow, ownerIds: string[]) => Promise<unknown>,
): Promise<void> {
  return actOnParking(ctx, async (tx) => {
    const spot = await ownSpotRow(tx, id);
    const ownerIds = await ownerIdsOf(tx, id);
    await change(tx, spot, ownerIds);
    tx.changes.addPeople([...ownerIds, ...[userId].filter(tx.estate.isActive)]);
  });
}

async function requireNeighbour(tx: MemberParkingTx, userId: string): Promise<void> {
  if (!(await isActiveMember(tx, userId))) throw new Refusal('not_found');
  await requireNoBlock(tx, tx.userId, userId);
}

/** Ends the requests and the trust of everyone who has a block with one of the spot's owners. No one is notified. */
export async function shutOutBlocked(tx: ParkingTx, { id: spotId, ownerId }: SpotRow): Promise<void> {
  const blocked = await blockedByHousehold(tx, { spotId, ownerId });
  if (blocked.length === 0) return;
  const declined = await closeRequests(tx, 'declined', (eb) =>
    eb('requesterId', 'in', blocked).and('offerId', 'in', selectOffersOf(tx.db, [spotId])),
  );
  for (const { id } of declined) await retractNotices(tx, 'itemId', id);
  await tx.db
    .deleteFrom('trustedBorrowers')
    .where('spotId', '=', spotId)
    .where('userId', 'in', blocked)
    .execute();
  tx.changes.addPeople(await ownerIdsOf(tx, spotId));
  tx.changes.addTime(spotId, allThatIsLeft(tx));
}

export function addOwner(ctx: MemberContext, input: SpotAndPerson): Promise<void> {
  const { id: spotId, userId } = input;
  return changePeople(ctx, input, async (tx, spot, ownerIds) => {
    if (ownerIds.includes(userId)) return;
    await requireNeighbour(tx, userId);
    if (ownerIds.length >= limits.ownersPerSpot) throw new Refusal('too_many_owners');
    if ((await spotsOwnedBy(tx, userId)).length >= limits.spotsPerMember) throw new Refusal('too_many_spots');
    await tx.db.insertInto('spotOwners').values({ spotId, userId, since: tx.now }).execute();
    await closeRequests(tx, 'withdrawn', (eb) =>
      eb('requesterId', '=', userId).and('offerId', 'in', selectOffersOf(tx.db, [spotId])),
    );
    await shutOutBlocked(tx, spot);
    for (const kind of ['parking_taken_off', 'parking_owner_left'] as const)
      await retractNotices(tx, 'sourceId', sourceOf(spotId, kind, userId));
    await notifyParking(tx, [userId], {
      kind: 'parking_co_owner',
      id: spotId,
      occasion: userId,
      link: links.spot(spotId),
      actorId: tx.userId,
      preview: spotName(spot),
    });
  });
}

interface Handover {
  leaverId: string;
  heirId: string;
  /** Who takes the leaver off, where they do not go by themselves. */
  byId?: string;
}

/** Takes one of several owners off a spot. What they have offered and lent passes to the heir, and the others are told. */
export async function handOver(
  tx: ParkingTx,
  spot: SpotRow,
  { leaverId, heirId, byId }: Handover,
): Promise<void> {
  const { db } = tx;
  const spotId = spot.id;
  await db.deleteFrom('spotOwners').where('spotId', '=', spotId).where('userId', '=', leaverId).execute();
  await dropProposals(tx, (eb) => eb.and({ spotId, ownerId: leaverId }));
  await db.updateTable('spots').set({ ownerId: heirId }).where('id', '=', spotId).execute();
  await retractNotices(tx, 'sourceId', sourceOf(spotId, 'parking_co_owner', leaverId));
  await forgetOwnersPhone(tx, spotId, [leaverId]);
  // They could no longer open or answer these.
  const offerIds = selectOffersOf(db, [spotId]);
  const requestIds = db.selectFrom('parkingRequests').select('id').where('offerId', 'in', offerIds);
  const loanIds = db
    .selectFrom('loans')
    .select('id')
    .where('offerId', 'in', offerIds)
    .where('borrowerId', '<>', leaverId);
  const notices = db.deleteFrom('notifications').where('userId', '=', leaverId);
  emitInboxChange(
    tx,
    await notices
      .where('itemId', 'in', requestIds.where('requesterId', '<>', leaverId).union(loanIds))
      .returning('userId')
      .execute(),
  );

  const loans = await selectUnendedLoans(tx)
    .selectAll()
    .where('offerId', 'in', offerIds)
    .where('ownerId', '=', leaverId)
    .execute();
  for (const loan of loans) {
    // No one borrows from themselves.
    if (loan.borrowerId === heirId) await endLoans(tx, [loan], heirId);
    else await db.updateTable('loans').set({ ownerId: heirId }).where('id', '=', loan.id).execute();
    tx.changes.addPeople([loan.borrowerId]);
  }
  await db
    .updateTable('offers')
    .set({ ownerId: heirId })
    .where('spotId', '=', spotId)
    .where('ownerId', '=', leaverId)
    .execute();
  const ownerIds = await ownerIdsOf(tx, spotId);
  tx.changes.addPeople(ownerIds);
  tx.changes.addTime(spotId, allThatIsLeft(tx));
  await notifyParking(
    tx,
    ownerIds.filter((userId) => userId !== byId),
    {
      kind: 'parking_owner_left',
      id: spotId,
      occasion: leaverId,
      link: links.spot(spotId),
      actorId: leaverId,
      preview: spotName(spot),
    },
  );
}

export function removeOwner(ctx: MemberContext, input: SpotAndPerson): Promise<void> {
  return changePeople(ctx, input, async (tx, spot, ownerIds) => {
    if (!ownerIds.includes(input.userId)) return;
    const heirId = ownerIds.find((ownerId) => ownerId !== input.userId);
    if (!heirId) throw new Refusal('last_owner');
    await handOver(tx, spot, { leaverId: input.userId, heirId, byId: tx.userId });
    await notifyParking(tx, [input.userId], {
      kind: 'parking_taken_off',
      id: spot.id,
      occasion: input.userId,
      link: links.myParking,
      actorId: tx.userId,
      preview: spotName(spot),
    });
  });
}

export function trust(ctx: MemberContext, input: SpotAndPerson): Promise<void> {
  const { id: spotId, userId } = input;
  return changePeople(ctx, input, async (tx) => {
    const trustedIds = await trustedIdsOf(tx, spotId);
    if (trustedIds.includes(userId)) return;
    if (userId === tx.userId) throw new Refusal('not_yourself');
    await requireNeighbour(tx, userId);
    if (trustedIds.length >= limits.trustedPerSpot) throw new Refusal('too_many_trusted');
    await tx.db.insertInto('trustedBorrowers').values({ spotId, userId }).execute();
  });
}

export function distrust(ctx: MemberContext, input: SpotAndPerson): Promise<void> {
  return changePeople(ctx, input, ({ db }) =>
    db
      .deleteFrom('trustedBorrowers')
      .where('spotId', '=', input.id)
      .where('userId', '=', input.userId)
      .execute(),
  );
}
