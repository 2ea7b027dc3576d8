import type { Loan, loanApi, Received } from '@estate/contract';
import { requireOwner } from '../../platform/access/sessions';
import type { EstateContext, EstateTx, MemberContext, MemberTx } from '../../platform/context';
import { Refusal } from '../../platform/errors';
import { getLoan, statusOfLoan } from './loans';
import { notifyFittingOwners, retractOutbid } from './matching';
import { notifyOfLoan } from './notices';
import { changeParking, lockLoan, present, withdrawRequests } from './rows';
import type { LoanRow } from './tables';

export function requireRunning(ctx: EstateContext, loan: LoanRow): void {
  if (statusOfLoan(ctx, loan) !== 'confirmed' || loan.from > ctx.now) throw new Refusal('loan_not_running');
}

export function withdrawExtensions(tx: EstateTx, loan: LoanRow): Promise<void> {
  return withdrawRequests(tx, (eb) => eb.and({ offerId: loan.offerId, extendsLoanId: loan.id }));
}

/** Frees the time of a loan that has not started, with its spot locked. Unless the borrower cancelled, their request reopens. */
export async function callOff(tx: EstateTx, loan: LoanRow, actorId: string): Promise<void> {
  await tx.db.updateTable('loans').set({ cancelled: 1 }).where('id', '=', loan.id).execute();
  const offer = tx.db.updateTable('offers').where('id', '=', loan.offerId);
  await offer.set({ takenById: null }).execute();
  await offer.set({ withdrawn: 1 }).where('forOneLoan', '=', 1).execute();
  const requests = await tx.db
    .updateTable('parkingRequests')
    .set({ status: actorId === loan.borrowerId ? 'withdrawn' : 'open', loanId: null })
    .where('requesterId', '=', loan.borrowerId)
    .where('status', '=', 'fulfilled')
    .where('loanId', '=', loan.id)
    .returningAll()
    .execute();
  await notifyOfLoan(tx, loan, 'parking_cancelled', actorId);
  await retractOutbid(tx, loan);
  for (const request of requests) {
    if (request.status === 'open' && !request.offerId) await notifyFittingOwners(tx, request, loan.ownerId);
  }
}

/** Ends a running loan now, with its spot locked. */
export async function cutShort(tx: EstateTx, loan: LoanRow): Promise<void> {
  await tx.db
    .updateTable('loans')
    .set({ to: present(tx) })
    .where('id', '=', loan.id)
    .execute();
  await withdrawExtensions(tx, loan);
  await notifyOfLoan(tx, loan, 'parking_ended_early', loan.borrowerId);
}

async function changeLoan(
  ctx: MemberContext,
  id: string,
  change: (tx: MemberTx, loan: LoanRow) => Promise<unknown>,
): Promise<Loan> {
  await changeParking(ctx, async (tx) => change(tx, await lockLoan(tx, id)));
  return getLoan(ctx, id);
}

export function cancelLoan(ctx: MemberContext, id: string): Promise<Loan> {
  return changeLoan(ctx, id, async (tx, loan) => {
    if (statusOfLoan(tx, loan) !== 'confirmed') throw new Refusal('loan_over');
    if (loan.from <= tx.now) throw new Refusal('loan_started');
    await callOff(tx, loan, tx.userId);
  });
}

export function endEarly(ctx: MemberContext, id: string): Promise<Loan> {
  return changeLoan(ctx, id, async (tx, loan) => {
    requireOwner(tx, loan.borrowerId);
    requireRunning(tx, loan);
    await cutShort(tx, loan);
  });
}

export function setPlate(
  ctx: MemberContext,
  { id, plate }: Received<typeof loanApi.setPlate>,
): Promise<Loan> {
  return changeLoan(ctx, id, async (tx, loan) => {
    requireOwner(tx, loan.borrowerId);
    if (plate && statusOfLoan(tx, loan) !== 'confirmed') throw new Refusal('loan_over');
    await tx.db
      .updateTable('loans')
      .set({ plate: plate || null })
      .where('id', '=', id)
      .execute();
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
