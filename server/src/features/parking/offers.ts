import {
  covers,
  DAY,
  freeTime,
  totalLength,
  type Offer,
  type offerApi,
  type Page,
  type Received,
  type Reply,
  type Stretch,
} from '@estate/contract';
import type { EstateContext, MemberContext } from '../../platform/context';
import { invalidField, Refusal } from '../../platform/errors';
import { slicePage } from '../../platform/paging';
import { estrangedFrom } from '../people/blocks';
import { allThatIsLeft, calendarsDuring, calendarsOf, SHORTEST_STRETCH, statusesOf } from './availability';
import { checkWindow, fromNow, isLentBetween, offerRow, present } from './rows';
import { describeSpot, spotsById } from './spots';
import type { OfferRow } from './tables';
import { fromWeeklyColumns } from './weekly';

/** The window of a search. Null where neither end is given. */
function soughtWindow(ctx: MemberContext, { from, to }: { from?: string; to?: string }): Stretch | null {
  if (from === undefined && to === undefined) return null;
  if (from === undefined || to === undefined)
    throw invalidField(from ? 'to' : 'from', { problem: 'required' });
  return fromNow(ctx, checkWindow(ctx, { from: ctx.estate.zone.parse(from), to: ctx.estate.zone.parse(to) }));
}

function matchOf(free: Stretch[], sought: Stretch): NonNullable<Offer['match']> {
  if (covers(free, sought)) return 'full';
  return free.some(({ from, to }) => to - from >= SHORTEST_STRETCH) ? 'partial' : 'none';
}

/** `shown` says which part of an offer's time to spell out. */
async function describeOffers(
  ctx: MemberContext,
  offers: OfferRow[],
  sought: Stretch | null,
  shown: (offer: OfferRow) => Stretch,
): Promise<Offer[]> {
  const { estate } = ctx;
  const spots = await spotsById(
    ctx,
    offers.map(({ spotId }) => spotId),
  );
  const inWords = (stretches: Stretch[]): Offer['freeWindows'] =>
    stretches.map((stretch) => estate.zone.formatWindow(stretch));

  const span = sought ?? { from: present(ctx), to: Math.max(0, ...offers.map((offer) => shown(offer).to)) };
  const calendars = await calendarsOf(ctx, offers, span);
  const statusOf = await statusesOf(ctx, calendars, span);

  return calendars.map(({ offer, offered, lent }) => {
    const status = statusOf(offer);
    const within = sought ?? shown(offer);
    const unlent = freeTime(offered, lent, within);
    const free = status === 'open' ? unlent : [];
    const spot = describeSpot(spots(offer.spotId));
    return {
      id: offer.id,
      ...estate.zone.formatWindow(offer),
      owner: estate.person(offer.ownerId),
      spotLabel: spot.label,
      spot,
      free: offer.pricePerDayMinor === null,
      pricePerDayMinor: offer.pricePerDayMinor,
      shared: offer.shared === 1,
      instant: offer.instant === 1,
      weekly: fromWeeklyColumns(offer),
      status,
      takenById: offer.takenById,
      freeWindows: inWords(free),
      lentWindows: inWords(freeTime(offered, unlent, within)),
      match: sought && matchOf(free, sought),
    };
  });
}

export async function getOffer(
  ctx: MemberContext,
  { id, ...window }: Received<typeof offerApi.get>,
): Promise<Offer> {
  const row = await offerRow(ctx, id);
  // An offer says when its owner is away, which a block hides unless a loan is under way.
  const isHidden =
    (await estrangedFrom(ctx, ctx.userId)).has(row.ownerId) && !(await isLentBetween(ctx, id, row.ownerId));
  if (isHidden) throw new Refusal('not_found');
  const [offer] = await describeOffers(ctx, [row], soughtWindow(ctx, window), () => allThatIsLeft(ctx));
  return offer as Offer;
}

/** A borrower's own offers, and those of people with a block between them, are of no use to them. */
export async function outOfReach(ctx: EstateContext, borrowerId: string): Promise<Set<string>> {
  return (await estrangedFrom(ctx, borrowerId)).add(borrowerId);
}

