// What an admin does to a space that neighbours may have booked. The admin never learns whose a booking is.
import {
  links,
  spaceInput,
  type Consequence,
  type Interval,
  type Received,
  type Reply,
  type Space,
  type spaceApi,
} from '@estate/contract';
import { groupBy } from '../../platform/collections';
import { transact, type MemberContext, type MemberTx } from '../../platform/context';
import { invalidField, Refusal, validate } from '../../platform/errors';
import { nextVersion, requireAgreement } from '../../platform/preconditions';
import { emitChangeToEstate, emitToUsers } from '../../platform/realtime/realtime';
import { notify } from '../../shared/notifications/notify';
import { storeText } from '../../shared/people/stored-text';
import { bookedDuring, type Booked } from './availability';
import { emitSpaceChange, lockSpace, toColumns } from './spaces';
import { isOpenThrough } from './timetable';

/** Later than any booking, which starts within `bookingDaysAhead`. */
const FAR_AHEAD = Date.UTC(3000, 0);

const soonestFirst = (a: Interval, b: Interval): number => a.from - b.from;

function asConsequences(
  { estate }: MemberTx,
  effect: Consequence['effect'],
  bookings: Booked[],
): Consequence[] {
  return bookings
    .toSorted(soonestFirst)
    .map((booking) => ({ effect, id: booking.id, person: null, window: estate.zone.formatWindow(booking) }));
}

/** Each holder gets one notice, however many of their bookings went. */
async function notifyHolders(tx: MemberTx, space: Space, cancelled: Booked[]): Promise<void> {
  for (const [userId, bookings] of groupBy(cancelled.toSorted(soonestFirst), (booking) => booking.userId)) {
    const first = bookings[0] as Booked;
    await notify(tx, [userId], {
      kind: bookings.length === 1 ? 'booking_cancelled' : 'bookings_cancelled',
      actorId: tx.userId,
      preview: storeText({ text: space.name, mentions: [] }),
      window: first,
      moreTimes: bookings.length - 1,
      link: links.pastBookings,
      sourceId: first.id,
      itemId: first.id,
    });
    emitToUsers(tx, [userId], 'changed', { topic: 'bookings' });
  }
}

/** Cancels those that are running too, since a space that closes is closed to them as well. Returns how many. */
async function cancelDuring(
  tx: MemberTx,
  space: Space,
  { from, to }: Interval,
  agreement: string | undefined,
): Promise<number> {
  const cancelled = await tx.db
    .updateTable('bookings')
    .set({ status: 'cancelled' })
    .where('spaceId', '=', space.id)
    .where('status', '=', 'confirmed')
    .where('end', '>', Math.max(from, tx.now))
    .where('start', '<', to)
    .returning(['id', 'start as from', 'end as to', 'userId'])
    .execute();
  requireAgreement(tx, agreement, asConsequences(tx, 'booking_cancelled', cancelled));
  await notifyHolders(tx, space, cancelled);
  emitSpaceChange(tx);
  return cancelled.length;
}

export function cancelBookings(
  ctx: MemberContext,
  { id, agreement, ...times }: Received<typeof spaceApi.cancelBookings>,
): Promise<Reply<typeof spaceApi.cancelBookings>> {
  const [from, to] = [ctx.estate.zone.parse(times.from), ctx.estate.zone.parse(times.to)];
  return transact(ctx, async (tx) => {
    const space = await lockSpace(tx, id);
    if (to <= from) throw invalidField('to', { problem: 'window_order' });
    if (to <= tx.now) throw invalidField('to', { problem: 'window_past' });
    return { cancelled: await cancelDuring(tx, space, { from, to }, agreement) };
  });
}

/** Bookings stay as they were made, and take up every new slot that they overlap. */
export function editSpace(
  ctx: MemberContext,
  { id, version: seen, agreement, ...changes }: Received<typeof spaceApi.edit>,
): Promise<Space> {
  return transact(ctx, async (tx) => {
    const before = await lockSpace(tx, id);
    const version = nextVersion(before, seen);
    const terms = validate(spaceInput, { ...before, ...changes });
    const after = { ...terms, id, version };
    await tx.db
      .updateTable('spaces')
      .set({ ...toColumns(terms), version })
      .where('id', '=', id)
      .execute();
    emitSpaceChange(tx);
    emitChangeToEstate(tx, { topic: 'bookings' });

    const allows = (space: Space, booking: Booked): boolean => isOpenThrough(tx.estate.zone, space, booking);
    const isPausing = before.bookable && !after.bookable;
    const coming = await bookedDuring(tx, id, { from: tx.now, to: FAR_AHEAD });
    const stranded = coming.filter(
      (booking) => isPausing || (allows(before, booking) && !allows(after, booking)),
    );
    requireAgreement(tx, agreement, asConsequences(tx, 'booking_stays', stranded));
    return after;
  });
}

export function removeSpace(
  ctx: MemberContext,
  { id, agreement }: Received<typeof spaceApi.remove>,
): Promise<void> {
  return transact(ctx, async (tx) => {
    const cancelled = await cancelDuring(
      tx,
      await lockSpace(tx, id),
      { from: tx.now, to: FAR_AHEAD },
      agreement,
    );
    if (cancelled > 0 && agreement === undefined) throw new Refusal('space_in_use');
    await tx.db.updateTable('spaces').set({ removed: 1 }).where('id', '=', id).execute();
  });
}
