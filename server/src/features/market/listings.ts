import type { Listing, listingApi, ListingStatus, Page, Received } from '@estate/contract';
import { sql } from 'kysely';
import type { MemberContext, MemberTx } from '../../platform/context';
import { precompiled } from '../../platform/database/precompiled';
import { found } from '../../platform/errors';
import { idCursor, toPage } from '../../platform/paging';
import { selectBlocked } from '../../shared/people/blocks';
import { photosOf } from '../../shared/uploads/attachments';
import type { ListingRow } from './tables';

interface ListingFilter {
  estateId: string;
  limit: number;
  /** Leaves out the sellers whom this person has blocked. */
  viewerId?: string;
  id?: string;
  status?: ListingStatus;
  before?: string;
}

const findListings = precompiled((db, { estateId, limit, viewerId, id, status, before }: ListingFilter) => {
  let listings = db.selectFrom('listings').selectAll().where('estateId', '=', estateId);
  // The literal lets the partial index serve the query.
  listings =
    status !== undefined
      ? listings.where('status', '=', status)
      : listings.where('status', '<>', sql.lit('removed'));
  if (viewerId !== undefined) listings = listings.where('sellerId', 'not in', selectBlocked(db, viewerId));
  if (id !== undefined) listings = listings.where('id', '=', id);
  if (before !== undefined) listings = listings.where('id', '<', before);
  return listings.orderBy('id', 'desc').limit(limit).$narrowType<{ status: ListingStatus }>();
});

async function describeListings(ctx: MemberContext, rows: ListingRow[]): Promise<Listing[]> {
  const { estate } = ctx;
  const photos = await photosOf(
    ctx,
    rows.map(({ id }) => id),
  );
  return rows.map(({ id, sellerId, title, description, category, priceMinor, status, ...row }) => {
    const own = photos(id);
    return {
      id,
      sellerId,
      seller: estate.person(sellerId),
      title,
      description,
      category,
      photoUrls: own.map(({ url }) => url),
      photos: own,
      priceMinor,
      currency: estate.currency,
      negotiable: row.negotiable === 1,
      status,
      createdAt: estate.zone.format(row.createdAt),
      version: row.version,
    };
  });
}

export async function listListings(
  ctx: MemberContext,
  { status, cursor, limit }: Received<typeof listingApi.list>,
): Promise<Page<Listing>> {
  const rows = await findListings(ctx, {
    estateId: ctx.estate.id,
    limit: limit + 1,
    viewerId: ctx.userId,
    status,
    before: idCursor(cursor),
  });
  const { items, nextCursor } = toPage(rows, limit, ({ id }) => id);
  return { items: await describeListings(ctx, items), nextCursor };
}

/** Admins can open a reported listing although they have blocked its seller. */
export async function findListing(ctx: MemberContext, id: string): Promise<ListingRow | undefined> {
  const viewerId = ctx.role === 'admin' ? undefined : ctx.userId;
  return (await findListings(ctx, { estateId: ctx.estate.id, limit: 1, viewerId, id }))[0];
}

export async function getListing(ctx: MemberContext, id: string): Promise<Listing> {
  const [listing] = await describeListings(ctx, [found(await findListing(ctx, id))]);
  return found(listing);
}

/** Every change to a listing starts here, so that changes take turns. */
export async function lockListing(tx: MemberTx, id: string): Promise<ListingRow> {
  await tx.db
    .updateTable('listings')
    .set((eb) => ({ createdAt: eb.ref('createdAt') }))
    .where('id', '=', id)
    .where('estateId', '=', tx.estate.id)
    .execute();
  return found(await findListing(tx, id));
}
