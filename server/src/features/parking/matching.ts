import { overlaps } from '@estate/contract';
import type { MemberContext } from '../../platform/context';
import { estrangedFrom } from '../people/blocks';
import { allThatIsLeft, calendarOf, calendarsDuring, obstacleTo } from './availability';
import { notifyParking } from './notices';
import { outOfReach } from './offers';
import { fromNow } from './rows';
import type { LoanRow, OfferRow, RequestRow } from './tables';

/** Tells those with a request open to all that the caller's new offer covers it. */
export async function notifyCoveredRequests(
  tx: MemberContext,
  offer: OfferRow,
  label: string,
): Promise<void> {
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
  const estranged = await estrangedFrom(tx, tx.userId);
  const covered = requests.filter(
    (request) => !estranged.has(request.requesterId) && !obstacleTo(calendar, fromNow(tx, request)),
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

/** Tells the owners whose free time fits the caller's new request. */
export async function notifyFittingOwners(tx: MemberContext, request: RequestRow): Promise<void> {
  const wanted = fromNow(tx, request);
  const fitting = (await calendarsDuring(tx, wanted, await outOfReach(tx))).filter(
    (calendar) => !obstacleTo(calendar, wanted),
  );
  const notice = {
    kind: 'parking_request_fits',
    about: 'request',
    id: request.id,
    actorId: tx.userId,
    preview: request.note,
  } as const;
  await notifyParking(
    tx,
    fitting.map(({ offer }) => offer.ownerId),
    notice,
  );
}

/** Tells those who asked for time that this loan has taken. Their requests stay open, since it may be cancelled. */
export async function notifyOutbid(
  tx: MemberContext,
  loan: LoanRow,
  offer: OfferRow,
  label: string,
): Promise<void> {
  const waiting = await tx.db
    .selectFrom('parkingRequests')
    .selectAll()
    .where(
      'offerId',
      'in',
      tx.db.selectFrom('offers').select('id').where('spotId', '=', loan.spotId).where('to', '>', tx.now),
    )
    .where('status', '=', 'open')
    .where('to', '>', tx.now)
    .execute();
  for (const request of waiting) {
    const offerIsTaken = !offer.shared && request.offerId === offer.id && !request.extendsLoanId;
    if (!offerIsTaken && !overlaps(request, loan)) continue;
    await notifyParking(tx, [request.requesterId], {
      kind: 'parking_gone',
      about: 'request',
      id: request.id,
      actorId: null,
      preview: label,
    });
  }
}
