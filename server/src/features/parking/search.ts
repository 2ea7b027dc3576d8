import { covers, freeTime, totalLength, type Offer, type Interval } from '@estate/contract';
import { groupBy } from '../../platform/collections';
import type { EstateContext, MemberContext } from '../../platform/context';
import { blockedEitherWay } from '../../shared/people/blocks';
import { calendarsDuring, SHORTEST_STRETCH } from './availability';
import type { OfferRow } from './tables';

export function matchOf(free: Interval[], sought: Interval): NonNullable<Offer['match']> {
  if (covers(free, sought)) return 'full';
  return free.some(({ from, to }) => to - from >= SHORTEST_STRETCH) ? 'partial' : 'none';
}

/** A borrower's own offers, and those of people with a block between them, are of no use to them. */
export async function outOfReach(ctx: EstateContext, borrowerId: string): Promise<Set<string>> {
  return (await blockedEitherWay(ctx, borrowerId)).add(borrowerId);
}

interface Fit {
  offer: OfferRow;
  free: Interval[];
  partial: boolean;
  length: number;
}

const priceOf = ({ offer }: Fit): number => offer.pricePerDayMinor ?? 0;

/** Full matches first, free before paid, then those that cover the most. */
function bestFirst(a: Fit, b: Fit): number {
  return (
    Number(a.partial) - Number(b.partial) ||
    Math.sign(priceOf(a)) - Math.sign(priceOf(b)) ||
    b.length - a.length ||
    priceOf(a) - priceOf(b) ||
    b.offer.instant - a.offer.instant ||
    (a.offer.id < b.offer.id ? -1 : 1)
  );
}

/** As where a holiday overlaps a weekly offer: a better one of the same spot gives all its time, for no more. */
function addsNothing(fit: Fit, ofItsSpot: Fit[]): boolean {
  return ofItsSpot
    .slice(0, ofItsSpot.indexOf(fit))
    .some((better) => priceOf(better) <= priceOf(fit) && fit.free.every((each) => covers(better.free, each)));
}

export async function searchOffers(ctx: MemberContext, sought: Interval): Promise<OfferRow[]> {
  const calendars = await calendarsDuring(ctx, sought, await outOfReach(ctx, ctx.userId));
  const fits = calendars
    .flatMap(({ offer, offered, lent }): Fit | [] => {
      const free = freeTime(offered, lent, sought);
      const match = matchOf(free, sought);
      return match === 'none' ? [] : { offer, free, partial: match === 'partial', length: totalLength(free) };
    })
    .sort(bestFirst);
  const bySpot = groupBy(fits, ({ offer }) => offer.spotId);
  return fits
    .filter((fit) => !addsNothing(fit, bySpot.get(fit.offer.spotId) ?? []))
    .map(({ offer }) => offer);
}
