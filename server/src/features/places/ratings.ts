import type { Place, placeApi, Received } from '@estate/contract';
import { lockMembership } from '../../platform/access/sessions';
import { transact, type EstateTx, type MemberContext } from '../../platform/context';
import { found } from '../../platform/errors';
import { emitPlaceChange, getPlace } from './places';

export function ratePlace(ctx: MemberContext, { id, stars }: Received<typeof placeApi.rate>): Promise<Place> {
  return transact(ctx, async (tx) => {
    const { db, estate, userId } = tx;
    const addToTotals = (sum: number, count: number): Promise<unknown> =>
      db
        .updateTable('places')
        .set((row) => ({
          ratingSum: row('ratingSum', '+', sum),
          ratingCount: row('ratingCount', '+', count),
        }))
        .where('id', '=', id)
        .where('estateId', '=', estate.id)
        .returning('id')
        .executeTakeFirst();

    await lockMembership(tx);
    // Counting the new rating first also locks the place, against other ratings and its removal.
    found(await addToTotals(stars, 1));
    const before = await db
      .deleteFrom('ratings')
      .where('placeId', '=', id)
      .where('userId', '=', userId)
      .returning('stars')
      .executeTakeFirst();
    if (before) await addToTotals(-before.stars, -1);
    await db.insertInto('ratings').values({ placeId: id, userId, stars }).execute();
    emitPlaceChange(tx);
    return getPlace(tx, id);
  });
}

/** A person is a member of one estate at a time, so all their ratings are in the one that they leave. */
export async function withdrawRatings(tx: EstateTx, userId: string): Promise<void> {
  const { numUpdatedRows } = await tx.db
    .updateTable('places')
    .from('ratings')
    .set((row) => ({
      ratingSum: row('ratingSum', '-', row.ref('stars')),
      ratingCount: row('ratingCount', '-', 1),
    }))
    .whereRef('placeId', '=', 'id')
    .where('userId', '=', userId)
    .executeTakeFirst();
  await tx.db.deleteFrom('ratings').where('userId', '=', userId).execute();
  if (numUpdatedRows > 0n) emitPlaceChange(tx);
}
