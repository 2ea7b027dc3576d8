import { totalPrice, type Loan, type loanApi, type Page, type Received } from '@estate/contract';
import { sql, type SelectQueryBuilder } from 'kysely';
import { requireOwner } from '../../platform/access/sessions';
import type { EstateContext, MemberContext } from '../../platform/context';
import type { Tables } from '../../platform/database/tables';
import { found, Refusal } from '../../platform/errors';
import { cursorParts, toPage } from '../../platform/paging';
import { selectOwnOffers } from './offer-rows';
import { describeSpot } from './spot-reads';
import type { LoanRow } from './tables';
import { fromWeeklyColumns } from './weekly';

export function statusOfLoan({ now }: EstateContext, { cancelled, to }: LoanRow): Loan['status'] {
  if (cancelled) return 'cancelled';
  return to <= now ? 'finished' : 'confirmed';
}

export function requireRunning(ctx: EstateContext, loan: LoanRow): void {
  if (statusOfLoan(ctx, loan) !== 'confirmed' || loan.from > ctx.now) throw new Refusal('loan_not_running');
}

/** Loans that are running or still to come. */
export function selectUnendedLoans({ db, now }: EstateContext): SelectQueryBuilder<Tables, 'loans', object> {
  return db.selectFrom('loans').where('cancelled', '=', 0).where('to', '>', now);
}

/** To anyone but its borrower and the spot's owners, a loan does not exist. */
export function selectOwnLoans({
  db,
  estate,
  userId,
}: MemberContext): SelectQueryBuilder<Tables, 'loans', object> {
  const ids = db.selectFrom('loans').select('id');
  // With one `or` of all three, PostgreSQL would read every loan.
  const ownIds = ids
    .where((eb) => eb('borrowerId', '=', userId).or('ownerId', '=', userId))
    .unionAll(ids.where('offerId', 'in', selectOwnOffers(db, userId)));
  return db.selectFrom('loans').where('estateId', '=', estate.id).where('id', 'in', ownIds);
}

export async function ownLoan(ctx: MemberContext, id: string): Promise<LoanRow> {
  return found(await selectOwnLoans(ctx).selectAll().where('id', '=', id).executeTakeFirst());
}

export async function borrowedLoan(ctx: MemberContext, id: string): Promise<LoanRow> {
  const loan = await ownLoan(ctx, id);
  requireOwner(ctx, loan.borrowerId);
  return loan;
}

/** Whether the caller and the other person have a loan of this offer that has not ended. */
export async function isLentBetween(ctx: MemberContext, offerId: string, otherId: string): Promise<boolean> {
  const loans = selectUnendedLoans(ctx).select('id').where('offerId', '=', offerId);
  return (await loans.where('borrowerId', 'in', [ctx.userId, otherId]).executeTakeFirst()) !== undefined;
}

async function describeLoans(ctx: MemberContext, loans: LoanRow[]): Promise<Loan[]> {
  if (loans.length === 0) return [];
  const { estate } = ctx;
  const rows = await ctx.db
    .selectFrom('loans')
    .innerJoin('offers', 'offers.id', 'loans.offerId')
    .innerJoin('spots', 'spots.id', 'offers.spotId')
    .innerJoin('parkingRequests as request', 'request.id', 'loans.requestId')
    .selectAll('spots')
    .select(['loans.id as loanId', 'request.weeklyDays', 'request.weeklyStart', 'request.weeklyEnd'])
    .where(
      'loans.id',
      'in',
      loans.map(({ id }) => id),
    )
    .execute();
  const byLoan = new Map(rows.map((row) => [row.loanId, row]));

  return loans.map((loan) => {
    const spot = byLoan.get(loan.id) as (typeof rows)[number];
    const status = statusOfLoan(ctx, loan);
    const whileConfirmed = (secret: string | null): string | null => (status === 'confirmed' ? secret : null);
    const { id, offerId, requestId, plate, phoneOwnerId, pricePerDayMinor, version } = loan;
    const ownerPhone = whileConfirmed(loan.ownerPhone);
    return {
      id,
      offerId,
      requestId,
      ...estate.zone.formatWindow(loan),
      status,
      started: !loan.cancelled && loan.from <= ctx.now,
      owner: estate.person(loan.ownerId),
      borrower: estate.person(loan.borrowerId),
      spotLabel: spot.label,
      spot: describeSpot(spot),
      directions: whileConfirmed(spot.directions),
      plate,
      ownerPhone,
      phoneOwner: ownerPhone && phoneOwnerId ? estate.person(phoneOwnerId) : null,
      borrowerPhone: whileConfirmed(loan.borrowerPhone),
      pricePerDayMinor,
      totalMinor: totalPrice(pricePerDayMinor, loan),
      anotherCar: loan.anotherCar === 1,
      weekly: fromWeeklyColumns(spot),
      thanked: loan.thanked === 1,
      version,
    };
  });
}

export async function getLoan(ctx: MemberContext, id: string): Promise<Loan> {
  return (await describeLoans(ctx, [await ownLoan(ctx, id)]))[0] as Loan;
}

export async function listLoans(
  ctx: MemberContext,
  { cursor, limit, ...filter }: Received<typeof loanApi.list>,
): Promise<Page<Loan>> {
  const offset = Number(cursorParts(cursor, 'number')[0] ?? 0);
  const isComing = sql<boolean>`(cancelled = 0 and "to" > ${ctx.now})`;
  const rows = await selectOwnLoans(ctx)
    .selectAll()
    .where((eb) => eb.and(filter))
    .orderBy(isComing, 'desc')
    .orderBy(sql`case when ${isComing} then "from" else -"from" end`)
    .orderBy('id')
    .limit(limit + 1)
    .offset(offset)
    .execute();
  const { items, nextCursor } = toPage(rows, limit, () => String(offset + limit));
  return { items: await describeLoans(ctx, items), nextCursor };
}
