import type { Received, Vote, voteApi } from '@estate/contract';
import { sql } from 'kysely';
import { lockMembership } from '../../platform/access/sessions';
import { transact, type MemberContext, type MemberTx } from '../../platform/context';
import { found, invalidField, Refusal } from '../../platform/errors';
import { emitToUsers } from '../../platform/realtime/realtime';
import { votedBeforeErasure } from './erasure';
import { getVote } from './reading';
import { lockVote, optionsOf, statusOf } from './rows';
import type { VoteRow } from './tables';

async function recordVoter(tx: MemberTx, vote: VoteRow): Promise<void> {
  const status = statusOf(vote, tx.now);
  if (status !== 'open') throw new Refusal(status === 'draft' ? 'vote_not_open' : 'vote_over');
  if ((await votedBeforeErasure(tx, [vote.id])).length > 0) throw new Refusal('already_voted');
  await tx.db
    .insertInto('ballots')
    .values({ voteId: vote.id, userId: tx.userId })
    .onConflict((conflict) => conflict.doNothing())
    .returning('voteId')
    .executeTakeFirstOrThrow(() => new Refusal('already_voted'));
}

async function checkChoices(tx: MemberTx, vote: VoteRow, optionIds: string[]): Promise<void> {
  if (optionIds.length > vote.maxChoices)
    throw invalidField('optionIds', { problem: 'too_many', limit: vote.maxChoices });
  const offered = new Set((await optionsOf(tx, [vote.id])).map(({ id }) => id));
  if (!optionIds.every((id) => offered.has(id))) throw invalidField('optionIds', { problem: 'invalid' });
}

async function countChoices(
  { db, userId }: MemberContext,
  vote: VoteRow,
  optionIds: string[],
): Promise<void> {
  // Every option is rewritten, chosen or not. PostgreSQL moves an updated row and stamps it with the
  // transaction's id, which the voter's row in `ballots` carries too.
  await db
    .updateTable('voteOptions')
    .set({ count: sql`count + case when id in (${sql.join(optionIds)}) then 1 else 0 end` })
    .where('voteId', '=', vote.id)
    .execute();
  await db
    .updateTable('votes')
    .set({ ballotCount: vote.ballotCount + 1 })
    .where('id', '=', vote.id)
    .execute();
  if (vote.kind === 'poll') {
    await db
      .insertInto('pollChoices')
      .values(optionIds.map((optionId) => ({ voteId: vote.id, userId, optionId })))
      .execute();
  }
}

export async function castBallot(
  ctx: MemberContext,
  { id, optionIds }: Received<typeof voteApi.castBallot>,
): Promise<Vote> {
  await transact(ctx, async (tx) => {
    await lockMembership(tx);
    const vote = found(await lockVote(tx, id));
    await recordVoter(tx, vote);
    await checkChoices(tx, vote, optionIds);
    await countChoices(tx, vote, optionIds);
    emitToUsers(tx, [tx.userId], 'changed', { topic: 'votes' });
  });
  return getVote(ctx, id);
}
