// A loan loses some or all of its time. Its requests follow, so that a fulfilled one always has a loan that covers it.
import { overlaps, type Interval } from '@estate/contract';
import { isActiveMember } from '../../platform/access/directory';
import { batches, groupBy } from '../../platform/collections';
import { enqueue, type Job } from '../../platform/jobs';
import { markNoticesRead } from '../../shared/notifications/notify';
import { selectUnendedLoans } from './loan-reads';
import { scheduleReminders } from './loan-reminders';
import { notifyOfLoan, passNewsToNextWeek } from './notices';
import { lendersOf, offerRow, selectOffersOf } from './offer-rows';
import { closeRequests } from './request-closing';
import { hasSpotTest } from './request-fit';
import { reopenRequest } from './request-waves';
import type { LoanRow, RequestRow } from './tables';
import { fromNow, present } from './time';
import { changeParking, type ParkingTx } from './transaction';

/** Has the screens of a loan's people refresh. */
export async function noteLoan(tx: ParkingTx, loan: LoanRow): Promise<void> {
  tx.changes.addPeople(await partiesTo(tx, loan));
}

/** Everyone who can see the loan. */
export async function partiesTo(tx: ParkingTx, loan: LoanRow): Promise<string[]> {
  return [loan.borrowerId, loan.ownerId, ...(await lendersOf(tx, await offerRow(tx, loan.offerId)))];
}

/** For those who stop owning the spot. */
export async function forgetOwnersPhone(tx: ParkingTx, spotId: string, leaverIds: string[]): Promise<void> {
  const loans = await tx.db
    .updateTable('loans')
    .set((eb) => ({ ownerPhone: null, version: eb('version', '+', 1) }))
    .where('offerId', 'in', selectOffersOf(tx.db, [spotId]))
    .where('ownerPhone', 'is not', null)
    .where('phoneOwnerId', 'in', leaverIds)
    .returning('borrowerId')
    .execute();
  tx.changes.addPeople(loans.map(({ borrowerId }) => borrowerId));
}

export async function withdrawExtensions(tx: ParkingTx, loan: LoanRow): Promise<void> {
  await closeRequests(tx, 'withdrawn', (eb) => eb.and({ offerId: loan.offerId, extendsLoanId: loan.id }));
}

async function updateRequest({ db }: ParkingTx, id: string, change: Partial<RequestRow>): Promise<void> {
  await db.updateTable('parkingRequests').set(change).where('id', '=', id).execute();
}

/** Whether a request that has lost its loan should be put to the neighbours again. */
async function isStillNeeded(
  tx: ParkingTx,
  request: RequestRow,
  loan: LoanRow,
  actorId: string,
): Promise<boolean> {
  // A borrower who gives up a loan gives up what it was made for, and a cancellation also what it met.
  const isGivenUp = actorId === loan.borrowerId && (loan.cancelled === 1 || request.id === loan.requestId);
  if (request.offerId || isGivenUp || request.to <= tx.now) return false;
  return (
    (await isActiveMember(tx, request.requesterId)) && !(await hasSpotTest(tx, request))(fromNow(tx, request))
  );
}

/** `loan` is as it is now. A request keeps the part of its time that the loan still holds, or else is over or open again. */
async function followLoan(tx: ParkingTx, loan: LoanRow, actorId: string): Promise<void> {
  const requests = await tx.db
    .selectFrom('parkingRequests')
    .selectAll()
    .where('requesterId', '=', loan.borrowerId)
    .where('status', '=', 'fulfilled')
    .where('loanId', '=', loan.id)
    .execute();
  const byBorrower = actorId === loan.borrowerId;
  const standing = tx.db
    .selectFrom('loans')
    .select('id')
    .where('requestId', '=', loan.requestId)
    .where('cancelled', '=', 0)
    .orderBy('from');

  for (const request of requests) {
    const week = request.weeklyDays === null ? undefined : await standing.executeTakeFirst();
    if (week && loan.cancelled) await passNewsToNextWeek(tx, loan, week.id);
    if (week) await updateRequest(tx, request.id, { loanId: week.id });
    else if (!loan.cancelled && loan.to > loan.from && overlaps(loan, request))
      await updateRequest(tx, request.id, {
        from: Math.max(request.from, loan.from),
        to: Math.min(request.to, loan.to),
      });
    else if (await isStillNeeded(tx, request, loan, actorId))
      await reopenRequest(tx, request, byBorrower ? null : loan.ownerId);
    else
      await updateRequest(tx, request.id, {
        status: byBorrower || !request.offerId ? 'withdrawn' : 'declined',
        loanId: null,
      });
  }
}

