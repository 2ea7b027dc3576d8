import {
  fold,
  limits,
  spaceApi,
  type ManagedSpace,
  type Page,
  type Received,
  type Space,
} from '@estate/contract';
import { touchDirectory } from '../../platform/access/directory';
import { type EstateContext, type EstateTx, type MemberContext } from '../../platform/context';
import { createOnce } from '../../platform/create-once';
import { toFlag } from '../../platform/database/tables';
import { found, Refusal } from '../../platform/errors';
import { wholePage } from '../../platform/paging';
import { emitChangeToEstate } from '../../platform/realtime/realtime';
import type { SpaceRow } from './tables';

type Terms = Omit<Space, 'id' | 'version'>;

const addHours = (clock: string, hours: number): string =>
  String(Number(clock.slice(0, 2)) + hours).padStart(2, '0') + clock.slice(2);

export function toColumns(terms: Terms): Pick<SpaceRow, keyof Terms> {
  const { openFrom, openTo, bookable } = terms;
  return { ...terms, openTo: openTo < openFrom ? addHours(openTo, 24) : openTo, bookable: toFlag(bookable) };
}

function describeSpace({ estateId: _estateId, removed: _removed, ...row }: SpaceRow): Space {
  const { openTo, bookable } = row;
  return { ...row, openTo: openTo > '24:00' ? addHours(openTo, -24) : openTo, bookable: bookable === 1 };
}

export function emitSpaceChange(tx: EstateTx): void {
  emitChangeToEstate(tx, { topic: 'spaces' });
  emitChangeToEstate(tx, { topic: 'admin', paths: [spaceApi.manage.path] });
}

export async function getSpace({ db, estate }: EstateContext, id: string): Promise<Space> {
  const row = await db
    .selectFrom('spaces')
    .selectAll()
    .where('id', '=', id)
    .where('estateId', '=', estate.id)
    .where('removed', '=', 0)
    .executeTakeFirst();
  return describeSpace(found(row));
}

/** Locks the space until the transaction ends, so that its bookings, edits and removal take turns. */
export async function lockSpace({ db, estate }: EstateTx, id: string): Promise<Space> {
  const row = await db
    .updateTable('spaces')
    .set({ removed: 0 })
    .where('id', '=', id)
    .where('estateId', '=', estate.id)
    .where('removed', '=', 0)
    .returningAll()
    .executeTakeFirst();
  return describeSpace(found(row));
}

export async function listSpaces({ db, estate }: EstateContext): Promise<Page<Space>> {
  const rows = await db
    .selectFrom('spaces')
    .selectAll()
    .where('estateId', '=', estate.id)
    .where('removed', '=', 0)
    .orderBy('id')
    .execute();
  rows.sort((a, b) => fold(a.name).localeCompare(fold(b.name), 'en', { numeric: true }));
  return wholePage(rows.map(describeSpace));
}

/** The confirmed bookings that have not ended, for each space that has any. */
async function countComing(
  { db, now }: EstateContext,
  spaceIds: string[],
): Promise<Map<string, { count: number; until: number }>> {
  if (spaceIds.length === 0) return new Map();
  const rows = await db
    .selectFrom('bookings')
    .select(({ fn }) => ['spaceId', fn.countAll<number>().as('count'), fn.max('end').as('until')])
    .where('spaceId', 'in', spaceIds)
    .where('status', '=', 'confirmed')
    .where('end', '>', now)
    .groupBy('spaceId')
    .execute();
  return new Map(rows.map((row) => [row.spaceId, row]));
}

export async function listManagedSpaces(ctx: MemberContext): Promise<Page<ManagedSpace>> {
  const { items } = await listSpaces(ctx);
  const ids = items.map(({ id }) => id);
  const coming = await countComing(ctx, ids);
  return wholePage(
    items.map((space) => {
      const { count = 0, until } = coming.get(space.id) ?? {};
      return { ...space, comingBookings: count, bookedUntil: until ? ctx.estate.zone.format(until) : null };
    }),
  );
}

export async function createSpace(
  ctx: MemberContext,
  { clientId, ...terms }: Received<typeof spaceApi.create>,
): Promise<Space> {
  const spaceId = await createOnce(ctx, 'space', clientId, async (tx, id) => {
    // The estate's row is the lock that keeps two admins from passing the limit together.
    await touchDirectory(tx, tx.estate.id);
    if ((await listSpaces(tx)).items.length >= limits.spaces) throw new Refusal('too_many_spaces');
    await tx.db
      .insertInto('spaces')
      .values({ ...toColumns(terms), id, estateId: tx.estate.id, removed: 0, version: 1 })
      .execute();
    emitSpaceChange(tx);
  });
  return getSpace(ctx, spaceId);
}
