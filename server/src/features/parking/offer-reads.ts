import {
  DAY,
  freeTime,
  totalPrice,
  type Interval,
  type Offer,
  type offerApi,
  type Page,
  type Received,
  type Reply,
} from '@estate/contract';
import { sql } from 'kysely';
import type { MemberContext } from '../../platform/context';
import { precompiled } from '../../platform/database/precompiled';
import { Refusal } from '../../platform/errors';
import { inSteps } from '../../platform/give-way';
import { countToSlice, slicePage, wholePage } from '../../platform/paging';
import { calendarOf, calendarsOf, type Calendar } from './calendar';
import { isFit, isLent } from './fit';
import { hiddenOfferTest } from './household-blocks';
import { isLentBetween } from './loan-reads';
import { offerRow, ownOfferRow } from './offer-rows';
import { matchOf, searchOffers, type Match } from './offer-search';
import { fitEachTime } from './request-fit';
import { describeSpot, spotsById } from './spot-reads';
import type { OfferRow } from './tables';
import { allThatIsLeft, fromNow, present, readWindow, SHORTEST_LOAN } from './time';
import { fromWeeklyColumns, toWeeklyColumns } from './weekly';

/** The spots that the reader owns, and those whose owners always accept them. */
interface Standing {
  owned: Set<string>;
  trusting: Set<string>;
}

const findStanding = precompiled((db, { userId }: { userId: string }) =>
  db
    .selectFrom('spotOwners')
    .select(['spotId', sql.lit<number>(1).as('owns')])
    .where('userId', '=', userId)
    .unionAll(
      db
        .selectFrom('trustedBorrowers')
        .select(['spotId', sql.lit<number>(0).as('owns')])
        .where('userId', '=', userId),
    ),
);

async function standingOf(ctx: MemberContext): Promise<Standing> {
  const rows = await findStanding(ctx, { userId: ctx.userId });
  const spotIds = (owns: number): Set<string> =>
    new Set(rows.filter((row) => row.owns === owns).map(({ spotId }) => spotId));
  return { owned: spotIds(1), trusting: spotIds(0) };
}

function hasRoom({ offered, lent }: Calendar, within: Interval): boolean {
  return freeTime(offered, lent, within).some(({ from, to }) => to - from >= SHORTEST_LOAN);
}

/** The shared offers that are lent to the last half hour. Only those with no room in `within` need a look at the rest. */
async function fullyLent(ctx: MemberContext, calendars: Calendar[], within: Interval): Promise<Set<string>> {
  const left = allThatIsLeft(ctx);
  const inDoubt = calendars.filter((calendar) => !hasRoom(calendar, within)).map(({ offer }) => offer);
  const full = (await calendarsOf(ctx, inDoubt, left)).filter(
    (calendar) => !hasRoom(calendar, left) && calendar.offered.some((window) => isLent(calendar, window)),
  );
  return new Set(full.map(({ offer }) => offer.id));
}

function statusOf({ now }: MemberContext, offer: OfferRow, isFull: boolean): Offer['status'] {
  if (offer.withdrawn) return 'withdrawn';
  if (offer.takenById) return 'taken';
  if (offer.to <= now) return 'expired';
  return isFull ? 'taken' : 'open';
}

/** An offer and the part of its time to spell out, with how it matches where that time was searched for. */
type Shown = { calendar: Calendar; within: Interval } & Partial<Match>;

async function describeOffers(
  ctx: MemberContext,
  shown: Shown[],
  { owned, trusting }: Standing,
): Promise<Offer[]> {
  const { estate } = ctx;
  const calendars = shown.map(({ calendar }) => calendar);
  const spots = await spotsById(
    ctx,
    calendars.map(({ offer }) => offer.spotId),
  );
  const span = {
    from: Math.min(...shown.map(({ within }) => within.from)),
    to: Math.max(...shown.map(({ within }) => within.to)),
  };
  const full = await fullyLent(ctx, calendars, span);
  const format = (intervals: Interval[]): Offer['freeWindows'] =>
    intervals.map((each) => estate.zone.formatWindow(each));

  return shown.map(({ calendar: { offer, offered, lent }, within, match = null, free, fit }) => {
    const status = statusOf(ctx, offer, full.has(offer.id) && !fit);
    const unlent = freeTime(offered, lent, within);
    const spot = describeSpot(spots(offer.spotId));
    const { pricePerDayMinor, instant } = fit ?? offer;
    return {
      id: offer.id,
      ...estate.zone.formatWindow(offer),
      owner: estate.person(offer.ownerId),
      spotLabel: spot.label,
      spot,
      free: pricePerDayMinor === null,
      pricePerDayMinor,
      shared: offer.shared === 1,
      instant: offer.instant === 1,
      instantForMe: Boolean(instant) || trusting.has(offer.spotId),
      mine: offer.ownerId === ctx.userId || owned.has(offer.spotId),
      weekly: fromWeeklyColumns(offer),
      renews: offer.renews === 1,
      forOneLoan: offer.forOneLoan === 1,
      version: offer.version,
      status,
      takenById: offer.takenById,
      freeWindows: format(status === 'open' ? (free ?? unlent) : []),
      lentWindows: format(freeTime(offered, unlent, within)),
      match,
      totalMinor: fit ? totalPrice(pricePerDayMinor, within) : null,
    };
  });
}

