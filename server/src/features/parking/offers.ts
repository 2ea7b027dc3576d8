import {
  DAY,
  freeTime,
  type Offer,
  type offerApi,
  type Page,
  type Received,
  type Interval,
} from '@estate/contract';
import type { MemberContext } from '../../platform/context';
import { invalidField, Refusal } from '../../platform/errors';
import { slicePage } from '../../platform/paging';
import { blockedEitherWay } from '../../shared/people/blocks';
import { allThatIsLeft, calendarsOf, statusesOf } from './availability';
import { checkWindow, fromNow, isLentBetween, offerRow, present } from './rows';
import { matchOf, searchOffers } from './search';
import { describeSpot, spotsById } from './spots';
import type { OfferRow } from './tables';
import { fromWeeklyColumns } from './weekly';

/** The window of a search. Null where neither end is given. */
function soughtWindow(ctx: MemberContext, { from, to }: { from?: string; to?: string }): Interval | null {
  if (from === undefined && to === undefined) return null;
  if (from === undefined || to === undefined)
    throw invalidField(from ? 'to' : 'from', { problem: 'required' });
  return fromNow(ctx, checkWindow(ctx, { from: ctx.estate.zone.parse(from), to: ctx.estate.zone.parse(to) }));
}

/** `shown` says which part of an offer's time to spell out. */
async function describeOffers(
  ctx: MemberContext,
  offers: OfferRow[],
  sought: Interval | null,
  shown: (offer: OfferRow) => Interval,
): Promise<Offer[]> {
  const { estate } = ctx;
  const spots = await spotsById(
    ctx,
    offers.map(({ spotId }) => spotId),
  );
  const inWords = (stretches: Interval[]): Offer['freeWindows'] =>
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
    (await blockedEitherWay(ctx, ctx.userId)).has(row.ownerId) &&
    !(await isLentBetween(ctx, id, row.ownerId));
  if (isHidden) throw new Refusal('not_found');
  const [offer] = await describeOffers(ctx, [row], soughtWindow(ctx, window), () => allThatIsLeft(ctx));
  return offer as Offer;
}

/**
 * Soonest first, and newest first among those that have begun. Taken ones come last.
 * One made for a single loan was never published, so only its owner's own list has it.
 */
async function currentOffers(ctx: MemberContext, mine: boolean): Promise<OfferRow[]> {
  const current = ctx.db
    .selectFrom('offers')
    .selectAll()
    .where('estateId', '=', ctx.estate.id)
    .where('withdrawn', '=', 0)
    .where('to', '>', ctx.now);
  const offers = await (
    mine ? current.where('ownerId', '=', ctx.userId) : current.where('forOneLoan', '=', 0)
  ).execute();
  const blocked = await blockedEitherWay(ctx, ctx.userId);
  const taken = (offer: OfferRow): number => Number(offer.takenById !== null);
  return offers
    .filter(({ ownerId }) => !blocked.has(ownerId))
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
  const shown = (offer: OfferRow): Interval => {
    const { from, to } = fromNow(ctx, offer);
    return { from, to: offer.weeklyDays === null ? to : from + 7 * DAY };
  };
  return { items: await describeOffers(ctx, items, sought, shown), nextCursor };
}