async function saveLoan(
  tx: ParkingTx,
  before: LoanRow,
  change: Partial<LoanRow>,
  actorId: string,
): Promise<LoanRow> {
  const loan = { ...before, ...change };
  await tx.db.updateTable('loans').set(change).where('id', '=', loan.id).execute();
  await followLoan(tx, loan, actorId);
  // What was said of its earlier times needs no one's attention now.
  await markNoticesRead(tx, 'itemId', loan.id);
  await noteLoan(tx, loan);
  tx.changes.addTime(loan.spotId, before);
  return loan;
}

/** An offer for one loan is open again once that loan is given up. One that was made only for it ends with it. */
async function freeOffers(tx: ParkingTx, { id, offerId }: LoanRow): Promise<void> {
  const { spotId, forOneLoan } = await offerRow(tx, offerId);
  const taken = tx.db.updateTable('offers').where('spotId', '=', spotId).where('takenByLoanId', '=', id);
  const freed = await taken
    .set({ takenById: null, takenByLoanId: null, ...(forOneLoan === 1 && { withdrawn: 1 }) })
    .returning(['from', 'to'])
    .execute();
  for (const offer of freed) tx.changes.addTime(spotId, offer);
}

/** For loans that have not started. The weeks of one standing loan make one notice, unless it `isTold` already. */
export async function cancelLoans(
  tx: ParkingTx,
  loans: LoanRow[],
  actorId: string,
  isTold = false,
): Promise<void> {
  for (const weeks of groupBy(loans, ({ requestId }) => requestId).values()) {
    for (const week of weeks)
      await freeOffers(
        tx,
        await saveLoan(tx, week, { cancelled: 1, ownerPhone: null, borrowerPhone: null }, actorId),
      );
    if (isTold) continue;
    await notifyOfLoan(
      tx,
      weeks[0] as LoanRow,
      weeks.length > 1 ? 'parking_weeks_cancelled' : 'parking_cancelled',
      actorId,
    );
  }
}

/** The weeks of one standing loan make one notice here too, of the nearest. */
export async function shortenLoans(
  tx: ParkingTx,
  cuts: { before: LoanRow; kept: Interval }[],
  actorId: string,
): Promise<void> {
  for (const weeks of groupBy(cuts, ({ before }) => before.requestId).values())
    for (const [at, { before, kept }] of weeks.entries()) {
      const loan = await saveLoan(tx, before, { from: kept.from, to: kept.to }, actorId);
      await scheduleReminders(tx, loan, before);
      if (at === 0) await notifyOfLoan(tx, loan, 'parking_shortened', actorId);
    }
}

export async function endRunningLoan(tx: ParkingTx, before: LoanRow): Promise<void> {
  await withdrawExtensions(tx, before);
  await freeOffers(tx, await saveLoan(tx, before, { to: present(tx) }, before.borrowerId));
  await notifyOfLoan(tx, before, 'parking_ended_early', before.borrowerId);
}

/** Cancels a coming loan. A running one ends only if it is its borrower who goes. */
export async function endLoans(
  tx: ParkingTx,
  loans: LoanRow[],
  actorId: string,
  isTold = false,
): Promise<void> {
  await cancelLoans(
    tx,
    loans.filter(({ from }) => from > tx.now),
    actorId,
    isTold,
  );
  for (const loan of loans)
    if (loan.from <= tx.now && loan.borrowerId === actorId) await endRunningLoan(tx, loan);
}

/** Other requests wait while a transaction writes, and are served between batches. */
const LOANS_PER_BATCH = 5;

export const endLoansLater: Job<{ loanIds: string[]; actorId: string; isTold: boolean }> = {
  kind: 'end-loans',
  run: (ctx, { loanIds, actorId, isTold }) =>
    changeParking(ctx, async (tx) => {
      const loans = await selectUnendedLoans(tx)
        .selectAll()
        .where('id', 'in', loanIds)
        .orderBy('from')
        .execute();
      await endLoans(tx, loans, actorId, isTold);
    }),
};

/** The first few end in this transaction, and the rest just after it. Only a standing loan's first batch makes a notice. */
export async function endLoansInBatches(tx: ParkingTx, loans: LoanRow[], actorId: string): Promise<void> {
  const groups = [...groupBy(loans, ({ requestId }) => requestId).values()];
  const singles = groups.filter(({ length }) => length === 1).flat();
  const [first, ...later] = [
    ...[...batches(singles, LOANS_PER_BATCH)].map((batch) => ({ batch, isTold: false })),
    ...groups
      .filter(({ length }) => length > 1)
      .flatMap((weeks) =>
        [...batches(weeks, LOANS_PER_BATCH)].map((batch, at) => ({ batch, isTold: at > 0 })),
      ),
  ];
  await endLoans(tx, first?.batch ?? [], actorId);
  for (const { batch, isTold } of later)
    await enqueue(tx, endLoansLater, { loanIds: batch.map(({ id }) => id), actorId, isTold });
}
