// An offer says when a household is away. So a block with any owner of a spot holds for all its offers, whoever made them.
import type { Context, EstateContext, MemberContext } from '../../platform/context';
import { blockedEitherWay } from '../../shared/people/blocks';
import { lendersOf } from './offer-rows';
import type { OfferRow } from './tables';

type Offered = Pick<OfferRow, 'ownerId' | 'spotId'>;

async function spotIdsOf({ db }: Context, userIds: string[]): Promise<string[]> {
  if (userIds.length === 0) return [];
  const rows = await db.selectFrom('spotOwners').select('spotId').where('userId', 'in', userIds).execute();
  return rows.map(({ spotId }) => spotId);
}

/** Tests whether a block hides an offer from the caller. */
export async function hiddenOfferTest(ctx: MemberContext): Promise<(offer: Offered) => boolean> {
  const blocked = await blockedEitherWay(ctx, ctx.userId);
  const spotIds = new Set(await spotIdsOf(ctx, [...blocked]));
  return ({ ownerId, spotId }) => blocked.has(ownerId) || spotIds.has(spotId);
}

/** Everyone with a block between them and one of this spot's owners. */
export async function blockedByHousehold(ctx: EstateContext, offer: Offered): Promise<string[]> {
  const blocked: string[] = [];
  for (const ownerId of await lendersOf(ctx, offer)) blocked.push(...(await blockedEitherWay(ctx, ownerId)));
  return blocked;
}
