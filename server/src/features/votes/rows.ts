import type { VoteStatus } from '@estate/contract';
import type { Context, EstateTx } from '../../platform/context';
import { voterHashes, erasedVoterHashes } from './erasure';
import type { OptionRow, VoteRow } from './tables';

/** A request can wait for the row while the vote moves on, so what has since happened outranks its clock. */
export function statusOf(vote: VoteRow, now: number): VoteStatus {
  if (now >= vote.closesAt || vote.announced === 'closed') return 'closed';
  return now >= vote.opensAt || vote.announced === 'open' || vote.ballotCount > 0 ? 'open' : 'draft';
}

/** Ballots, edits and announcements of one vote take turns behind this update. */
export function lockVote({ db, estate }: EstateTx, id: string): Promise<VoteRow | undefined> {
  return db
    .updateTable('votes')
    .set({ estateId: estate.id })
    .where('id', '=', id)
    .where('estateId', '=', estate.id)
    .returningAll()
    .executeTakeFirst();
}

export function optionsOf({ db }: Context, voteIds: string[]): Promise<OptionRow[]> {
  return db
    .selectFrom('voteOptions')
    .selectAll()
    .where('voteId', 'in', voteIds)
    .orderBy('position')
    .execute();
}

export async function countAbstainers(ctx: Context, vote: VoteRow): Promise<number> {
  const withNoBallot = await ctx.db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .leftJoin('ballots', (join) =>
      join.onRef('ballots.userId', '=', 'memberships.userId').on('ballots.voteId', '=', vote.id),
    )
    .select(['authSubject', 'email'])
    .where('estateId', '=', vote.estateId)
    .where('status', '=', 'active')
    .where('ballots.userId', 'is', null)
    .execute();
  const marks = await erasedVoterHashes(ctx, [vote.id]);
  if (marks.size === 0) return withNoBallot.length;
  return withNoBallot.filter((user) => !voterHashes(vote.id, user).some((mark) => marks.has(mark))).length;
}
