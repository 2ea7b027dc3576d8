import type { Booking, bookingApi, Received, Space, Interval } from '@estate/contract';
import { lockMembership, requireOwner } from '../../platform/access/sessions';
import { transact, type EstateTx, type MemberContext, type MemberTx } from '../../platform/context';
import { createOnce } from '../../platform/create-once';
import { invalidField, Refusal } from '../../platform/errors';
import { emitToUsers } from '../../platform/realtime/realtime';
import type { Zone } from '../../platform/zone';
import { allowanceLeft, bookedDuring, whyClosed } from './availability';
import { describeBooking, findBooking } from './bookings';
import { emitSpaceChange, lockSpace } from './spaces';
import { isOpenThrough, openingDateAt, slotsOn } from './timetable';

function emitBookingChange(tx: MemberTx): void {
  emitSpaceChange(tx);
  emitToUsers(tx, [tx.userId], 'changed', { topic: 'bookings' });
}

/** The whole slots from `from` until `to`, or the one slot at `from`. */
function fitToSlots(zone: Zone, space: Space, from: number, to: number | undefined): Interval {
  if (to !== undefined && to <= from) throw invalidField('end', { problem: 'window_order' });
  const slots = slotsOn(zone, space, openingDateAt(zone, space, from));
  const first = slots.find((slot) => slot.from === from);
  const last = to === undefined ? first : slots.find((slot) => slot.to === to);
  if (first && last) return { from, to: last.to };
  const isOpen = isOpenThrough(zone, space, { from, to: to ?? from });
  throw new Refusal(isOpen ? 'booking_misaligned' : 'outside_opening_hours');
}

export async function createBooking(
  ctx: MemberContext,
  { spaceId, start, end, clientId }: Received<typeof bookingApi.create>,
): Promise<Booking> {
  const { zone } = ctx.estate;
  const bookingId = await createOnce(ctx, 'booking', clientId, async (tx, id) => {
    await lockMembership(tx);
    const space = await lockSpace(tx, spaceId);
    const from = zone.parse(start);
    const closed = whyClosed(tx, space, from);
    if (closed) throw new Refusal(closed);

    const wanted = fitToSlots(zone, space, from, end === undefined ? undefined : zone.parse(end));
    if ((await bookedDuring(tx, spaceId, wanted)).length > 0) throw new Refusal('slot_taken');
    if (wanted.to - from > (await allowanceLeft(tx, space, openingDateAt(zone, space, from))))
      throw new Refusal('weekly_hours_used');

    await tx.db
      .insertInto('bookings')
      .values({ id, spaceId, userId: tx.userId, start: from, end: wanted.to, status: 'confirmed' })
      .execute();
    emitBookingChange(tx);
  });
  return describeBooking(ctx, await findBooking(ctx, bookingId));
}

export function cancelBooking(ctx: MemberContext, id: string): Promise<Booking> {
  return transact(ctx, async (tx) => {
    const booking = await findBooking(tx, id);
    requireOwner(tx, booking.userId);
    if (booking.status === 'confirmed') {
      if (booking.start <= tx.now) throw new Refusal('booking_started');
      await tx.db.updateTable('bookings').set({ status: 'cancelled' }).where('id', '=', id).execute();
      emitBookingChange(tx);
    }
    return describeBooking(tx, { ...booking, status: 'cancelled' });
  });
}

/** A person belongs to one estate at a time, so all their coming bookings are in the one they leave. */
export async function cancelComingBookings(tx: EstateTx, userId: string): Promise<void> {
  const { numUpdatedRows } = await tx.db
    .updateTable('bookings')
    .set({ status: 'cancelled' })
    .where('userId', '=', userId)
    .where('status', '=', 'confirmed')
    .where('start', '>', tx.now)
    .executeTakeFirst();
  if (numUpdatedRows > 0) emitSpaceChange(tx);
}
