import type { EstateTx, MemberTx } from '../../platform/context';
import { retractNotices } from '../../shared/notifications/notify';
import { blockedEitherWay } from '../../shared/people/blocks';
import { allThatIsLeft, calendarOf, calendarsDuring, calendarsOf, isGone, obstacleTo } from './availability';
import { notifyParking, sourceOf } from './notices';
import { fromNow } from './rows';
import { outOfReach } from './search';
import type { LoanRow, OfferRow, RequestRow } from './tables';

/** Tells those with a request open to all that the caller's new offer covers it. */
export async function notifyCoveredRequests(tx: MemberTx, offer: OfferRow, label: string): Promise<void> {
  const requests = await tx.db
    .selectFrom('parkingRequests')
    .select(['requesterId', 'from', 'to'])
    .where('estateId', '=', tx.estate.id)
    .where('status', '=', 'open')
    .where('to', '>', Math.max(tx.now, offer.from))
    .where('to', '<=', offer.to)
    .where('offerId', 'is', null)
    .execute();
  if (requests.length === 0) return;

  const calendar = await calendarOf(tx, offer, allThatIsLeft(tx));
  const blocked = await blockedEitherWay(tx, tx.userId);
  const covered = requests.filter(
    (request) => !blocked.has(request.requesterId) && !obstacleTo(calendar, fromNow(tx, request)),
  );
  const notice = {
    kind: 'parking_offer_fits',
    about: 'offer',
    id: offer.id,
    actorId: tx.userId,
    preview: label,
  } as const;
  await notifyParking(
    tx,
    covered.map(({ requesterId }) => requesterId),
    notice,
  );
}

/** Tells the owners whose free time fits a request that is open to all, except one who has just backed out of it. */
export async function notifyFittingOwners(
  tx: EstateTx,
  request: RequestRow,
  backedOutId = '',
): Promise<void> {
  const { id, requesterId, note } = request;
  const wanted = fromNow(tx, request);
  const calendars = await calendarsDuring(tx, wanted, (await outOfReach(tx, requesterId)).add(backedOutId));
  const ownerIds = calendars
    .filter((calendar) => !obstacleTo(calendar, wanted))
    .map(({ offer }) => offer.ownerId);
  await notifyParking(tx, ownerIds, {
    kind: 'parking_request_fits',
    about: 'request',
    id,
    actorId: requesterId,
    preview: note,
    window: request,
  });
}

/** The open requests for a loan's spot, under any of its offers. */
async function requestsBeside(
  tx: EstateTx,
  { spotId }: LoanRow,
): Promise<{ request: RequestRow; gone: boolean }[]> {
  const offers = tx.db.selectFrom('offers').where('spotId', '=', spotId).where('to', '>', tx.now);
  const requests = await tx.db
    .selectFrom('parkingRequests')
    .selectAll()
    .where('offerId', 'in', offers.select('id'))
    .where('status', '=', 'open')
    .where('to', '>', tx.now)
    .execute();
  if (requests.length === 0) return [];
  const calendars = await calendarsOf(tx, await offers.selectAll().execute(), allThatIsLeft(tx));
  return requests.map((request) => ({
    request,
    gone: calendars.some(
      (calendar) => calendar.offer.id === request.offerId && isGone(tx, calendar, request),
    ),
  }));
}

/** Tells those who asked for time that this loan has taken. Their requests stay open, since it may be cancelled. */
export async function notifyOutbid(tx: EstateTx, loan: LoanRow, label: string): Promise<void> {
  for (const { request, gone } of await requestsBeside(tx, loan)) {
    if (gone)
      await notifyParking(tx, [request.requesterId], {
        kind: 'parking_gone',
        about: 'request',
        id: request.id,
        window: request,
        actorId: null,
        preview: label,
      });
  }
}

/** Takes that news back where a cancellation has made it untrue, so it can be given again. */
export async function retractOutbid(tx: EstateTx, loan: LoanRow): Promise<void> {
  for (const { request, gone } of await requestsBeside(tx, loan)) {
    if (!gone) await retractNotices(tx, 'sourceId', sourceOf(request.id, 'parking_gone'));
  }
}
