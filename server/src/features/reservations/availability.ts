import {
  DAY,
  HOUR,
  limits,
  MINUTE,
  overlaps,
  totalLength,
  type Received,
  type RefusalCode,
  type Reply,
  type Slot,
  type Space,
  type spaceApi,
  type Interval,
} from '@estate/contract';
import type { EstateContext, MemberContext } from '../../platform/context';
import { wholePage } from '../../platform/paging';
import { addDays } from '../../platform/zone';
import { getSpace } from './spaces';
import { openingDateAt, slotsOn, weekAround } from './timetable';

/** A booking stays inside one day's opening, which a clock change can make longer than a day. */
const LONGER_THAN_ANY_BOOKING = 2 * DAY;

export interface Booked extends Interval {
  id: string;
  userId: string;
}

export function bookedDuring(
  { db }: EstateContext,
  spaceId: string,
  { from, to }: Interval,
): Promise<Booked[]> {
  return db
    .selectFrom('bookings')
    .select(['id', 'start as from', 'end as to', 'userId'])
    .where('spaceId', '=', spaceId)
    .where('status', '=', 'confirmed')
    .where('end', '>', from)
    .where('end', '<', to + LONGER_THAN_ANY_BOOKING)
    .where('start', '<', to)
    .execute();
}

/** The milliseconds that the caller may still book in this space, in the week of this date. */
export async function allowanceLeft(ctx: MemberContext, space: Space, date: string): Promise<number> {
  const week = weekAround(ctx.estate.zone, space, date);
  const booked = await bookedDuring(ctx, space.id, week);
  // A booking made under other hours can lie across two weeks, and counts in the first.
  const used = totalLength(booked.filter(({ userId, from }) => userId === ctx.userId && from >= week.from));
  return Math.max(0, space.maxHoursPerWeek * HOUR - used);
}

/** Why nobody may book from this instant, whatever else is booked. */
export function whyClosed(
  { now, estate: { zone } }: EstateContext,
  space: Space,
  start: number,
): RefusalCode | undefined {
  if (!space.bookable) return 'space_paused';
  if (start <= now) return 'booking_past';
  if (openingDateAt(zone, space, start) > addDays(zone.dateAt(now), limits.bookingDaysAhead))
    return 'booking_too_far';
  return undefined;
}

export async function listSlots(
  ctx: MemberContext,
  input: Received<typeof spaceApi.slots>,
): Promise<Reply<typeof spaceApi.slots>> {
  const { zone } = ctx.estate;
  const space = await getSpace(ctx, input.id);
  const date = input.date ?? openingDateAt(zone, space, ctx.now);
  const booked = await bookedDuring(ctx, space.id, { from: zone.at(date), to: zone.at(addDays(date, 2)) });

  function statusOf(slot: Interval): Slot['status'] {
    const holders = booked.filter((booking) => overlaps(booking, slot));
    if (holders.length > 0) return holders.every(({ userId }) => userId === ctx.userId) ? 'mine' : 'taken';
    return whyClosed(ctx, space, slot.from) ? 'closed' : 'free';
  }

  const slots = slotsOn(zone, space, date).map((slot) => ({
    start: zone.format(slot.from),
    end: zone.format(slot.to),
    status: statusOf(slot),
  }));
  return {
    date,
    minutesLeft: Math.floor((await allowanceLeft(ctx, space, date)) / MINUTE),
    ...wholePage(slots),
  };
}
