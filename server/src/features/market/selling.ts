import type { Listing, listingApi, Received } from '@estate/contract';
import { requireOwner } from '../../platform/access/sessions';
import { transact, type EstateTx, type MemberContext } from '../../platform/context';
import { createOnce } from '../../platform/create-once';
import { toFlag } from '../../platform/database/tables';
import { Refusal } from '../../platform/errors';
import { nextVersion } from '../../platform/preconditions';
import { emitChangeToEstate } from '../../platform/realtime/realtime';
import { retitleChats } from '../chat/subjects';
import { dropReports, emitIfReported } from '../reports/queue';
import { discardWhere, setPhotos } from '../../shared/uploads/attachments';
import { getListing, lockListing } from './listings';
import type { ListingRow } from './tables';

function refreshMarket(tx: EstateTx): void {
  emitChangeToEstate(tx, { topic: 'listings' });
}

function requireOwnUnsold(ctx: MemberContext, { sellerId, status }: ListingRow): void {
  requireOwner(ctx, sellerId);
  if (status === 'sold') throw new Refusal('listing_sold');
}

export async function createListing(
  ctx: MemberContext,
  { clientId, photoUrls, negotiable, ...fields }: Received<typeof listingApi.create>,
): Promise<Listing> {
  const listingId = await createOnce(ctx, 'listing', clientId, async (tx, id) => {
    await setPhotos(tx, id, photoUrls);
    await tx.db
      .insertInto('listings')
      .values({
        ...fields,
        id,
        estateId: tx.estate.id,
        sellerId: tx.userId,
        status: 'active',
        negotiable: toFlag(negotiable),
        createdAt: tx.now,
        version: 1,
      })
      .execute();
    refreshMarket(tx);
  });
  return getListing(ctx, listingId);
}

export function editListing(
  ctx: MemberContext,
  { id, photoUrls, negotiable, version: seen, ...fields }: Received<typeof listingApi.edit>,
): Promise<Listing> {
  return transact(ctx, async (tx) => {
    const before = await lockListing(tx, id);
    requireOwnUnsold(tx, before);
    const version = nextVersion(before, seen);
    if (photoUrls) await setPhotos(tx, id, photoUrls);
    await tx.db
      .updateTable('listings')
      .set({
        ...fields,
        version,
        negotiable: negotiable === undefined ? before.negotiable : toFlag(negotiable),
      })
      .where('id', '=', id)
      .execute();
    if (fields.title && fields.title !== before.title) await retitleChats(tx, [id], fields.title);
    await emitIfReported(tx, id);
    refreshMarket(tx);
    return getListing(tx, id);
  });
}

/** Asking for the status that it already has changes nothing, so a retry is safe. */
export function markListing(
  ctx: MemberContext,
  { id, status }: Received<typeof listingApi.mark>,
): Promise<Listing> {
  return transact(ctx, async (tx) => {
    const before = await lockListing(tx, id);
    requireOwner(tx, before.sellerId);
    if (status !== before.status) {
      if (before.status === 'sold') throw new Refusal('listing_sold');
      if (before.status === 'active' && status === 'sold') throw new Refusal('listing_not_reserved');
      await tx.db.updateTable('listings').set({ status }).where('id', '=', id).execute();
      refreshMarket(tx);
    }
    return getListing(tx, id);
  });
}

/** Takes one listing, or all of a seller's, off the market with their words, photos and reports. */
export async function withdrawListings(tx: EstateTx, by: 'id' | 'sellerId', id: string): Promise<void> {
  const { db, estate } = tx;
  const { numUpdatedRows } = await db
    .updateTable('listings')
    .set({ status: 'removed', title: '', description: '', category: '' })
    .where('estateId', '=', estate.id)
    .where(by, '=', id)
    .executeTakeFirst();
  if (numUpdatedRows === 0n) return;

  const withdrawn = db
    .selectFrom('listings')
    .select('id')
    .where('estateId', '=', estate.id)
    .where(by, '=', id);
  await discardWhere(tx, (eb) => eb('itemId', 'in', withdrawn));
  await retitleChats(tx, withdrawn, null);
  const reported = await db
    .selectFrom('reports')
    .select('itemId')
    .distinct()
    .where('estateId', '=', estate.id)
    .where('itemId', 'in', withdrawn)
    .execute();
  for (const { itemId } of reported) await dropReports(tx, itemId);
  refreshMarket(tx);
}

export function removeListing(ctx: MemberContext, id: string): Promise<void> {
  return transact(ctx, async (tx) => {
    const listing = await lockListing(tx, id);
    if (tx.role !== 'admin') requireOwnUnsold(tx, listing);
    await withdrawListings(tx, 'id', id);
  });
}
