import { hashSecret } from '../../platform/access/sessions';
import type { Context, Tx, UserContext } from '../../platform/context';

/**
 * Whoever deletes their account and signs in again is a new user. An election's ballot cannot be taken
 * back out of the counts, so until the close it leaves this mark, which only that sign-in can match.
 */
export function voterHash(voteId: string, authSubject: string | null): string {
  return hashSecret(`${voteId} ${authSubject}`);
}

export async function erasedVoterHashes({ db }: Context, voteIds: string[]): Promise<Set<string>> {
  const rows = await db.selectFrom('erasedVoters').select('mark').where('voteId', 'in', voteIds).execute();
  return new Set(rows.map(({ mark }) => mark));
}

async function subjectOf({ db }: Context, userId: string): Promise<string | null> {
  const user = db.selectFrom('users').select('authSubject').where('id', '=', userId);
  return (await user.executeTakeFirstOrThrow()).authSubject;
}

/** Those of the votes in which the caller voted with an account that they have since deleted. */
export async function votedBeforeErasure(ctx: UserContext, voteIds: string[]): Promise<string[]> {
  const marks = await erasedVoterHashes(ctx, voteIds);
  if (marks.size === 0) return [];
  const subject = await subjectOf(ctx, ctx.userId);
  return voteIds.filter((id) => marks.has(voterHash(id, subject)));
}

/** Their votes stay counted. What goes is the record that this user voted and, in a poll, how. */
export async function eraseVoter(tx: Tx, userId: string): Promise<void> {
  const { db } = tx;
  // The update changes nothing. It keeps a vote from closing, and dropping its marks, before this one is in.
  const stillOpen = await db
    .updateTable('votes')
    .set((row) => ({ announced: row.ref('announced') }))
    .where('id', 'in', db.selectFrom('ballots').select('voteId').where('userId', '=', userId))
    .where('announced', '<>', 'closed')
    .returning('id')
    .execute();
  const subject = await subjectOf(tx, userId);
  const marks = stillOpen.map(({ id }) => ({ voteId: id, mark: voterHash(id, subject) }));
  if (marks.length > 0) await db.insertInto('erasedVoters').values(marks).execute();
  await db.deleteFrom('ballots').where('userId', '=', userId).execute();
}
