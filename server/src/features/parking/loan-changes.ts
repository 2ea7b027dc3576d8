import { loanApi, type Loan, type Received } from '@estate/contract';
import { requireOwner } from '../../platform/access/sessions';
import type { MemberContext } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import { nextVersion } from '../../platform/preconditions';
import { emitToUsers } from '../../platform/realtime/realtime';
import { cancelLoans, endRunningLoan, noteLoan, partiesTo } from './loan-ending';
import { getLoan, ownLoan, requireRunning, statusOfLoan } from './loan-reads';
import { notifyOfLoan, notifyOfOccupiedSpot } from './notices';
import type { LoanRow } from './tables';
import { actOnParking, type MemberParkingTx } from './transaction';

async function changeLoan(
  ctx: MemberContext,
  id: string,
  change: (tx: MemberParkingTx, loan: LoanRow) => Promise<unknown>,
): Promise<Loan> {
  await actOnParking(ctx, async (tx) => {
    const loan = await ownLoan(tx, id);
    await change(tx, loan);
    await noteLoan(tx, loan);
  });
  return getLoan(ctx, id);
}

export function cancelLoan(
  ctx: MemberContext,
  { id, following }: Received<typeof loanApi.cancel>,
): Promise<Loan> {
  return changeLoan(ctx, id, async (tx, loan) => {
    const weeks = tx.db
      .selectFrom('loans')
      .selectAll()
      .where('requestId', '=', loan.requestId)
      .where('cancelled', '=', 0);
    const coming = await (following ? weeks.where('from', '>=', loan.from) : weeks.where('id', '=', id))
      .where('from', '>', tx.now)
      .orderBy('from')
      .execute();
    if (coming.length === 0)
      throw new Refusal(statusOfLoan(tx, loan) === 'confirmed' ? 'loan_started' : 'loan_over');
    await cancelLoans(tx, coming, tx.userId);
  });
}

export function endEarly(ctx: MemberContext, id: string): Promise<Loan> {
  return changeLoan(ctx, id, async (tx, loan) => {
    requireOwner(tx, loan.borrowerId);
    requireRunning(tx, loan);
    await endRunningLoan(tx, loan);
  });
}

export async function editLoan(
  ctx: MemberContext,
  { id, plate, phone, version }: Received<typeof loanApi.edit>,
): Promise<Loan> {
  await actOnParking(ctx, async (tx) => {
    const loan = await ownLoan(tx, id);
    if (plate !== undefined) requireOwner(tx, loan.borrowerId);
    if ((plate || phone) && statusOfLoan(tx, loan) !== 'confirmed') throw new Refusal('loan_over');
    const change: Partial<LoanRow> = {};
    if (plate !== undefined) change.plate = plate || null;
    if (phone !== undefined && tx.userId === loan.borrowerId) change.borrowerPhone = phone || null;
    else if (phone !== undefined)
      Object.assign(change, { ownerPhone: phone || null, phoneOwnerId: tx.userId });
    const loans = tx.db.updateTable('loans');
    await loans
      .set({ ...change, version: nextVersion(loan, version) })
      .where('id', '=', id)
      .execute();
    // The same car comes in the other weeks of a standing loan.
    await loans
      .set((eb) => ({ ...change, version: eb('version', '+', 1) }))
      .where((eb) => eb.and({ requestId: loan.requestId, cancelled: 0 }))
      .where('id', '<>', id)
      .where('to', '>', tx.now)
      .execute();
    // A plate or a phone number shows nowhere but in the loan.
    emitToUsers(tx, await partiesTo(tx, loan), 'changed', {
      topic: 'parking',
      paths: [loanApi.list.path, loanApi.get.path],
    });
  });
  return getLoan(ctx, id);
}

export async function reportOccupied(ctx: MemberContext, id: string): Promise<void> {
  await changeLoan(ctx, id, async (tx, loan) => {
    requireOwner(tx, loan.borrowerId);
    requireRunning(tx, loan);
    await notifyOfOccupiedSpot(tx, loan);
  });
}

export function thankOwner(ctx: MemberContext, id: string): Promise<Loan> {
  return changeLoan(ctx, id, async (tx, loan) => {
    requireOwner(tx, loan.borrowerId);
    if (statusOfLoan(tx, loan) !== 'finished') throw new Refusal('loan_not_finished');
    await tx.db.updateTable('loans').set({ thanked: 1 }).where('id', '=', id).execute();
    if (!loan.thanked) await notifyOfLoan(tx, loan, 'parking_thanks', tx.userId);
  });
}
