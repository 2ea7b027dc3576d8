import { DAY, VOTE_SPAN_DAYS, type Received, type Vote, type voteApi } from '@estate/contract';
import { transact, type EstateContext, type MemberContext, type MemberTx } from '../../platform/context';
import { createOnce } from '../../platform/create-once';
import { found, invalidField, Refusal } from '../../platform/errors';
import { newId } from '../../platform/ids';
import { enqueue } from '../../platform/jobs';
import { retractNotices } from '../../shared/notifications/notify';
import { announceVote, emitVoteChange } from './announcing';
import { getVote } from './reading';
import { lockVote, statusOf } from './rows';
import type { VoteRow } from './tables';

type Plan = Received<typeof voteApi.create>;
type Terms = Pick<VoteRow, 'title' | 'kind' | 'maxChoices' | 'opensAt' | 'closesAt'>;

const LONGEST_SPAN = VOTE_SPAN_DAYS * DAY;

function termsOf({ estate: { zone }, now }: EstateContext, plan: Plan): Terms {
  const opensAt = plan.opensAt ? zone.parse(plan.opensAt) : now;
  const closesAt = zone.parse(plan.closesAt);
  if (closesAt <= now) throw invalidField('closesAt', { problem: 'window_past' });
  if (closesAt <= opensAt) throw invalidField('closesAt', { problem: 'window_order' });
  if (opensAt > now + LONGEST_SPAN) throw invalidField('opensAt', { problem: 'window_too_far' });
  if (closesAt > opensAt + LONGEST_SPAN)
    throw invalidField('closesAt', { problem: 'window_too_long', limit: VOTE_SPAN_DAYS });
  return { title: plan.title, kind: plan.kind, maxChoices: plan.maxChoices, opensAt, closesAt };
}

async function addOptions({ db, now }: EstateContext, voteId: string, labels: string[]): Promise<void> {
  await db
    .insertInto('voteOptions')
    .values(labels.map((label, position) => ({ id: newId(now), voteId, position, label, count: 0 })))
    .execute();
}

async function schedule(tx: MemberTx, id: string, { opensAt, closesAt }: Terms): Promise<void> {
  await enqueue(tx, announceVote, opensAt <= tx.now ? { id, openerId: tx.userId } : { id }, opensAt);
  await enqueue(tx, announceVote, { id }, closesAt);
  await emitVoteChange(tx);
}

export async function createVote(ctx: MemberContext, plan: Plan): Promise<Vote> {
  const voteId = await createOnce(ctx, 'vote', plan.clientId, async (tx, id) => {
    const terms = termsOf(tx, plan);
    await tx.db
      .insertInto('votes')
      .values({ ...terms, id, estateId: tx.estate.id, announced: 'draft', ballotCount: 0, abstained: null })
      .execute();
    await addOptions(tx, id, plan.options);
    await schedule(tx, id, terms);
  });
  return getVote(ctx, voteId);
}

export async function editVote(
  ctx: MemberContext,
  { id, ...plan }: Received<typeof voteApi.edit>,
): Promise<Vote> {
  await transact(ctx, async (tx) => {
    if (statusOf(found(await lockVote(tx, id)), tx.now) !== 'draft') throw new Refusal('vote_frozen');
    const terms = termsOf(tx, plan);
    await tx.db.updateTable('votes').set(terms).where('id', '=', id).execute();
    await tx.db.deleteFrom('voteOptions').where('voteId', '=', id).execute();
    await addOptions(tx, id, plan.options);
    await schedule(tx, id, terms);
  });
  return getVote(ctx, id);
}

export function removeVote(ctx: MemberContext, id: string): Promise<void> {
  return transact(ctx, async (tx) => {
    found(await lockVote(tx, id));
    await tx.db.deleteFrom('votes').where('id', '=', id).execute();
    await retractNotices(tx, 'itemId', id);
    await emitVoteChange(tx);
  });
}
