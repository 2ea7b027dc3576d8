import { limits, metresBetween, type Page, type Place, type placeApi, type Received } from '@estate/contract';
import { lockEstate } from '../../platform/access/directory';
import { requireOwnerOrAdmin } from '../../platform/access/sessions';
import { transact, type EstateTx, type MemberContext } from '../../platform/context';
import { createOnce } from '../../platform/create-once';
import { found, Refusal } from '../../platform/errors';
import { wholePage } from '../../platform/paging';
import { nextVersion } from '../../platform/preconditions';
import { emitChangeToEstate } from '../../platform/realtime/realtime';
import type { PlaceRow } from './tables';

export function emitPlaceChange(tx: EstateTx): void {
  emitChangeToEstate(tx, { topic: 'places' });
}

function selectPlaces({ db, estate, userId }: MemberContext) {
  return db
    .selectFrom('places')
    .leftJoin('ratings', (join) => join.onRef('placeId', '=', 'id').on('userId', '=', userId))
    .selectAll('places')
    .select('stars as myStars')
    .where('estateId', '=', estate.id);
}

function describePlace({ estateId: _estateId, ...place }: PlaceRow & Pick<Place, 'myStars'>): Place {
  const { ratingSum, ratingCount } = place;
  // Multiplying first keeps a half exact, so that 4.35 rounds up.
  const averageRating = ratingCount === 0 ? null : Math.round((ratingSum * 10) / ratingCount) / 10;
  return { ...place, averageRating };
}

export async function listPlaces(ctx: MemberContext): Promise<Page<Place>> {
  const rows = await selectPlaces(ctx).orderBy('id').execute();
  return wholePage(
    rows
      .map((row) => ({ row, metres: metresBetween(ctx.estate, row) }))
      .sort((a, b) => a.metres - b.metres)
      .map(({ row }) => describePlace(row)),
  );
}

export async function getPlace(ctx: MemberContext, id: string): Promise<Place> {
  return describePlace(found(await selectPlaces(ctx).where('id', '=', id).executeTakeFirst()));
}

async function requireRoom(tx: EstateTx): Promise<void> {
  // Additions take turns, so that the limit cannot be raced.
  await lockEstate(tx);
  const { count } = await tx.db
    .selectFrom('places')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('estateId', '=', tx.estate.id)
    .executeTakeFirstOrThrow();
  if (count >= limits.places) throw new Refusal('too_many_places');
}

export async function createPlace(
  ctx: MemberContext,
  { clientId, ...place }: Received<typeof placeApi.create>,
): Promise<Place> {
  const placeId = await createOnce(ctx, 'place', clientId, async (tx, id) => {
    await requireRoom(tx);
    await tx.db
      .insertInto('places')
      .values({
        ...place,
        id,
        estateId: tx.estate.id,
        creatorId: tx.userId,
        ratingSum: 0,
        ratingCount: 0,
        version: 1,
      })
      .execute();
    emitPlaceChange(tx);
  });
  return getPlace(ctx, placeId);
}

async function lockPlace({ db, estate }: EstateTx, id: string): Promise<PlaceRow> {
  const row = await db
    .updateTable('places')
    .set({ estateId: estate.id })
    .where('id', '=', id)
    .where('estateId', '=', estate.id)
    .returningAll()
    .executeTakeFirst();
  return found(row);
}

export function editPlace(
  ctx: MemberContext,
  { id, version, ...changes }: Received<typeof placeApi.edit>,
): Promise<Place> {
  return transact(ctx, async (tx) => {
    const place = await lockPlace(tx, id);
    requireOwnerOrAdmin(tx, place.creatorId);
    await tx.db
      .updateTable('places')
      .set({ ...changes, version: nextVersion(place, version) })
      .where('id', '=', id)
      .execute();
    emitPlaceChange(tx);
    return getPlace(tx, id);
  });
}

export function removePlace(ctx: MemberContext, id: string): Promise<void> {
  return transact(ctx, async (tx) => {
    requireOwnerOrAdmin(tx, (await getPlace(tx, id)).creatorId);
    await tx.db.deleteFrom('places').where('id', '=', id).execute();
    emitPlaceChange(tx);
  });
}
