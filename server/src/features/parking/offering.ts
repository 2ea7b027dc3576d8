import {
  limits,
  type Offer,
  type offerApi,
  type Received,
  type Interval,
  type WeeklyHours,
} from '@estate/contract';
import { lockMembership } from '../../platform/access/sessions';
import type { MemberContext, MemberTx } from '../../platform/context';
import { createOnce } from '../../platform/create-once';
import { toFlag } from '../../platform/database/tables';
import { invalidField, Refusal } from '../../platform/errors';
import { notifyCoveredRequests } from './matching';
import { scheduleWeeklyReminder } from './notices';
import { getOffer } from './offers';
import { changeParking, checkWindow } from './rows';
import { claimSpot } from './spots';
import type { OfferRow, SpotRow } from './tables';
import { expandWeekly, toWeeklyColumns } from './weekly';

interface Terms extends Interval {
  pricePerDayMinor?: number | null;
  shared?: boolean;
  instant?: boolean;
  forOneLoan?: boolean;
  weekly?: WeeklyHours | null;
}

/** Call with the spot locked. */
export async function insertOffer(tx: MemberTx, id: string, spot: SpotRow, terms: Terms): Promise<OfferRow> {
  const { db, estate, userId } = tx;
  const { from, to, weekly, shared = false, instant = false } = terms;
  const current = await db
    .selectFrom('offers')
    .select('id')
    .where('ownerId', '=', userId)
    .where('to', '>', tx.now)
    .where('withdrawn', '=', 0)
    .execute();
  if (current.length >= limits.openOffersPerMember) throw new Refusal('too_many_offers');

  const offer: OfferRow = {
    id,
    from,
    to,
    estateId: estate.id,
    spotId: spot.id,
    ownerId: userId,
    pricePerDayMinor: terms.pricePerDayMinor || null,
    shared: toFlag(shared || Boolean(weekly)),
    instant: toFlag(instant),
    ...toWeeklyColumns(weekly),
    forOneLoan: toFlag(terms.forOneLoan ?? false),
    withdrawn: 0,
    takenById: null,
  };
  await db.insertInto('offers').values(offer).execute();

  if (weekly) {
    const windows = expandWeekly(weekly, offer, estate.zone).filter((window) => window.to > tx.now);
    if (windows.length === 0) throw invalidField('weekly.days', { problem: 'window_empty' });
    await db
      .insertInto('weeklyWindows')
      .values(windows.map((window) => ({ ...window, offerId: id, skipped: 0 as const })))
      .execute();
    await scheduleWeeklyReminder(tx, offer);
  }
  return offer;
}

export async function createOffer(
  ctx: MemberContext,
  input: Received<typeof offerApi.create>,
): Promise<Offer> {
  const { zone } = ctx.estate;
  const offerId = await changeParking(ctx, (outer) =>
    createOnce(outer, 'offer', input.clientId, async (tx, id) => {
      const window = checkWindow(tx, { from: zone.parse(input.from), to: zone.parse(input.to) });
      await lockMembership(tx);
      const spot = await claimSpot(tx, input.spotLabel, input.spot);
      const offer = await insertOffer(tx, id, spot, {
        ...input,
        ...window,
        pricePerDayMinor: input.free ? null : input.pricePerDayMinor,
      });
      await notifyCoveredRequests(tx, offer, spot.label);
    }),
  );
  return getOffer(ctx, { id: offerId });
}
