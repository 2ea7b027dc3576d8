import { MINUTE, windowProblem, type Interval } from '@estate/contract';
import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import {
  transact,
  type EstateContext,
  type EstateTx,
  type MemberContext,
  type MemberTx,
  type Tx,
} from '../../platform/context';
import type { Tables } from '../../platform/database/tables';
import { found, invalidField } from '../../platform/errors';
import { emitChangeToEstate } from '../../platform/realtime/realtime';
import { retractNotices } from '../../shared/notifications/notify';
import type { LoanRow, OfferRow, RequestRow, SpotRow } from './tables';

/** Parking counts in whole seconds, as its times are sent, so a time that was read can be sent back. */
export function present({ now }: EstateContext): number {
  return now - (now % 1000);
}

/** What is left of a stretch. */
export function fromNow(ctx: EstateContext, { from, to }: Interval): Interval {
  return { from: Math.max(from, present(ctx)), to };
}

export function checkWindow(ctx: EstateContext, window: Interval): Interval {
  const { zone } = ctx.estate;
  const clocksGoBackBy = Math.max(0, zone.offsetAt(window.from) - zone.offsetAt(window.to)) * MINUTE;
  const problem = windowProblem(window, ctx.now, clocksGoBackBy);
  if (problem) throw invalidField(problem.field, problem);
  return window;
}

/** A transaction after which every open parking screen of the estate refreshes. */
export function changeParking<Ctx extends EstateContext, Result>(
  ctx: Ctx,
  work: (tx: Ctx & Tx) => Promise<Result>,
): Promise<Result> {
  return transact(ctx, async (tx) => {
    const result = await work(tx);
    emitChangeToEstate(tx, { topic: 'parking' });
    return result;
  });
}

export async function spotRow({ db, estate }: EstateContext, id: string): Promise<SpotRow> {
  return found(
    await db
      .selectFrom('spots')
      .selectAll()
      .where('id', '=', id)
      .where('estateId', '=', estate.id)
      .executeTakeFirst(),
  );
}

export function findOffer({ db, estate }: EstateContext, id: string): Promise<OfferRow | undefined> {
  return db
    .selectFrom('offers')
    .selectAll()
    .where('id', '=', id)
    .where('estateId', '=', estate.id)
    .executeTakeFirst();
}

export async function offerRow(ctx: EstateContext, id: string): Promise<OfferRow> {
  return found(await findOffer(ctx, id));
}

/** To anyone but its two people, a loan does not exist. */
export async function ownLoan({ db, estate, userId }: MemberContext, id: string): Promise<LoanRow> {
  const loans = db.selectFrom('loans').selectAll().where('id', '=', id).where('estateId', '=', estate.id);
  return found(
    await loans.where((eb) => eb('ownerId', '=', userId).or('borrowerId', '=', userId)).executeTakeFirst(),
  );
}

/** Whatever changes a spot's offers or loans holds the spot first, and reads after. That is the overlap guard. */
export async function lockSpot({ db, estate }: EstateTx, id: string): Promise<SpotRow> {
  const lock = db.updateTable('spots').set((eb) => ({ released: eb.ref('released') }));
  return found(
    await lock.where('id', '=', id).where('estateId', '=', estate.id).returningAll().executeTakeFirst(),
  );
}

export async function lockOffer(tx: EstateTx, id: string): Promise<OfferRow> {
  await lockSpot(tx, (await offerRow(tx, id)).spotId);
  return offerRow(tx, id);
}

export async function lockLoan(tx: MemberTx, id: string): Promise<LoanRow> {
  await lockSpot(tx, (await ownLoan(tx, id)).spotId);
  return ownLoan(tx, id);
}

/** Held after the spot, so that two owners cannot both fulfil it. */
export async function lockRequest({ db, estate }: EstateTx, id: string): Promise<RequestRow> {
  const lock = db.updateTable('parkingRequests').set((eb) => ({ status: eb.ref('status') }));
  return found(
    await lock.where('id', '=', id).where('estateId', '=', estate.id).returningAll().executeTakeFirst(),
  );
}

export async function setRequestStatus(
  { db }: EstateContext,
  id: string,
  status: RequestRow['status'],
  loanId: string | null = null,
): Promise<void> {
  await db.updateTable('parkingRequests').set({ status, loanId }).where('id', '=', id).execute();
}

/** Withdraws those open requests that fit, and takes back what was said of them. */
export async function withdrawRequests(
  tx: EstateTx,
  fits: (eb: ExpressionBuilder<Tables, 'parkingRequests'>) => Expression<SqlBool>,
): Promise<void> {
  const withdrawn = await tx.db
    .updateTable('parkingRequests')
    .set({ status: 'withdrawn' })
    .where('status', '=', 'open')
    .where(fits)
    .returning('id')
    .execute();
  for (const { id } of withdrawn) await retractNotices(tx, 'itemId', id);
}

/** Whether the caller and the other person have a loan of this offer that has not ended. */
export async function isLentBetween(
  { db, userId, now }: MemberContext,
  offerId: string,
  otherId: string,
): Promise<boolean> {
  const loans = db
    .selectFrom('loans')
    .select('id')
    .where('offerId', '=', offerId)
    .where('cancelled', '=', 0)
    .where('to', '>', now);
  return (await loans.where('borrowerId', 'in', [userId, otherId]).executeTakeFirst()) !== undefined;
}
