import type { SelectQueryBuilder } from 'kysely';
import type { EstateContext, MemberContext } from '../../platform/context';
import type { Db, Tables } from '../../platform/database/tables';
import { found, Refusal } from '../../platform/errors';
import { ownerIdsOf, selectOwnedSpots } from './spot-reads';
import type { OfferRow } from './tables';

export function findOffer({ db, estate }: EstateContext, id: string): Promise<OfferRow | undefined> {
  return db
    .selectFrom('offers')
    .selectAll()
    .where('id', '=', id)
    .where('estateId', '=', estate.id)
    .executeTakeFirst();
}

export async function offerRow(ctx: EstateContext, id: string): Promise<OfferRow> {
  return found(await findOffer(ctx, id));
}

/** A subquery of the ids of these spots' offers. */
export function selectOffersOf(
  db: Db,
  spotIds: string[] | ReturnType<typeof selectOwnedSpots>,
): SelectQueryBuilder<Tables, 'offers', { id: string }> {
  return db.selectFrom('offers').select('id').where('spotId', 'in', spotIds);
}

/** A subquery of the offers of every spot that this person owns now. */
export function selectOwnOffers(
  db: Db,
  userId: string,
): SelectQueryBuilder<Tables, 'offers', { id: string }> {
  return selectOffersOf(db, selectOwnedSpots(db, userId));
}

/** Whoever made the offer, and whoever shares its spot. */
export async function lendersOf(
  ctx: EstateContext,
  { ownerId, spotId }: Pick<OfferRow, 'ownerId' | 'spotId'>,
): Promise<string[]> {
  return [...new Set([ownerId, ...(await ownerIdsOf(ctx, spotId))])];
}

export async function ownOfferRow(ctx: MemberContext, id: string): Promise<OfferRow> {
  const offer = await offerRow(ctx, id);
  if (!(await lendersOf(ctx, offer)).includes(ctx.userId)) throw new Refusal('not_yours');
  return offer;
}
