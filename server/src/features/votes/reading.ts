import type { Page, Vote } from '@estate/contract';
import { groupBy } from '../../platform/collections';
import type { MemberContext } from '../../platform/context';
import { found, Refusal } from '../../platform/errors';
import { cursorParts, toPage, type Paging } from '../../platform/paging';
import { votedBeforeErasure } from './erasure';
import { tally } from './results';
import { countAbstainers, optionsOf, statusOf } from './rows';
import type { VoteRow } from './tables';

/** The one way out for counts, which it lets through only once a vote has closed. */
async function describeVotes(ctx: MemberContext, votes: VoteRow[]): Promise<Vote[]> {
  if (votes.length === 0) return [];
  const { db, userId, estate, now } = ctx;
  const ids = votes.map(({ id }) => id);
  const ownChoices = await db
    .selectFrom('ballots')
    .leftJoin('pollChoices', (join) =>
      join
        .onRef('pollChoices.userId', '=', 'ballots.userId')
        .onRef('pollChoices.voteId', '=', 'ballots.voteId'),
    )
    .select(['ballots.voteId', 'optionId'])
    .where('ballots.userId', '=', userId)
    .where('ballots.voteId', 'in', ids)
    .execute();
  const voted = new Set([...ownChoices.map(({ voteId }) => voteId), ...(await votedBeforeErasure(ctx, ids))]);
  const chosen = new Set(ownChoices.map(({ optionId }) => optionId));
  const optionsByVote = groupBy(await optionsOf(ctx, ids), ({ voteId }) => voteId);

  async function describe(vote: VoteRow): Promise<Vote> {
    const { id, title, kind, maxChoices, ballotCount, abstained, version } = vote;
    const options = optionsByVote.get(id) ?? [];
    const status = statusOf(vote, now);
    return {
      id,
      title,
      kind,
      maxChoices,
      status,
      version,
      opensAt: estate.zone.format(vote.opensAt),
      closesAt: estate.zone.format(vote.closesAt),
      options: options.map((option) => ({ id: option.id, label: option.label })),
      hasVoted: voted.has(id),
      myOptionIds: options.map((option) => option.id).filter((optionId) => chosen.has(optionId)),
      // Abstainers are counted here only in the seconds before the closing job stores them.
      results:
        status === 'closed'
          ? tally(options, ballotCount, abstained ?? (await countAbstainers(ctx, vote)))
          : null,
    };
  }
  return Promise.all(votes.map(describe));
}

export async function getVote(ctx: MemberContext, id: string): Promise<Vote> {
  const rows = await ctx.db
    .selectFrom('votes')
    .selectAll()
    .where('id', '=', id)
    .where('estateId', '=', ctx.estate.id)
    .execute();
  const vote = found((await describeVotes(ctx, rows))[0]);
  if (vote.status === 'draft' && ctx.role !== 'admin') throw new Refusal('not_found');
  return vote;
}

/** The last to close comes first, which puts every open vote above every closed one. */
export async function listVotes(
  ctx: MemberContext,
  { cursor, limit }: Paging,
  { withDrafts }: { withDrafts: boolean },
): Promise<Page<Vote>> {
  const [closesAt, id] = cursorParts(cursor, 'number.id');
  let query = ctx.db.selectFrom('votes').selectAll().where('estateId', '=', ctx.estate.id);
  if (!withDrafts) query = query.where('opensAt', '<=', ctx.now);
  if (id) query = query.where((eb) => eb(eb.refTuple('closesAt', 'id'), '<', eb.tuple(Number(closesAt), id)));
  const rows = await query
    .orderBy('closesAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  const { items, nextCursor } = toPage(rows, limit, (row) => `${row.closesAt}.${row.id}`);
  return { items: await describeVotes(ctx, items), nextCursor };
}
