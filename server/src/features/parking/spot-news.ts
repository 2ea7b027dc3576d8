// Keeps what people have been told about a spot true, as its offers and loans change.
import { links } from '@estate/contract';
import { markNoticesRead, retractNotices } from '../../shared/notifications/notify';
import { calendarOf, calendarsOf } from './calendar';
import { fitOf, isFit } from './fit';
import { blockedByHousehold } from './household-blocks';
import { askingKind, nameOfSpot, notifyParking, sourceOf } from './notices';
import { lendersOf, selectOffersOf } from './offer-rows';
import { dropProposals } from './request-answers';
import { calendarsAskedBy, goneBecause, selectOpenRequests } from './request-reads';
import type { OfferRow } from './tables';
import { allThatIsLeft, fromNow, present } from './time';
import type { ParkingTx } from './transaction';

/** Tells those with a request open to all that this offer covers it. The link carries their time into the form. */
export async function notifyCoveredRequests(tx: ParkingTx, offer: OfferRow): Promise<void> {
  const requests = await selectOpenRequests(tx)
    .selectAll()
    .where('offerId', 'is', null)
    .where('to', '>', offer.from)
    .where('from', '<', offer.to)
    .execute();
  if (requests.length === 0) return;
  const calendar = await calendarOf(tx, offer, allThatIsLeft(tx));
  const except = new Set([...(await blockedByHousehold(tx, offer)), ...(await lendersOf(tx, offer))]);
  for (const request of requests) {
    if (except.has(request.requesterId) || !isFit(fitOf(calendar, fromNow(tx, request)))) continue;
    await notifyParking(tx, [request.requesterId], {
      kind: 'parking_offer_fits',
      id: request.id,
      occasion: offer.id,
      link: links.offerFor(offer.id, tx.estate.zone.formatWindow(request), request.anotherCar === 1),
      actorId: offer.ownerId,
      preview: await nameOfSpot(tx, offer.spotId),
      window: request,
    });
  }
}

/** Says that time has gone to someone else, and takes that back once it is free again. The request stays open meanwhile. */
async function reviseGoneNews(tx: ParkingTx, spotId: string): Promise<void> {
  const requests = await selectOpenRequests(tx)
    .selectAll()
    .where('offerId', 'in', selectOffersOf(tx.db, [spotId]))
    .execute();
  const calendars = await calendarsAskedBy(tx, requests);
  for (const request of requests) {
    const { id, requesterId, offerId } = request;
    tx.changes.addPeople([requesterId]);
    if (!goneBecause(tx, request, calendars.get(offerId))) {
      await retractNotices(tx, 'sourceId', sourceOf(id, 'parking_gone'));
      continue;
    }
    // The owners have nothing to answer now.
    await markNoticesRead(tx, 'sourceId', sourceOf(id, askingKind(request)));
    const notice = {
      kind: 'parking_gone',
      id,
      link: links.parkingRequest(id),
      window: request,
      actorId: null,
    } as const;
    await notifyParking(tx, [requesterId], { ...notice, preview: await nameOfSpot(tx, spotId) });
  }
}

async function retractOffersThatNoLongerFit(tx: ParkingTx, spotId: string): Promise<void> {
  const told = await selectOpenRequests(tx)
    .innerJoin('notifications', 'itemId', 'parkingRequests.id')
    .select(['sourceId', 'parkingRequests.id', 'parkingRequests.from', 'parkingRequests.to'])
    .where('offerId', 'is', null)
    .where('kind', '=', 'parking_offer_fits')
    .execute();
  if (told.length === 0) return;
  const offers = await tx.db
    .selectFrom('offers')
    .selectAll()
    .where('spotId', '=', spotId)
    .where('to', '>=', present(tx))
    .execute();
  for (const calendar of await calendarsOf(tx, offers, allThatIsLeft(tx)))
    for (const { sourceId, id, ...window } of told)
      if (
        sourceId === sourceOf(id, 'parking_offer_fits', calendar.offer.id) &&
        !isFit(fitOf(calendar, fromNow(tx, window)))
      )
        await retractNotices(tx, 'sourceId', sourceId);
}

/** A price cannot be accepted for time that the spot has since been lent for. */
function dropProposalsForLentTime(tx: ParkingTx, spotId: string): Promise<void> {
  const clashing = selectOpenRequests(tx)
    .innerJoin('loans', (join) =>
      join.onRef('loans.from', '<', 'parkingRequests.to').onRef('loans.to', '>', 'parkingRequests.from'),
    )
    .select('parkingRequests.id')
    .where('loans.spotId', '=', spotId)
    .where('loans.cancelled', '=', 0)
    .where('loans.to', '>', tx.now);
  return dropProposals(tx, (eb) => eb('spotId', '=', spotId).and('requestId', 'in', clashing));
}

export async function reviseSpotNews(tx: ParkingTx, spotId: string): Promise<void> {
  await reviseGoneNews(tx, spotId);
  await retractOffersThatNoLongerFit(tx, spotId);
  await dropProposalsForLentTime(tx, spotId);
}