/** The window of a search. Null where neither end is given. */
function soughtWindow(ctx: MemberContext, input: { from?: string; to?: string }): Interval | null {
  return input.from === undefined && input.to === undefined ? null : fromNow(ctx, readWindow(ctx, input));
}

/** An offer says when its owner is away, which a block hides unless a loan is under way. */
async function visibleOffer(ctx: MemberContext, id: string, { owned }: Standing): Promise<OfferRow> {
  const offer = await offerRow(ctx, id);
  const isBlocked = !owned.has(offer.spotId) && (await hiddenOfferTest(ctx))(offer);
  if (isBlocked && !(await isLentBetween(ctx, id, offer.ownerId))) throw new Refusal('not_found');
  return offer;
}

export async function getOffer(
  ctx: MemberContext,
  { id, ...window }: Received<typeof offerApi.get>,
): Promise<Offer> {
  const standing = await standingOf(ctx);
  const offer = await visibleOffer(ctx, id, standing);
  const sought = soughtWindow(ctx, window);
  const within = sought ?? allThatIsLeft(ctx);
  const calendar = await calendarOf(ctx, offer, within);
  const [described] = await describeOffers(
    ctx,
    [{ calendar, within, ...(sought && matchOf(calendar, sought)) }],
    standing,
  );
  return described as Offer;
}

/** Only a page's offers are read whole. */
const LISTED = ['id', 'spotId', 'ownerId', 'from', 'to', 'weeklyDays'] as const;
type Listed = Pick<OfferRow, (typeof LISTED)[number]>;

/**
 * Soonest first, and newest first among those that have begun. Taken ones come last.
 * One made for a single loan was never published, so only its owners' own lists have it.
 */
async function currentOffers(ctx: MemberContext, { owned }: Standing, mine: boolean): Promise<Listed[]> {
  if (mine && owned.size === 0) return [];
  const current = ctx.db
    .selectFrom('offers')
    .select(LISTED)
    .where('estateId', '=', ctx.estate.id)
    .where('withdrawn', '=', 0)
    .where('to', '>', ctx.now)
    .orderBy((eb) => eb('takenById', 'is not', null))
    .orderBy((eb) => eb.case().when('from', '>', ctx.now).then(eb.ref('from')).else(0).end())
    .orderBy('id', 'desc');
  const offers = await (
    mine ? current.where('spotId', 'in', [...owned]) : current.where('forOneLoan', '=', 0)
  ).execute();
  const isHidden = await hiddenOfferTest(ctx);
  return offers.filter((offer) => owned.has(offer.spotId) || !isHidden(offer));
}

export async function listOffers(
  ctx: MemberContext,
  input: Received<typeof offerApi.list>,
): Promise<Page<Offer>> {
  const sought = soughtWindow(ctx, input);
  const standing = await standingOf(ctx);
  if (sought && !input.mine) {
    const matches = await searchOffers(ctx, sought, standing.owned, countToSlice(input));
    const { items, nextCursor } = slicePage(matches, input);
    const shown = items.map((match) => ({ ...match, within: sought }));
    return { items: await inSteps(ctx, shown, (some) => describeOffers(ctx, some, standing)), nextCursor };
  }

  const { items, nextCursor } = slicePage(await currentOffers(ctx, standing, input.mine ?? false), input);
  // A card shows one week of a weekly offer.
  const partOf = (offer: Listed): Interval => {
    const { from, to } = fromNow(ctx, offer);
    return sought ?? { from, to: offer.weeklyDays === null ? to : from + 7 * DAY };
  };
  async function describe(some: Listed[]): Promise<Offer[]> {
    const span = { from: present(ctx), to: Math.max(...some.map((offer) => partOf(offer).to)) };
    const shown = (await calendarsOf(ctx, some, span)).map((calendar) => ({
      calendar,
      within: partOf(calendar.offer),
      ...(sought && matchOf(calendar, sought)),
    }));
    return describeOffers(ctx, shown, standing);
  }
  return { items: await inSteps(ctx, items, describe), nextCursor };
}

export async function listDays(ctx: MemberContext, id: string): Promise<Reply<typeof offerApi.days>> {
  await ownOfferRow(ctx, id);
  const days = await ctx.db
    .selectFrom('weeklyWindows')
    .selectAll()
    .where('offerId', '=', id)
    .where('to', '>', ctx.now)
    .orderBy('to')
    .execute();
  return wholePage(
    days.map((day) => ({ ...ctx.estate.zone.formatWindow(day), date: day.date, skipped: day.skipped === 1 })),
  );
}

export async function listWeeks(
  ctx: MemberContext,
  input: Received<typeof offerApi.weeks>,
): Promise<Reply<typeof offerApi.weeks>> {
  const { id, day, start, end, anotherCar } = input;
  const offer = await visibleOffer(ctx, id, await standingOf(ctx));
  const need = {
    ...readWindow(ctx, input),
    ...toWeeklyColumns({ days: [day], start, end }),
    requesterId: ctx.userId,
    anotherCar,
  };
  return wholePage(
    (await fitEachTime(ctx, offer, need)).map(({ time, fit }) => ({
      ...ctx.estate.zone.formatWindow(time),
      free: isFit(fit),
      totalMinor: isFit(fit) ? totalPrice(fit.pricePerDayMinor, time) : null,
    })),
  );
}
