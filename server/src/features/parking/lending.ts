import { links, type Loan, type offerApi, type parkingRequestApi, type Received } from '@estate/contract';
import { lockMembership, requireOwner } from '../../platform/access/sessions';
import type { MemberContext, MemberTx } from '../../platform/context';
import { createOnce } from '../../platform/create-once';
import { found, Refusal } from '../../platform/errors';
import { newId } from '../../platform/ids';
import { markAllRead } from '../../shared/notifications/inbox';
import { retractNotices } from '../../shared/notifications/notify';
import { requireNoBlock } from '../../shared/people/blocks';
import { calendarOf, calendarsOf, isLent, obstacleTo } from './availability';
import { getLoan } from './loans';
import { notifyOutbid } from './matching';
import { labelOf, notifyOfLoan, scheduleReminder } from './notices';
import { insertOffer } from './offering';
import { changeParking, fromNow, lockOffer, lockRequest, setRequestStatus } from './rows';
import { claimSpot } from './spots';
import type { LoanRow, OfferRow, RequestRow } from './tables';

async function requireFulfillable(tx: MemberTx, ownerId: string, request: RequestRow): Promise<void> {
  if (request.requesterId === ownerId) throw new Refusal('own_spot');
  if (request.status === 'fulfilled') throw new Refusal('already_taken');
  const isOpen = request.status === 'open' && request.to > tx.now;
  if (!isOpen || !tx.estate.isActive(request.requesterId)) throw new Refusal('request_closed');
  await requireNoBlock(tx, ownerId, request.requesterId);
}

async function startLoan(tx: MemberTx, id: string, offer: OfferRow, request: RequestRow): Promise<LoanRow> {
  const wanted = fromNow(tx, request);
  const obstacle = obstacleTo(await calendarOf(tx, offer, wanted), wanted);
  if (obstacle) throw new Refusal(obstacle);

  const { estateId, spotId, ownerId } = offer;
  const borrowerId = request.requesterId;
  const loan: LoanRow = {
    id,
    ...wanted,
    estateId,
    spotId,
    ownerId,
    borrowerId,
    offerId: offer.id,
    requestId: request.id,
    cancelled: 0,
    thanked: 0,
    plate: null,
  };
  await tx.db.insertInto('loans').values(loan).execute();
  if (!offer.shared)
    await tx.db.updateTable('offers').set({ takenById: borrowerId }).where('id', '=', offer.id).execute();
  await scheduleReminder(tx, loan, 'from');
  return loan;
}

/** The owner may grant more time than she offered, but not time that is lent. */
async function extendLoan(
  tx: MemberTx,
  loanId: string,
  offer: OfferRow,
  request: RequestRow,
): Promise<LoanRow> {
  if (isLent(await calendarOf(tx, offer, request), request)) throw new Refusal('already_taken');
  return tx.db
    .updateTable('loans')
    .set({ to: request.to })
    .where('id', '=', loanId)
    .where('to', '=', request.from)
    .returningAll()
    .executeTakeFirstOrThrow(() => new Refusal('request_closed'));
}

/** Someone who asked everyone, and then found a spot themselves, has been helped. Only one request is met, since they may have two guests. */
async function meetOpenRequest({ db, now }: MemberContext, loan: LoanRow): Promise<string | undefined> {
  const covered = db
    .selectFrom('parkingRequests')
    .select('id')
    .where('requesterId', '=', loan.borrowerId)
    .where('status', '=', 'open')
    .where('to', '>', now)
    .where('to', '<=', loan.to)
    .where('from', '>=', loan.from > now ? loan.from : 0)
    .where('offerId', 'is', null);
  const met = await db
    .updateTable('parkingRequests')
    .set({ status: 'fulfilled', loanId: loan.id })
    .where('id', '=', covered.orderBy('id').limit(1))
    .where('status', '=', 'open')
    .returning('id')
    .executeTakeFirst();
  return met?.id;
}

/** Lends the time and fulfils the request, with the spot and the request both locked. Returns the loan's id. */
export async function fulfil(
  tx: MemberTx,
  offer: OfferRow,
  request: RequestRow,
  id = newId(tx.now),
): Promise<string> {
  await requireFulfillable(tx, offer.ownerId, request);
  const loan = request.extendsLoanId
    ? await extendLoan(tx, request.extendsLoanId, offer, request)
    : await startLoan(tx, id, offer, request);
  await setRequestStatus(tx, request.id, 'fulfilled', loan.id);
  await scheduleReminder(tx, loan, 'to');
  // Other owners need no longer be asked to help.
  const openToAllId = request.offerId ? await meetOpenRequest(tx, loan) : request.id;
  if (openToAllId) await retractNotices(tx, 'itemId', openToAllId);
  await notifyOfLoan(
    tx,
    loan,
    tx.userId === offer.ownerId ? 'parking_accepted' : 'parking_booked',
    tx.userId,
  );
  await notifyOutbid(tx, loan, await labelOf(tx, offer));
  return loan.id;
}

export async function accept(
  ctx: MemberContext,
  { id, requestId }: Received<typeof offerApi.accept>,
): Promise<Loan> {
  const loanId = await changeParking(ctx, async (tx) => {
    const offer = await lockOffer(tx, id);
    requireOwner(tx, offer.ownerId);
    const request = await lockRequest(tx, requestId);
    if (request.offerId !== null && request.offerId !== id) throw new Refusal('not_found');
    await markAllRead(tx, { link: links.parkingRequest(requestId) });
    return fulfil(tx, offer, request);
  });
  return getLoan(ctx, loanId);
}

/** Uses an offer of this spot that covers the request, a free one for choice, or else makes one. */
export async function lendMySpot(
  ctx: MemberContext,
  input: Received<typeof parkingRequestApi.lend>,
): Promise<Loan> {
  const loanId = await changeParking(ctx, (outer) =>
    createOnce(outer, 'loan', input.clientId, async (tx, id) => {
      const openToAll = tx.db
        .selectFrom('parkingRequests')
        .select('id')
        .where('estateId', '=', tx.estate.id)
        .where('offerId', 'is', null);
      found(await openToAll.where('id', '=', input.id).executeTakeFirst());
      await lockMembership(tx);
      const spot = await claimSpot(tx, input.spotLabel, input.spot);
      const request = await lockRequest(tx, input.id);
      await requireFulfillable(tx, tx.userId, request);

      const wanted = fromNow(tx, request);
      const offers = await tx.db
        .selectFrom('offers')
        .selectAll()
        .where('spotId', '=', spot.id)
        .where('to', '>=', wanted.to)
        .orderBy('id')
        .execute();
      const [covering] = (await calendarsOf(tx, offers, wanted))
        .filter((calendar) => !obstacleTo(calendar, wanted))
        .map(({ offer }) => offer)
        .sort((a, b) => (a.pricePerDayMinor ?? 0) - (b.pricePerDayMinor ?? 0) || b.shared - a.shared);
      await fulfil(
        tx,
        covering ?? (await insertOffer(tx, newId(tx.now), spot, { ...wanted, forOneLoan: true })),
        request,
        id,
      );
    }),
  );
  return getLoan(ctx, loanId);
}
