import type { Interval, Loan, offerApi, Received } from '@estate/contract';
import { isActiveMember } from '../../platform/access/directory';
import type { MemberContext } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import { newId } from '../../platform/ids';
import { requireNoBlock } from '../../shared/people/blocks';
import { calendarOf } from './calendar';
import { isLent, priceOf, type Fit } from './fit';
import { noteLoan } from './loan-ending';
import { getLoan } from './loan-reads';
import { scheduleReminders } from './loan-reminders';
import { notifyOfLoan } from './notices';
import { lendersOf, ownOfferRow } from './offer-rows';
import { closeRequests, requireOpen } from './request-closing';
import { hasSpotTest, lendableTimes } from './request-fit';
import { requestRow, selectOpenRequests } from './request-reads';
import type { LoanRow, OfferRow, RequestRow } from './tables';
import { timesWanted } from './time';
import { actOnParking, type MemberParkingTx } from './transaction';

const LOAN_KINDS = { accepted: 'parking_accepted', booked: 'parking_booked' } as const;
const WEEKLY_KINDS = { accepted: 'parking_accepted_weekly', booked: 'parking_booked_weekly' } as const;
const MORE_TIME_KINDS = {
  accepted: 'parking_more_time_granted',
  booked: 'parking_more_time_booked',
} as const;

export async function requireFulfillable(
  tx: MemberParkingTx,
  spot: Pick<OfferRow, 'ownerId' | 'spotId'>,
  request: RequestRow,
): Promise<void> {
  const { requesterId } = request;
  if ((await lendersOf(tx, spot)).includes(requesterId)) throw new Refusal('own_spot');
  if (request.status === 'fulfilled') throw new Refusal('already_taken');
  requireOpen(tx, request);
  if (!(await isActiveMember(tx, requesterId))) throw new Refusal('request_closed');
  for (const lenderId of new Set([spot.ownerId, tx.userId])) await requireNoBlock(tx, lenderId, requesterId);
}

/** One car needs one spot, so its other requests for this time close. Those open to all are met, and reopen if the loan falls through. */
async function closeCoveredRequests(
  tx: MemberParkingTx,
  loan: LoanRow,
  { from, to }: Interval,
): Promise<void> {
  for (const status of ['fulfilled', 'withdrawn'] as const)
    await closeRequests(
      tx,
      status,
      (eb) =>
        eb
          .and({ requesterId: loan.borrowerId, anotherCar: loan.anotherCar })
          .and('offerId', status === 'fulfilled' ? 'is' : 'is not', null)
          .and('weeklyDays', 'is', null)
          .and('from', '>=', from > tx.now ? from : 0)
          .and('to', '<=', to),
      status === 'fulfilled' ? loan.id : null,
    );
}

/** The same for a request that only several loans cover, such as one for every week. */
async function withdrawNeedlessRequests(tx: MemberParkingTx, requesterId: string): Promise<void> {
  const requests = await selectOpenRequests(tx)
    .selectAll()
    .where((eb) => eb.and({ requesterId, anotherCar: 0 }))
    .execute();
  for (const request of requests)
    if (timesWanted(tx, request).every(await hasSpotTest(tx, request)))
      await closeRequests(tx, 'withdrawn', (eb) => eb('id', '=', request.id));
}

async function startLoan(
  tx: MemberParkingTx,
  id: string,
  request: RequestRow,
  time: Interval,
  fit: Fit,
): Promise<LoanRow> {
  const [{ id: offerId, estateId, spotId, ownerId }] = fit.offers as [OfferRow];
  const loan: LoanRow = {
    id,
    ...time,
    estateId,
    spotId,
    ownerId,
    offerId,
    requestId: request.id,
    borrowerId: request.requesterId,
    anotherCar: request.anotherCar,
    // Never more than the borrower agreed to, which for a request open to all is nothing.
    pricePerDayMinor: Math.min(priceOf(request), priceOf(fit)) || null,
    ...{ cancelled: 0, thanked: 0, version: 1 },
    ...{ plate: null, ownerPhone: null, phoneOwnerId: null, borrowerPhone: null },
  };
  await tx.db.insertInto('loans').values(loan).execute();
  for (const offer of fit.offers.filter(({ shared }) => !shared)) {
    await tx.db
      .updateTable('offers')
      .set({ takenById: loan.borrowerId, takenByLoanId: id })
      .where('id', '=', offer.id)
      .execute();
    tx.changes.addTime(spotId, offer);
  }
  await scheduleReminders(tx, loan);
  return loan;
}

/** The owner may grant more time than she offered, but not time that is lent. */
async function extendLoan(tx: MemberParkingTx, offer: OfferRow, request: RequestRow): Promise<LoanRow> {
  if (isLent(await calendarOf(tx, offer, request), request)) throw new Refusal('already_taken');
  const loan = await tx.db
    .updateTable('loans')
    .set({ to: request.to })
    .where('id', '=', request.extendsLoanId)
    .where('to', '=', request.from)
    .returningAll()
    .executeTakeFirstOrThrow(() => new Refusal('request_closed'));
  await scheduleReminders(tx, loan, { ...loan, to: request.from });
  return loan;
}

/** Lends the time, or each free week of it, and fulfils the request. Returns the first loan's id. */
export async function fulfil(
  tx: MemberParkingTx,
  offer: OfferRow,
  request: RequestRow,
  id = newId(tx.now),
): Promise<string> {
  await requireFulfillable(tx, offer, request);
  const loans: LoanRow[] = [];
  if (request.extendsLoanId) loans.push(await extendLoan(tx, offer, request));
  else
    for (const { time, fit } of await lendableTimes(tx, offer, request))
      loans.push(await startLoan(tx, loans.length === 0 ? id : newId(tx.now), request, time, fit));

  const [first] = loans as [LoanRow];
  await closeRequests(tx, 'fulfilled', (eb) => eb('id', '=', request.id), first.id);
  for (const loan of loans) {
    await closeCoveredRequests(tx, loan, request.extendsLoanId ? request : loan);
    tx.changes.addTime(loan.spotId, loan);
  }
  await withdrawNeedlessRequests(tx, request.requesterId);
  await noteLoan(tx, first);
  const kinds = request.extendsLoanId
    ? MORE_TIME_KINDS
    : request.weeklyDays === null
      ? LOAN_KINDS
      : WEEKLY_KINDS;
  if (tx.userId !== request.requesterId) await notifyOfLoan(tx, first, kinds.accepted, tx.userId);
  // The rest of the household must not come home to a stranger's car.
  await notifyOfLoan(tx, first, kinds.booked, request.requesterId, tx.userId);
  return first.id;
}

export async function accept(
  ctx: MemberContext,
  { id, requestId }: Received<typeof offerApi.accept>,
): Promise<Loan> {
  const loanId = await actOnParking(ctx, async (tx) => {
    const offer = await ownOfferRow(tx, id);
    const request = await requestRow(tx, requestId);
    if (request.offerId !== null && request.offerId !== id) throw new Refusal('not_found');
    return fulfil(tx, offer, request);
  });
  return getLoan(ctx, loanId);
}