/** Full matches first, free before paid, then those that cover the most. */
async function searchOffers(ctx: MemberContext, sought: Stretch): Promise<OfferRow[]> {
  const fits = (await calendarsDuring(ctx, sought, await outOfReach(ctx, ctx.userId))).flatMap(
    ({ offer, offered, lent }) => {
      const free = freeTime(offered, lent, sought);
      const match = matchOf(free, sought);
      return match === 'none'
        ? []
        : {
            offer,
            partial: Number(match === 'partial'),
            paid: Number(offer.pricePerDayMinor !== null),
            length: totalLength(free),
          };
    },
  );
  return fits
    .sort(
      (a, b) =>
        a.partial - b.partial ||
        a.paid - b.paid ||
        b.length - a.length ||
        b.offer.instant - a.offer.instant ||
        (a.offer.id < b.offer.id ? -1 : 1),
    )
    .map(({ offer }) => offer);
}

/** Soonest first, and newest first among those that have begun. Taken ones come last. */
async function currentOffers(ctx: MemberContext, mine: boolean): Promise<OfferRow[]> {
  const current = ctx.db
    .selectFrom('offers')
    .selectAll()
    .where('estateId', '=', ctx.estate.id)
    .where('withdrawn', '=', 0)
    .where('to', '>', ctx.now);
  const offers = await (mine ? current.where('ownerId', '=', ctx.userId) : current).execute();
  const estranged = await estrangedFrom(ctx, ctx.userId);
  const taken = (offer: OfferRow): number => Number(offer.takenById !== null);
  return offers
    .filter(({ ownerId }) => !estranged.has(ownerId))
    .sort(
      (a, b) =>
        taken(a) - taken(b) ||
        Math.max(a.from, ctx.now) - Math.max(b.from, ctx.now) ||
        (a.id < b.id ? 1 : -1),
    );
}

export async function listOffers(
  ctx: MemberContext,
  input: Received<typeof offerApi.list>,
): Promise<Page<Offer>> {
  const sought = soughtWindow(ctx, input);
  const { items, nextCursor } = slicePage(
    sought && !input.mine ? await searchOffers(ctx, sought) : await currentOffers(ctx, input.mine ?? false),
    input,
  );
  // A card shows one week of a weekly offer.
  const shown = (offer: OfferRow): Stretch => {
    const { from, to } = fromNow(ctx, offer);
    return { from, to: offer.weeklyDays === null ? to : from + 7 * DAY };
  };
  return { items: await describeOffers(ctx, items, sought, shown), nextCursor };
}

export async function summarise(ctx: MemberContext): Promise<Reply<typeof offerApi.summary>> {
  const { db, estate, userId, now } = ctx;
  const except = await outOfReach(ctx, ctx.userId);
  const soon = { from: present(ctx), to: present(ctx) + SHORTEST_STRETCH };
  const freeNow = (await calendarsDuring(ctx, soon, except)).filter(({ offered, lent }) =>
    covers(freeTime(offered, lent, soon), soon),
  );
  const requests = await db
    .selectFrom('parkingRequests')
    .leftJoin('offers', 'offers.id', 'parkingRequests.offerId')
    .select(['requesterId', 'ownerId'])
    .where('parkingRequests.estateId', '=', estate.id)
    .where('status', '=', 'open')
    .where('parkingRequests.to', '>', now)
    .where((eb) => eb('offerId', 'is', null).or('ownerId', '=', userId))
    .execute();
  const reachable = requests.filter(({ requesterId }) => !except.has(requesterId));
  return {
    freeNow: new Set(freeNow.map(({ offer }) => offer.spotId)).size,
    neighboursInNeed: new Set(
      reachable.filter(({ ownerId }) => ownerId === null).map(({ requesterId }) => requesterId),
    ).size,
    waitingForMe: reachable.filter(({ ownerId }) => ownerId !== null).length,
  };
}
