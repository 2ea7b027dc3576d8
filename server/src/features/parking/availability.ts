import {
  covers,
  DAY,
  freeTime,
  limits,
  MINUTE,
  overlaps,
  type Offer,
  type RefusalCode,
  type Interval,
} from '@estate/contract';
import type { SelectQueryBuilder } from 'kysely';
import { groupBy } from '../../platform/collections';
import type { EstateContext } from '../../platform/context';
import type { Tables } from '../../platform/database/tables';
import { fromNow, present } from './rows';
import type { OfferRow, RequestRow } from './tables';

export const SHORTEST_STRETCH = limits.shortestStretchMinutes * MINUTE;

/** An offer with its windows, and its spot's loans under any offer, as far as they were asked for. */
export interface Calendar {
  offer: OfferRow;
  offered: Interval[];
  lent: Interval[];
}

export function allThatIsLeft(ctx: EstateContext): Interval {
  return { from: present(ctx), to: ctx.now + 2 * limits.parkingDaysAhead * DAY };
}

type OfferQuery = SelectQueryBuilder<Tables, 'offers', object>;

/** `query` selects these offers, and perhaps more. Hundreds of ids would take longer to send than to find. */
async function withCalendars(
  { db }: EstateContext,
  offers: OfferRow[],
  query: OfferQuery,
  within: Interval,
): Promise<Calendar[]> {
  const windows = offers.every(({ weeklyDays }) => weeklyDays === null)
    ? []
    : await db
        .selectFrom('weeklyWindows')
        .select(['offerId', 'from', 'to'])
        .where('offerId', 'in', query.select('id'))
        .where('to', '>', within.from)
        // No weekly window lasts two days, so this bounds the index scan and loses none.
        .where('to', '<', within.to + 2 * DAY)
        .where('from', '<', within.to)
        .where('skipped', '=', 0)
        .execute();
  const loans = await db
    .selectFrom('loans')
    .select(['spotId', 'from', 'to'])
    .where('spotId', 'in', query.select('spotId'))
    .where('cancelled', '=', 0)
    .where('to', '>', within.from)
    .where('from', '<', within.to)
    .execute();

  const windowsOf = groupBy(windows, ({ offerId }) => offerId);
  const loansOf = groupBy(loans, ({ spotId }) => spotId);
  return offers.map((offer) => ({
    offer,
    offered: freeTime(offer.weeklyDays === null ? [offer] : (windowsOf.get(offer.id) ?? []), [], offer),
    lent: loansOf.get(offer.spotId) ?? [],
  }));
}

/** For a page of offers, or those of one spot. */
export async function calendarsOf(
  ctx: EstateContext,
  offers: OfferRow[],
  within: Interval,
): Promise<Calendar[]> {
  if (offers.length === 0) return [];
  const ids = offers.map(({ id }) => id);
  return withCalendars(ctx, offers, ctx.db.selectFrom('offers').where('id', 'in', ids), within);
}

export async function calendarOf(ctx: EstateContext, offer: OfferRow, within: Interval): Promise<Calendar> {
  return (await calendarsOf(ctx, [offer], within))[0] as Calendar;
}

/** The estate's offers that can still be asked for some of this time. */
export async function calendarsDuring(
  ctx: EstateContext,
  window: Interval,
  except: ReadonlySet<string>,
): Promise<Calendar[]> {
  const query = ctx.db
    .selectFrom('offers')
    .where('estateId', '=', ctx.estate.id)
    .where('withdrawn', '=', 0)
    .where('to', '>', window.from)
    .where('from', '<', window.to)
    .where('takenById', 'is', null);
  const offers = (await query.selectAll().execute()).filter(({ ownerId }) => !except.has(ownerId));
  return withCalendars(ctx, offers, query, window);
}

function hasRoom({ offered, lent }: Calendar, within: Interval): boolean {
  return freeTime(offered, lent, within).some(({ from, to }) => to - from >= SHORTEST_STRETCH);
}

/** Each offer's status, given its calendar for some coming time. Only those with no room in it need the rest. */
export async function statusesOf(
  ctx: EstateContext,
  calendars: Calendar[],
  within: Interval,
): Promise<(offer: OfferRow) => Offer['status']> {
  const left = allThatIsLeft(ctx);
  const inDoubt = calendars.filter((calendar) => !hasRoom(calendar, within)).map(({ offer }) => offer);
  const full = (await calendarsOf(ctx, inDoubt, left)).filter(
    (calendar) => !hasRoom(calendar, left) && calendar.offered.some((window) => isLent(calendar, window)),
  );
  return (offer) => {
    if (offer.withdrawn) return 'withdrawn';
    if (offer.takenById) return 'taken';
    if (offer.to <= ctx.now) return 'expired';
    return full.some((calendar) => calendar.offer.id === offer.id) ? 'taken' : 'open';
  };
}

export function isLent({ lent }: Calendar, wanted: Interval): boolean {
  return lent.some((loan) => loan.to > loan.from && overlaps(loan, wanted));
}

/** Why this offer cannot be lent for this time, if it cannot. */
export function obstacleTo(calendar: Calendar, wanted: Interval): RefusalCode | null {
  const { offer, offered } = calendar;
  if (offer.withdrawn) return 'offer_closed';
  if (offer.takenById || isLent(calendar, wanted)) return 'already_taken';
  return covers(offered, wanted) ? null : 'outside_offer';
}

/** Whether the time that a request asks this offer for has been lent to someone else. */
export function isGone(ctx: EstateContext, calendar: Calendar, request: RequestRow): boolean {
  const wanted = fromNow(ctx, request);
  return request.extendsLoanId ? isLent(calendar, wanted) : obstacleTo(calendar, wanted) === 'already_taken';
}
