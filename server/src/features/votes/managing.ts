import {
  voteInput,
  voteTimeProblem,
  type Consequence,
  type Received,
  type Vote,
  type voteApi,
} from '@estate/contract';
import { transact, type EstateContext, type MemberContext, type MemberTx } from '../../platform/context';
import { createOnce } from '../../platform/create-once';
import { found, invalidField, Refusal, validate } from '../../platform/errors';
import { newId } from '../../platform/ids';
import { enqueue } from '../../platform/jobs';
import { nextVersion, requireAgreement } from '../../platform/preconditions';
import { retractNotices } from '../../shared/notifications/notify';
import { announceVote, emitVoteChange } from './announcing';
import { getVote } from './reading';
import { lockVote, statusOf } from './rows';
import type { VoteRow } from './tables';

type Plan = Received<typeof voteApi.create>;
type Terms = Pick<VoteRow, 'title' | 'kind' | 'maxChoices' | 'opensAt' | 'closesAt'>;

function termsOf({ estate: { zone }, now }: EstateContext, plan: Plan): Terms {
  const opensAt = plan.opensAt ? zone.parse(plan.opensAt) : now;
  const closesAt = zone.parse(plan.closesAt);
  const wrong = voteTimeProblem(opensAt, closesAt, now);
  if (wrong) throw invalidField(...wrong);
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
      .values({
        ...terms,
        id,
        estateId: tx.estate.id,
        announced: 'draft',
        ballotCount: 0,
        abstained: null,
        version: 1,
      })
      .execute();
    await addOptions(tx, id, plan.options);
    await schedule(tx, id, terms);
  });
  return getVote(ctx, voteId);
}

export async function editVote(
  ctx: MemberContext,
  { id, version, ...changes }: Received<typeof voteApi.patch>,
): Promise<Vote> {
  await transact(ctx, async (tx) => {
    const row = found(await lockVote(tx, id));
    if (statusOf(row, tx.now) !== 'draft') throw new Refusal('vote_frozen');
    const next = nextVersion(row, version);
    const plan = validate(voteInput, { ...(await getVote(tx, id)), ...changes });
    const terms = termsOf(tx, plan);
    await tx.db
      .updateTable('votes')
      .set({ ...terms, version: next })
      .where('id', '=', id)
      .execute();
    if (changes.options) {
      await tx.db.deleteFrom('voteOptions').where('voteId', '=', id).execute();
      await addOptions(tx, id, plan.options);
    }
    await schedule(tx, id, terms);
  });
  return getVote(ctx, id);
}

/** It depends on whether the vote has opened, not on its ballots, whose number is hidden until the close. */
function consequencesOfRemoving({ estate, now }: EstateContext, vote: VoteRow): Consequence[] {
  if (statusOf(vote, now) === 'draft') return [];
  const window = estate.zone.formatWindow({ from: vote.opensAt, to: vote.closesAt });
  return [{ effect: 'ballots_deleted', id: vote.id, person: null, window }];
}

export function removeVote(
  ctx: MemberContext,
  { id, agreement }: Received<typeof voteApi.remove>,
): Promise<void> {
  return transact(ctx, async (tx) => {
    const vote = found(await lockVote(tx, id));
    await tx.db.deleteFrom('votes').where('id', '=', id).execute();
    await retractNotices(tx, 'itemId', id);
    await emitVoteChange(tx);
    requireAgreement(tx, agreement, consequencesOfRemoving(tx, vote));
  });
}
