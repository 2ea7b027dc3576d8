import { freeTime, type Interval } from '@estate/contract';
import type { EstateContext } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import { calendarOf } from './calendar';
import { fitOf, isFit, type Fit, type Obstacle } from './fit';
import type { OfferRow, WeeklyColumns } from './tables';
import { fromNow, timesWanted } from './time';

/** A request, or one that is only being considered. */
interface Need extends Interval, WeeklyColumns {
  requesterId: string;
  anotherCar: boolean | number;
}

/** Tests whether the car already has a spot for all of a time. Any number of other cars may need one. */
export async function hasSpotTest(ctx: EstateContext, need: Need): Promise<(time: Interval) => boolean> {
  if (need.anotherCar) return () => false;
  const loans = await ctx.db
    .selectFrom('loans')
    .select(['from', 'to'])
    .where((eb) =>
      eb.and({ borrowerId: need.requesterId, estateId: ctx.estate.id, cancelled: 0, anotherCar: 0 }),
    )
    .where('to', '>', need.from)
    .where('from', '<', need.to)
    .execute();
  return (time) => freeTime([time], loans, time).length === 0;
}

/** Each time that is wanted, with the terms on which this offer can lend it or the reason that it cannot. */
export async function fitEachTime(
  ctx: EstateContext,
  offer: OfferRow,
  need: Need,
): Promise<{ time: Interval; fit: Fit | Obstacle }[]> {
  const calendar = await calendarOf(ctx, offer, fromNow(ctx, need));
  const hasSpot = await hasSpotTest(ctx, need);
  return timesWanted(ctx, need).map((time) => {
    const fit = fitOf(calendar, time);
    return { time, fit: isFit(fit) && hasSpot(time) ? 'already_have_spot' : fit };
  });
}

/** The times that can be lent. It refuses where there is none. */
export async function lendableTimes(
  ctx: EstateContext,
  offer: OfferRow,
  need: Need,
): Promise<{ time: Interval; fit: Fit }[]> {
  const times = await fitEachTime(ctx, offer, need);
  const lendable = times.flatMap(({ time, fit }) => (isFit(fit) ? { time, fit } : []));
  if (lendable.length === 0) throw new Refusal((times[0]?.fit as Obstacle | undefined) ?? 'outside_offer');
  return lendable;
}
