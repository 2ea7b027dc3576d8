import type { Loan, loanApi, Page, Received } from '@estate/contract';
import { sql } from 'kysely';
import type { EstateContext, MemberContext } from '../../platform/context';
import { cursorParts, toPage } from '../../platform/paging';
import { ownLoan } from './rows';
import { describeSpot } from './spots';
import type { LoanRow } from './tables';

export function statusOfLoan({ now }: EstateContext, { cancelled, to }: LoanRow): Loan['status'] {
  if (cancelled) return 'cancelled';
  return to <= now ? 'finished' : 'confirmed';
}

async function describeLoans(ctx: MemberContext, loans: LoanRow[]): Promise<Loan[]> {
  if (loans.length === 0) return [];
  const { estate } = ctx;
  const terms = await ctx.db
    .selectFrom('offers')
    .innerJoin('spots', 'spots.id', 'offers.spotId')
    .selectAll('spots')
    .select(['offers.id as offerId', 'pricePerDayMinor'])
    .where(
      'offers.id',
      'in',
      loans.map(({ offerId }) => offerId),
    )
    .execute();
  const byOffer = new Map(terms.map((row) => [row.offerId, row]));

  return loans.map((loan) => {
    const spot = byOffer.get(loan.offerId) as (typeof terms)[number];
    const status = statusOfLoan(ctx, loan);
    return {
      id: loan.id,
      ...estate.zone.formatWindow(loan),
      offerId: loan.offerId,
      requestId: loan.requestId,
      status,
      started: !loan.cancelled && loan.from <= ctx.now,
      owner: estate.person(loan.ownerId),
      borrower: estate.person(loan.borrowerId),
      spotLabel: spot.label,
      spot: describeSpot(spot),
      directions: status === 'confirmed' ? spot.directions : null,
      plate: loan.plate,
      pricePerDayMinor: spot.pricePerDayMinor,
      thanked: loan.thanked === 1,
    };
  });
}

export async function getLoan(ctx: MemberContext, id: string): Promise<Loan> {
  return (await describeLoans(ctx, [await ownLoan(ctx, id)]))[0] as Loan;
}

export async function listLoans(
  ctx: MemberContext,
  { offerId, spotId, cursor, limit }: Received<typeof loanApi.list>,
): Promise<Page<Loan>> {
  const { db, userId, now } = ctx;
  const offset = Number(cursorParts(cursor, 'number')[0] ?? 0);
  const isComing = sql<boolean>`(cancelled = 0 and "to" > ${now})`;
  const mine = db
    .selectFrom('loans')
    .selectAll()
    .where('estateId', '=', ctx.estate.id)
    .where((eb) => eb('ownerId', '=', userId).or('borrowerId', '=', userId));
  const rows = await mine
    .where((eb) => eb.and({ offerId, spotId }))
    .orderBy(isComing, 'desc')
    .orderBy(sql`case when ${isComing} then "from" else -"from" end`)
    .orderBy('id')
    .limit(limit + 1)
    .offset(offset)
    .execute();
  const { items, nextCursor } = toPage(rows, limit, () => String(offset + limit));
  return { items: await describeLoans(ctx, items), nextCursor };
}
