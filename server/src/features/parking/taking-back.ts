import {
  dateInput,
  type Offer,
  type offerApi,
  type Received,
  type Reply,
  type Interval,
} from '@estate/contract';
import { requireOwner, requireOwnerOrAdmin } from '../../platform/access/sessions';
import type { EstateContext, EstateTx, MemberContext, MemberTx } from '../../platform/context';
import { toFlag } from '../../platform/database/tables';
import { found, invalidField, Refusal } from '../../platform/errors';
import { wholePage } from '../../platform/paging';
import { retractNotices } from '../../shared/notifications/notify';
import { allThatIsLeft } from './availability';
import { callOff, cutShort } from './loan-changes';
import { labelOf, notifyParking, scheduleWeeklyReminder } from './notices';
import { getOffer } from './offers';
import { changeParking, checkWindow, lockOffer, lockSpot, offerRow, withdrawRequests } from './rows';
import { spotsOwnedBy } from './spots';
import type { OfferRow } from './tables';

/** Cancels an offer's coming loans in this time, and declines the requests for it. A running loan stays. */
async function takeBack(
  tx: EstateTx,
  offer: OfferRow,
  { from, to }: Interval,
  actorId: string,
): Promise<void> {
  const loans = await tx.db
    .selectFrom('loans')
    .selectAll()
    .where('offerId', '=', offer.id)
    .where('cancelled', '=', 0)
    .where('from', '>', tx.now)
    .where('from', '<', to)
    .where('to', '>', from)
    .execute();
  for (const loan of loans) await callOff(tx, loan, actorId);

  const declined = await tx.db
    .updateTable('parkingRequests')
    .set({ status: 'declined' })
    .where('offerId', '=', offer.id)
    .where('status', '=', 'open')
    .where('from', '<', to)
    .where('to', '>', Math.max(from, tx.now))
    .returning(['id', 'requesterId', 'from', 'to'])
    .execute();
  const preview = await labelOf(tx, offer);
  for (const { id, requesterId, ...window } of declined.filter(
    (request) => !loans.some(({ requestId }) => requestId === request.id),
  )) {
    await notifyParking(tx, [requesterId], {
      kind: 'parking_declined',
      about: 'request',
      id,
      actorId,
      preview,
      window,
    });
  }
}

async function withdraw(tx: EstateTx, offer: OfferRow, actorId: string): Promise<void> {
  await tx.db.updateTable('offers').set({ withdrawn: 1 }).where('id', '=', offer.id).execute();
  await takeBack(tx, offer, allThatIsLeft(tx), actorId);
  await retractNotices(tx, 'itemId', offer.id);
}

export function withdrawOffer(ctx: MemberContext, id: string): Promise<void> {
  return changeParking(ctx, async (tx) => {
    const offer = await lockOffer(tx, id);
    requireOwnerOrAdmin(tx, offer.ownerId);
    await withdraw(tx, offer, tx.userId);
  });
}

async function changeOwnOffer(
  ctx: MemberContext,
  id: string,
  change: (tx: MemberTx, offer: OfferRow) => Promise<void>,
): Promise<Offer> {
  await changeParking(ctx, async (tx) => {
    const offer = await lockOffer(tx, id);
    requireOwner(tx, offer.ownerId);
    if (offer.withdrawn || offer.to <= tx.now) throw new Refusal('offer_closed');
    await change(tx, offer);
  });
  return getOffer(ctx, { id });
}

export function shortenOffer(ctx: MemberContext, input: Received<typeof offerApi.shorten>): Promise<Offer> {
  return changeOwnOffer(ctx, input.id, async (tx, offer) => {
    const { to } = checkWindow(tx, { from: offer.from, to: tx.estate.zone.parse(input.to) });
    if (to > offer.to) throw invalidField('to', { problem: 'window_not_sooner' });
    await tx.db.updateTable('offers').set({ to }).where('id', '=', offer.id).execute();
    await tx.db.deleteFrom('weeklyWindows').where('offerId', '=', offer.id).where('from', '>=', to).execute();
    await tx.db
      .updateTable('weeklyWindows')
      .set({ to })
      .where('offerId', '=', offer.id)
      .where('to', '>', to)
      .execute();
    await takeBack(tx, offer, { from: to, to: offer.to }, tx.userId);
    if (offer.weeklyDays !== null) await scheduleWeeklyReminder(tx, { ...offer, to });
  });
}

