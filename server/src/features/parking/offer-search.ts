import { covers, DAY, freeTime, totalLength, type Interval, type Offer } from '@estate/contract';
import { sql } from 'kysely';
import { groupBy } from '../../platform/collections';
import type { MemberContext } from '../../platform/context';
import { pacing } from '../../platform/give-way';
import { calendarsDuring, selectOpenOffers, type Calendar } from './calendar';
import { fitOf, isFit, priceOf, type Fit } from './fit';
import { hiddenOfferTest } from './household-blocks';
import type { OfferRow } from './tables';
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

function rank(matches: Match[]): Match[] {
  const sorted = matches.filter(({ match }) => match !== 'none').sort(bestFirst);
  const bySpot = groupBy(sorted, ({ calendar }) => calendar.offer.spotId);
  return sorted.filter((match) => !addsNothing(match, bySpot.get(match.calendar.offer.spotId) ?? []));
}

type Candidate = Pick<OfferRow, 'id' | 'spotId'>;

/** In the order that `bestFirst` would give them if each were a full match at its own price, as none can beat. */
function findCandidates(ctx: MemberContext, sought: Interval): Promise<Candidate[]> {
  return selectOpenOffers(ctx, sought)
    .where('estateId', '=', ctx.estate.id)
    .select(['id', 'spotId'])
    .orderBy((eb) => eb.fn.coalesce('pricePerDayMinor', sql.lit(0)))
    .orderBy('instant', 'desc')
    .orderBy('id')
    .execute();
}

function beatsTheRest({ fit, calendar: { offer } }: Match, considered: Candidate[]): boolean {
  return fit !== undefined && priceOf(fit) === priceOf(offer) && considered.some(({ id }) => id === offer.id);
}

/** A batch is one step of work, so it holds fewer spots the more days are sought. */
const largestBatch = ({ from, to }: Interval): number => Math.ceil(Math.min(150, (1000 * DAY) / (to - from)));

/**
 * The best `count` matches, without the caller's own spots and those that a block hides. Spots are read in
 * growing batches, until no offer that is left could come before the last match.
 */
export async function searchOffers(
  ctx: MemberContext,
  sought: Interval,
  ownSpotIds: Set<string>,
  count: number,
): Promise<Match[]> {
  const isHidden = await hiddenOfferTest(ctx);
  const candidates = await findCandidates(ctx, sought);
  const passedSpotIds = new Set(ownSpotIds);
  const matches: Match[] = [];
  const pace = pacing(ctx);
  let reached = 0;
  for (let size = 3 * count; ; size *= 3) {
    await pace();
    const batch = candidates.slice(reached, reached + Math.min(size, largestBatch(sought)));
    reached += batch.length;
    const spotIds = batch.map(({ spotId }) => spotId).filter((id) => !passedSpotIds.has(id));
    for (const id of spotIds) passedSpotIds.add(id);
    for (const calendar of await calendarsDuring(ctx, sought, spotIds))
      if (!isHidden(calendar.offer)) matches.push(listedMatchOf(calendar, sought));

    // Only a full match can beat the rest.
    if (reached < candidates.length && matches.filter(({ fit }) => fit).length < count) continue;
    const best = rank(matches).slice(0, count);
    const last = best[count - 1];
    if (reached === candidates.length || (last && beatsTheRest(last, candidates.slice(0, reached))))
      return best;
  }
}
