import {
  dateInput,
  DAY,
  freeTime,
  limits,
  links,
  type Offer,
  type offerApi,
  type Received,
} from '@estate/contract';
import type { MemberContext } from '../../platform/context';
import { toFlag } from '../../platform/database/tables';
import { found, invalidField, Refusal } from '../../platform/errors';
import { nextVersion } from '../../platform/preconditions';
import { retractNotices } from '../../shared/notifications/notify';
import { calendarOf } from './calendar';
import { hideBorrowers } from './consequences';
import { nameOfSpot, notifyParking } from './notices';
import { getOffer } from './offer-reads';
import { lendersOf, offerRow, ownOfferRow } from './offer-rows';
import { layOutWeeks } from './offer-weeks';
import { notifyCoveredRequests } from './spot-news';
import type { OfferRow } from './tables';
import { takeBack } from './take-back';
import { allThatIsLeft, checkWindow, present } from './time';
import { actOnParking, type MemberParkingTx } from './transaction';
import { toWeeklyColumns } from './weekly';

/** Makes any change to an offer, and then takes back whatever time it no longer holds. */
async function changeOffer(
  tx: MemberParkingTx,
  before: OfferRow,
  change: () => Promise<unknown>,
): Promise<void> {
  const left = allThatIsLeft(tx);
  const was = await calendarOf(tx, before, left);
  await change();
  const now = await calendarOf(tx, before, left);
  await takeBack(tx, now, freeTime(was.offered, now.offer.withdrawn ? [] : now.offered, left));
  tx.changes.addPeople(await lendersOf(tx, before));
  tx.changes.addTime(before.spotId, { from: Math.min(before.from, now.offer.from), to: left.to });
  await notifyCoveredRequests(tx, now.offer);
}

async function saveOffer(tx: MemberParkingTx, offer: OfferRow, seenVersion?: number): Promise<void> {
  const { id, ...columns } = { ...offer, version: nextVersion(offer, seenVersion) };
  await tx.db.updateTable('offers').set(columns).where('id', '=', id).execute();
}

async function withdraw(tx: MemberParkingTx, offer: OfferRow): Promise<void> {
  await saveOffer(tx, { ...offer, withdrawn: 1 });
  await retractNotices(tx, 'itemId', offer.id);
}

async function notifyOfRemoval(tx: MemberParkingTx, offer: OfferRow): Promise<void> {
  await notifyParking(tx, await lendersOf(tx, offer), {
    kind: 'parking_offer_removed',
    id: offer.id,
    link: links.offer(offer.id),
    actorId: tx.userId,
    preview: await nameOfSpot(tx, offer.spotId),
    window: offer,
  });
}

export function withdrawOffer(
  ctx: MemberContext,
  { id, agreement }: Received<typeof offerApi.withdraw>,
): Promise<void> {
  return actOnParking(
    ctx,
    async (tx) => {
      const offer = await offerRow(tx, id);
      const isOwner = (await lendersOf(tx, offer)).includes(tx.userId);
      if (!isOwner && tx.role !== 'admin') throw new Refusal('not_yours');
      if (offer.withdrawn) return;
      await changeOffer(tx, offer, () => withdraw(tx, offer));
      if (isOwner) return;
      hideBorrowers(tx);
      await notifyOfRemoval(tx, offer);
    },
    agreement,
  );
}

async function changeOwnOffer(
  ctx: MemberContext,
  { id, agreement }: { id: string; agreement?: string },
  change: (tx: MemberParkingTx, offer: OfferRow) => Promise<unknown>,
): Promise<Offer> {
  await actOnParking(
    ctx,
    async (tx) => {
      const offer = await ownOfferRow(tx, id);
      if (offer.withdrawn || offer.to <= tx.now) throw new Refusal('offer_closed');
      await changeOffer(tx, offer, () => change(tx, offer));
    },
    agreement,
  );
  return getOffer(ctx, { id });
}

export function editOffer(ctx: MemberContext, input: Received<typeof offerApi.edit>): Promise<Offer> {
  return changeOwnOffer(ctx, input, async (tx, before) => {
    const { zone } = tx.estate;
    const isWeekly = before.weeklyDays !== null;
    if (before.forOneLoan) throw new Refusal('offer_closed');
    if (input.weekly && !isWeekly) throw invalidField('weekly', { problem: 'invalid' });
    const to = input.to === undefined ? before.to : zone.parse(input.to);
    const from = input.from === undefined ? before.from : zone.parse(input.from);
    // Days that have passed do not count against the limit, so an offer that is under way can be continued.
    const isTooLong = to - from > limits.parkingWindowDays * DAY;
    const window = checkWindow(tx, { from: isTooLong ? Math.max(from, present(tx)) : from, to });

    const {
      pricePerDayMinor = before.pricePerDayMinor,
      instant = before.instant === 1,
      renews = before.renews === 1,
    } = input;
    const shared = isWeekly || (input.shared ?? before.shared === 1);
    const offer: OfferRow = {
      ...before,
      ...window,
      ...(input.weekly && toWeeklyColumns(input.weekly)),
      ...(shared && { takenById: null, takenByLoanId: null }),
      pricePerDayMinor: pricePerDayMinor || null,
      shared: toFlag(shared),
      instant: toFlag(instant),
      renews: toFlag(renews && isWeekly),
    };
    await saveOffer(tx, offer, input.version);
    await layOutWeeks(tx, offer);
  });
}

/** An end that has already come means now. */
export function shortenOffer(ctx: MemberContext, input: Received<typeof offerApi.shorten>): Promise<Offer> {
  return changeOwnOffer(ctx, input, async (tx, before) => {
    const to = Math.max(present(tx), input.to === undefined ? 0 : tx.estate.zone.parse(input.to));
    if (to > before.to) throw invalidField('to', { problem: 'window_not_sooner' });
    if (to <= before.from && to > tx.now) throw invalidField('to', { problem: 'window_order' });
    if (to <= before.from) return withdraw(tx, before);
    const offer: OfferRow = { ...before, to, renews: 0 };
    await saveOffer(tx, offer);
    await layOutWeeks(tx, offer, { mayBeEmpty: true });
  });
}

export function skipDay(ctx: MemberContext, input: Received<typeof offerApi.skipDay>): Promise<Offer> {
  return changeOwnOffer(ctx, input, async ({ db }) => {
    const date = found(dateInput.safeParse(input.date).data);
    const day = db.updateTable('weeklyWindows').where('offerId', '=', input.id).where('date', '=', date);
    found(
      await day
        .set({ skipped: toFlag(input.skipped) })
        .returning('date')
        .executeTakeFirst(),
    );
  });
}
