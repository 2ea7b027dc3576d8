import type { Booking, bookingApi, Page, Received, SpaceKind } from '@estate/contract';
import type { SelectQueryBuilder } from 'kysely';
import type { EstateContext, MemberContext } from '../../platform/context';
import type { Tables } from '../../platform/database/tables';
import { found } from '../../platform/errors';
import { cursorParts, mapPage, toPage } from '../../platform/paging';
import type { BookingRow } from './tables';

interface NamedBooking extends BookingRow {
  spaceName: string;
  spaceKind: SpaceKind;
}

function estateBookings({
  db,
  estate,
}: EstateContext): SelectQueryBuilder<Tables, 'bookings' | 'spaces', NamedBooking> {
  return db
    .selectFrom('bookings')
    .innerJoin('spaces', 'spaces.id', 'bookings.spaceId')
    .selectAll('bookings')
    .select(['spaces.name as spaceName', 'spaces.kind as spaceKind'])
    .where('spaces.estateId', '=', estate.id);
}

export async function findBooking(ctx: EstateContext, id: string): Promise<NamedBooking> {
  return found(await estateBookings(ctx).where('bookings.id', '=', id).executeTakeFirst());
}

export function describeBooking({ estate: { zone } }: EstateContext, row: NamedBooking): Booking {
  return { ...row, start: zone.format(row.start), end: zone.format(row.end) };
}

export async function listBookings(
  ctx: MemberContext,
  { when, cursor, limit }: Received<typeof bookingApi.list>,
): Promise<Page<Booking>> {
  const [start, id] = cursorParts(cursor, 'number.id');
  const [direction, beyond] = when === 'coming' ? (['asc', '>'] as const) : (['desc', '<'] as const);
  let query = estateBookings(ctx)
    .where('userId', '=', ctx.userId)
    .where((eb) => {
      const isComing = eb.and([eb('status', '=', 'confirmed'), eb('end', '>', ctx.now)]);
      return when === 'coming' ? isComing : eb.not(isComing);
    });
  if (id)
    query = query.where((eb) => eb(eb.refTuple('start', 'bookings.id'), beyond, eb.tuple(Number(start), id)));
  const rows = await query
    .orderBy('start', direction)
    .orderBy('bookings.id', direction)
    .limit(limit + 1)
    .execute();
  return mapPage(
    toPage(rows, limit, (row) => `${row.start}.${row.id}`),
    (row) => describeBooking(ctx, row),
  );
}
