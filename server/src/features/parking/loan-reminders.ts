import { LOAN_REMINDERS } from '@estate/contract';
import type { EstateTx } from '../../platform/context';
import { enqueue, type Job } from '../../platform/jobs';
import { notifyOfLoan } from './notices';
import type { LoanRow } from './tables';

/** Says nothing if the loan was cancelled or moved since, or if the moment passed while the server was down. */
export const remindOfLoan: Job<{ loanId: string; edge: 'from' | 'to'; at: number }> = {
  kind: 'remind-of-loan',
  async run(tx, { loanId, edge, at }) {
    const loan = await tx.db
      .selectFrom('loans')
      .selectAll()
      .where('id', '=', loanId)
      .executeTakeFirstOrThrow();
    if (!loan.cancelled && loan[edge] === at && at > tx.now)
      await notifyOfLoan(tx, loan, LOAN_REMINDERS[edge].kind, null);
  },
};

/** For the ends of a loan that differ from what it had before. */
export async function scheduleReminders(tx: EstateTx, loan: LoanRow, before?: LoanRow): Promise<void> {
  for (const edge of ['from', 'to'] as const) {
    const runAt = loan[edge] - LOAN_REMINDERS[edge].ahead;
    if (runAt > tx.now && loan[edge] !== before?.[edge])
      await enqueue(tx, remindOfLoan, { loanId: loan.id, edge, at: loan[edge] }, runAt);
  }
}