export async function listDays(ctx: MemberContext, id: string): Promise<Reply<typeof offerApi.days>> {
  requireOwner(ctx, (await offerRow(ctx, id)).ownerId);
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

export function skipDay(
  ctx: MemberContext,
  { id, date, skipped }: Received<typeof offerApi.skipDay>,
): Promise<Offer> {
  return changeOwnOffer(ctx, id, async (tx, offer) => {
    const days = tx.db
      .updateTable('weeklyWindows')
      .set({ skipped: toFlag(skipped) })
      .where('offerId', '=', id);
    const day = found(
      await days
        .where('date', '=', found(dateInput.safeParse(date).data))
        .returningAll()
        .executeTakeFirst(),
    );
    if (skipped) await takeBack(tx, offer, day, tx.userId);
  });
}

/** Call with the spot locked. */
async function release(tx: EstateTx, spotId: string, actorId: string): Promise<void> {
  await tx.db.updateTable('spots').set({ released: 1 }).where('id', '=', spotId).execute();
  const offers = await tx.db
    .selectFrom('offers')
    .selectAll()
    .where('spotId', '=', spotId)
    .where('to', '>', tx.now)
    .where('withdrawn', '=', 0)
    .execute();
  for (const offer of offers) await withdraw(tx, offer, actorId);
  // A request for more time can outlast its offer.
  const ofSpot = tx.db.selectFrom('offers').select('id').where('spotId', '=', spotId);
  await tx.db
    .updateTable('parkingRequests')
    .set({ status: 'declined' })
    .where('offerId', 'in', ofSpot)
    .where('status', '=', 'open')
    .where('to', '>', tx.now)
    .execute();
}

export function releaseSpot(ctx: MemberContext, id: string): Promise<void> {
  return changeParking(ctx, async (tx) => {
    const spot = await lockSpot(tx, id);
    if (spot.released) throw new Refusal('not_found');
    requireOwnerOrAdmin(tx, spot.ownerId);
    await release(tx, id, tx.userId);
    await notifyParking(tx, [spot.ownerId], {
      kind: 'parking_spot_released',
      about: 'spot',
      id,
      actorId: tx.userId,
      preview: spot.label,
    });
  });
}

/** Someone who leaves takes their offers, requests and borrowing with them. A guest already parked in their spot stays. */
export function clearOut(ctx: EstateContext, userId: string): Promise<void> {
  return changeParking(ctx, async (tx) => {
    for (const { id } of await spotsOwnedBy(tx, userId))
      await release(tx, (await lockSpot(tx, id)).id, userId);

    const borrowed = tx.db
      .selectFrom('loans')
      .selectAll()
      .where('borrowerId', '=', userId)
      .where('cancelled', '=', 0)
      .where('to', '>', tx.now);
    for (const { spotId } of await borrowed.execute()) await lockSpot(tx, spotId);
    for (const loan of await borrowed.execute())
      await (loan.from > tx.now ? callOff(tx, loan, userId) : cutShort(tx, loan));

    // Last, since an owner who cancels meanwhile reopens a request.
    await withdrawRequests(tx, (eb) => eb('requesterId', '=', userId));
  });
}

/** Requests between the two could never be answered now. No one is notified, since a block is not announced. */
export function declineBetween(ctx: MemberContext, otherId: string): Promise<void> {
  const pair = [ctx.userId, otherId];
  return changeParking(ctx, async (tx) => {
    const declined = await tx.db
      .updateTable('parkingRequests')
      .set({ status: 'declined' })
      .where('requesterId', 'in', pair)
      .where('status', '=', 'open')
      .where('offerId', 'in', tx.db.selectFrom('offers').select('id').where('ownerId', 'in', pair))
      .returning('id')
      .execute();
    for (const { id } of declined) await retractNotices(tx, 'itemId', id);
  });
}
