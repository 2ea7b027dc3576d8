// The days of a weekly offer, and what happens as it runs out.
import { DAY, limits, links } from '@estate/contract';
import { toFlag } from '../../platform/database/tables';
import { invalidField } from '../../platform/errors';
import { enqueue, type Job } from '../../platform/jobs';
import { addDays } from '../../platform/zone';
import { retractNotices } from '../../shared/notifications/notify';
import { nameOfSpot, notifyParking, sourceOf } from './notices';
import { findOffer, lendersOf } from './offer-rows';
import { notifyCoveredRequests } from './spot-news';
import type { OfferRow } from './tables';
import { present } from './time';
import { changeParking, type ParkingTx } from './transaction';
import { expandWeekly, fromWeeklyColumns } from './weekly';

const REMINDER_AHEAD = 3 * DAY;
/** Early enough that neighbours can always ask for the next two months. */
const RENEWAL_AHEAD = 60 * DAY;

/** Works out a weekly offer's coming days from its hours and dates. Days that were skipped stay so. */
export async function layOutWeeks(
  tx: ParkingTx,
  offer: OfferRow,
  { mayBeEmpty = false } = {},
): Promise<void> {
  const weekly = fromWeeklyColumns(offer);
  if (!weekly) return;
  const windows = expandWeekly(weekly, offer, tx.estate.zone).filter(({ to }) => to > tx.now);
  if (windows.length === 0 && !mayBeEmpty) throw invalidField('weekly.days', { problem: 'window_empty' });
  const before = await tx.db
    .deleteFrom('weeklyWindows')
    .where('offerId', '=', offer.id)
    .returning(['date', 'skipped'])
    .execute();
  const skipped = new Set(before.filter((day) => day.skipped).map(({ date }) => date));
  const days = windows.map((window) => ({
    ...window,
    offerId: offer.id,
    skipped: toFlag(skipped.has(window.date)),
  }));
  if (days.length > 0) await tx.db.insertInto('weeklyWindows').values(days).execute();

  const due = { offerId: offer.id, at: offer.to };
  if (offer.renews) await enqueue(tx, renewWeeklyOffer, due, Math.max(tx.now, offer.to - RENEWAL_AHEAD));
  else if (offer.to - REMINDER_AHEAD > tx.now)
    await enqueue(tx, remindOfWeeklyEnd, due, offer.to - REMINDER_AHEAD);
  if (offer.renews || offer.to - REMINDER_AHEAD > tx.now)
    await retractNotices(tx, 'sourceId', sourceOf(offer.id, 'parking_weekly_ending'));
}

/** A job that does nothing if the offer has since been withdrawn or given another end. */
function beforeTheEnd(
  kind: string,
  run: (tx: ParkingTx, offer: OfferRow) => Promise<void>,
): Job<{ offerId: string; at: number }> {
  return {
    kind,
    run: (ctx, { offerId, at }) =>
      changeParking(ctx, async (tx) => {
        const offer = await findOffer(tx, offerId);
        if (offer && !offer.withdrawn && offer.to === at) await run(tx, offer);
      }),
  };
}

export const remindOfWeeklyEnd = beforeTheEnd('remind-of-weekly-end', async (tx, offer) => {
  if (offer.renews) return;
  const { id, spotId } = offer;
  const notice = { kind: 'parking_weekly_ending', id, link: links.offer(id), actorId: null } as const;
  await notifyParking(tx, await lendersOf(tx, offer), { ...notice, preview: await nameOfSpot(tx, spotId) });
});

export const renewWeeklyOffer = beforeTheEnd('renew-weekly-offer', async (tx, before) => {
  if (!before.renews) return;
  const { zone } = tx.estate;
  const from = Math.max(before.from, present(tx));
  // The same time of day as before, so that the last day or night stays whole.
  const to = zone.parse(
    addDays(zone.dateAt(from), limits.parkingWindowDays - 1) + zone.format(before.to).slice(10, 19),
  );
  const offer = { ...before, from, to };
  await tx.db
    .updateTable('offers')
    .set({ from, to, version: before.version + 1 })
    .where('id', '=', offer.id)
    .execute();
  await layOutWeeks(tx, offer);
  tx.changes.addPeople(await lendersOf(tx, offer));
  tx.changes.addTime(offer.spotId, { from: before.to, to });
  await notifyCoveredRequests(tx, offer);
});
