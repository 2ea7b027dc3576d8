import { DAY, freeTime, type Interval } from '@estate/contract';
import type { SelectQueryBuilder } from 'kysely';
import { groupBy } from '../../platform/collections';
import type { EstateContext } from '../../platform/context';
import type { Tables } from '../../platform/database/tables';
import type { OfferRow } from './tables';

/** An offer with its windows, and its spot's loans under any offer, as far as they were asked for. */
export interface Calendar {
  offer: OfferRow;
  offered: Interval[];
  lent: Interval[];
  /** All that were loaded of the same spot, this one too. */
  ofSpot: Calendar[];
}

type OfferQuery = SelectQueryBuilder<Tables, 'offers', object>;

/** The query is run again as a subquery, since hundreds of ids would take longer to send than to find. */
async function loadCalendars(
  { db }: EstateContext,
  query: OfferQuery,
  within: Interval,
): Promise<Calendar[]> {
  const offers = await query.selectAll().execute();
  if (offers.length === 0) return [];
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
  return [...groupBy(offers, ({ spotId }) => spotId)].flatMap(([spotId, rows]) => {
    const ofSpot: Calendar[] = [];
    for (const offer of rows) {
      const offered = freeTime(
        offer.weeklyDays === null ? [offer] : (windowsOf.get(offer.id) ?? []),
        [],
        offer,
      );
      ofSpot.push({ offer, offered, lent: loansOf.get(spotId) ?? [], ofSpot });
    }
    return ofSpot;
  });
}

function standingDuring({ db }: EstateContext, { from, to }: Interval): OfferQuery {
  return db.selectFrom('offers').where('withdrawn', '=', 0).where('to', '>', from).where('from', '<', to);
}

/** A calendar for each of these offers, in their order, whatever their state. */
export async function calendarsOf(
  ctx: EstateContext,
  offers: Pick<OfferRow, 'id' | 'spotId'>[],
  within: Interval,
): Promise<Calendar[]> {
  if (offers.length === 0) return [];
  const beside = standingDuring(ctx, within)
    .select('id')
    .where(
      'spotId',
      'in',
      offers.map(({ spotId }) => spotId),
    );
  const named = ctx.db
    .selectFrom('offers')
    .select('id')
    .where(
      'id',
      'in',
      offers.map(({ id }) => id),
    );
  const calendars = await loadCalendars(
    ctx,
    ctx.db.selectFrom('offers').where('id', 'in', beside.union(named)),
    within,
  );
  const byId = new Map(calendars.map((calendar) => [calendar.offer.id, calendar]));
  return offers.map(({ id }) => byId.get(id) as Calendar);
}

export async function calendarOf(ctx: EstateContext, offer: OfferRow, within: Interval): Promise<Calendar> {
  return (await calendarsOf(ctx, [offer], within))[0] as Calendar;
}

/** A spot's offers for this time that have not been withdrawn. */
export function calendarsOfSpot(ctx: EstateContext, spotId: string, within: Interval): Promise<Calendar[]> {
  return loadCalendars(ctx, standingDuring(ctx, within).where('spotId', '=', spotId), within);
}

/** Offers that can still be asked for some of this time. */
export function selectOpenOffers(ctx: EstateContext, window: Interval): OfferQuery {
  return standingDuring(ctx, window).where('takenById', 'is', null);
}

/** The open offers of these spots, or else of the whole estate. */
export async function calendarsDuring(
  ctx: EstateContext,
  window: Interval,
  spotIds?: string[],
): Promise<Calendar[]> {
  if (spotIds?.length === 0) return [];
  const open = selectOpenOffers(ctx, window);
  const query = spotIds ? open.where('spotId', 'in', spotIds) : open.where('estateId', '=', ctx.estate.id);
  return loadCalendars(ctx, query, window);
}
