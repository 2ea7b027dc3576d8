// Signing in with another address, or through a provider that has moved, makes a second account. The
// operator's commands clear such a spare account out of the way of the real one.
import type { Db } from '../../platform/database/tables';
import { jobRow, type Job } from '../../platform/jobs';
import { eraseAccount } from './profile';

/** What an account has to lose. Only a member can write anything, and what they wrote outlasts leaving. */
export type Claim = { kind: 'none' } | { kind: 'applicant' | 'member'; estateId: string };

export async function claimOf(db: Db, userId: string): Promise<Claim> {
  const memberships = await db
    .selectFrom('memberships')
    .select(['estateId', 'status', 'joinedAt'])
    .where('userId', '=', userId)
    .execute();
  const joined = memberships.find(({ joinedAt }) => joinedAt !== null);
  if (joined) return { kind: 'member', estateId: joined.estateId };
  const waiting = memberships.find(({ status }) => status === 'pending');
  return waiting ? { kind: 'applicant', estateId: waiting.estateId } : { kind: 'none' };
}

export const eraseSpareAccount: Job<{ userId: string }> = {
  kind: 'erase-spare-account',
  run: (tx, { userId }) => eraseAccount(tx, userId),
};

/**
 * Signs an account out, and frees its address and its subject at once. A command cannot reach the features
 * or the sockets, so the server erases the rest, in a job of the real account's estate.
 */
export async function retireAccount(db: Db, userId: string, estateId: string): Promise<void> {
  await db.deleteFrom('sessions').where('userId', '=', userId).execute();
  await db.updateTable('users').set({ authSubject: null, email: null }).where('id', '=', userId).execute();
  await db
    .insertInto('jobs')
    .values(jobRow(eraseSpareAccount, { userId }, { estateId, now: Date.now(), runAt: 0 }))
    .execute();
}
