import { covers, freeTime, totalLength, type Interval, type Offer } from '@estate/contract';
import { groupBy } from '../../platform/collections';
import type { MemberContext } from '../../platform/context';
import { calendarsDuring, type Calendar } from './calendar';
import { fitOf, isFit, priceOf, type Fit } from './fit';
import { hiddenOfferTest } from './household-blocks';
import { SHORTEST_LOAN } from './time';

/** How well an offer serves a time that someone needs. */
export interface Match {
  calendar: Calendar;
  match: NonNullable<Offer['match']>;
  free: Interval[];
  /** Set on a full match. */
  fit?: Fit;
}

function ownMatchOf(calendar: Calendar, sought: Interval): Match {
  const free =
    calendar.offer.withdrawn || calendar.offer.takenById
      ? []
      : freeTime(calendar.offered, calendar.lent, sought);
  return {
    calendar,
    free,
    match: free.some(({ from, to }) => to - from >= SHORTEST_LOAN) ? 'partial' : 'none',
  };
}

export function matchOf(calendar: Calendar, sought: Interval): Match {
  const fit = fitOf(calendar, sought);
  return isFit(fit) ? { calendar, match: 'full', free: [sought], fit } : ownMatchOf(calendar, sought);
}

/** Offers that fit only together are listed once, under the first, and only where no single offer of the spot fits. */
function listedMatchOf(calendar: Calendar, sought: Interval): Match {
  const holdsAll = (each: Calendar): boolean => covers(each.offered, sought);
  const leads =
    !calendar.ofSpot.some(holdsAll) && covers(calendar.offered, { from: sought.from, to: sought.from + 1 });
  return holdsAll(calendar) || leads ? matchOf(calendar, sought) : ownMatchOf(calendar, sought);
}

const priceIn = ({ fit, calendar }: Match): number => priceOf(fit ?? calendar.offer);

/** Full matches first, free before paid, then those that cover the most. */
function bestFirst(a: Match, b: Match): number {
  return (
    Number(!a.fit) - Number(!b.fit) ||
    Math.sign(priceIn(a)) - Math.sign(priceIn(b)) ||
    totalLength(b.free) - totalLength(a.free) ||
    priceIn(a) - priceIn(b) ||
    b.calendar.offer.instant - a.calendar.offer.instant ||
    (a.calendar.offer.id < b.calendar.offer.id ? -1 : 1)
  );
}

/** As where a holiday overlaps a weekly offer: a better one of the same spot gives all its time, for no more. */
function addsNothing(match: Match, ofItsSpot: Match[]): boolean {
  return ofItsSpot
    .slice(0, ofItsSpot.indexOf(match))
    .some(
      (better) => priceIn(better) <= priceIn(match) && match.free.every((each) => covers(better.free, each)),
    );
}

/** It leaves out the caller's own spots, and those that a block hides. */
export async function searchOffers(
  ctx: MemberContext,
  sought: Interval,
  ownSpotIds: Set<string>,
): Promise<Match[]> {
  const isHidden = await hiddenOfferTest(ctx);
  const matches = (await calendarsDuring(ctx, sought))
    .filter(({ offer }) => !isHidden(offer) && !ownSpotIds.has(offer.spotId))
    .map((calendar) => listedMatchOf(calendar, sought))
    .filter(({ match }) => match !== 'none')
    .sort(bestFirst);
  const bySpot = groupBy(matches, ({ calendar }) => calendar.offer.spotId);
  return matches.filter((match) => !addsNothing(match, bySpot.get(match.calendar.offer.spotId) ?? []));
}
