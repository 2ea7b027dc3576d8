import { hashSecret } from '../../platform/access/sessions';
import type { Context, Tx, UserContext } from '../../platform/context';
import type { Tables } from '../../platform/database/tables';

type SignIns = Pick<Tables['users'], 'authSubject' | 'email'>;

/**
 * Whoever deletes their account and signs in again is a new user. An election's ballot cannot be taken
 * back out of the counts, so until the close it leaves these marks, which only that sign-in or that
 * e-mail address can match.
 */
export function voterHashes(voteId: string, { authSubject, email }: SignIns): string[] {
  return [authSubject, email].flatMap((name) => (name ? hashSecret(`${voteId} ${name}`) : []));
}

export async function erasedVoterHashes({ db }: Context, voteIds: string[]): Promise<Set<string>> {
  const rows = await db.selectFrom('erasedVoters').select('mark').where('voteId', 'in', voteIds).execute();
  return new Set(rows.map(({ mark }) => mark));
}

function signInsOf({ db }: Context, userId: string): Promise<SignIns> {
  return db
    .selectFrom('users')
    .select(['authSubject', 'email'])
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
}

/** Those of the votes in which the caller voted with an account that they have since deleted. */
export async function votedBeforeErasure(ctx: UserContext, voteIds: string[]): Promise<string[]> {
  const marks = await erasedVoterHashes(ctx, voteIds);
  if (marks.size === 0) return [];
  const signIns = await signInsOf(ctx, ctx.userId);
  return voteIds.filter((id) => voterHashes(id, signIns).some((mark) => marks.has(mark)));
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
  const signIns = await signInsOf(tx, userId);
  const marks = stillOpen.flatMap(({ id }) => voterHashes(id, signIns).map((mark) => ({ voteId: id, mark })));
  if (marks.length > 0)
    await db
      .insertInto('erasedVoters')
      .values(marks)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  await db.deleteFrom('ballots').where('userId', '=', userId).execute();
}
