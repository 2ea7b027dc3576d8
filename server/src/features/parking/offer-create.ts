import {
  limits,
  type Interval,
  type Offer,
  type offerApi,
  type Received,
  type WeeklyHours,
} from '@estate/contract';
import type { MemberContext } from '../../platform/context';
import { createOnce } from '../../platform/create-once';
import { toFlag } from '../../platform/database/tables';
import { Refusal } from '../../platform/errors';
import { getOffer } from './offer-reads';
import { lendersOf } from './offer-rows';
import { layOutWeeks } from './offer-weeks';
import { claimSpot } from './spot-changes';
import { notifyCoveredRequests } from './spot-news';
import type { OfferRow } from './tables';
import { readWindow } from './time';
import { actOnParking, type ParkingTx } from './transaction';
import { toWeeklyColumns } from './weekly';

interface Terms extends Interval, Pick<OfferRow, 'id' | 'spotId' | 'ownerId'> {
  pricePerDayMinor?: number | null;
  shared?: boolean;
  instant?: boolean;
  forOneLoan?: boolean;
  weekly?: WeeklyHours | null;
  renews?: boolean;
}

export async function insertOffer(tx: ParkingTx, terms: Terms): Promise<OfferRow> {
  const { id, spotId, ownerId, from, to, weekly, shared = false, instant = false, renews = false } = terms;
  const offer: OfferRow = {
    id,
    spotId,
    ownerId,
    from,
    to,
    estateId: tx.estate.id,
    pricePerDayMinor: terms.pricePerDayMinor || null,
    shared: toFlag(shared || Boolean(weekly)),
    instant: toFlag(instant),
    ...toWeeklyColumns(weekly),
    renews: toFlag(renews && Boolean(weekly)),
    forOneLoan: toFlag(terms.forOneLoan ?? false),
    withdrawn: 0,
    takenById: null,
    takenByLoanId: null,
    version: 1,
  };
  await tx.db.insertInto('offers').values(offer).execute();
  await layOutWeeks(tx, offer);
  tx.changes.addPeople(await lendersOf(tx, offer));
  tx.changes.addTime(spotId, offer);
  return offer;
}

export async function createOffer(
  ctx: MemberContext,
  input: Received<typeof offerApi.create>,
): Promise<Offer> {
  const offerId = await actOnParking(ctx, (outer) =>
    createOnce(outer, 'offer', input.clientId, async (tx, id) => {
      const window = readWindow(tx, input);
      const current = await tx.db
        .selectFrom('offers')
        .select('id')
        .where((eb) => eb.and({ ownerId: tx.userId, withdrawn: 0, forOneLoan: 0 }))
        .where('to', '>', tx.now)
        .execute();
      if (current.length >= limits.openOffersPerMember) throw new Refusal('too_many_offers');
      const spot = await claimSpot(tx, input.spotLabel, input.spot);
      const pricePerDayMinor = input.free ? null : input.pricePerDayMinor;
      const offer = await insertOffer(tx, {
        ...input,
        ...window,
        id,
        spotId: spot.id,
        ownerId: tx.userId,
        pricePerDayMinor,
      });
      await notifyCoveredRequests(tx, offer);
    }),
  );
  return getOffer(ctx, { id: offerId });
}
