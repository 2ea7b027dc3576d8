import { links, type VoteStatus } from '@estate/contract';
import type { EstateTx } from '../../platform/context';
import type { Job } from '../../platform/jobs';
import { emitChangeToEstate } from '../../platform/realtime/realtime';
import { emitToAdmins } from '../memberships/changes';
import { enqueueForEveryone } from '../../shared/notifications/fan-out';
import { notify } from '../../shared/notifications/notify';
import { storeText } from '../../shared/people/stored-text';
import { countAbstainers, lockVote, statusOf } from './rows';
import type { VoteRow } from './tables';

export async function emitVoteChange(tx: EstateTx): Promise<void> {
  emitChangeToEstate(tx, { topic: 'votes' });
  await emitToAdmins(tx, tx.estate.id);
}

/** Tells some of the members, unless the vote has since gone or moved on. */
export const notifyOfVote: Job<{ id: string; status: VoteStatus; userIds: string[] }> = {
  kind: 'notify-of-vote',
  async run(tx, { id, status, userIds }) {
    const vote = await lockVote(tx, id);
    if (!vote || statusOf(vote, tx.now) !== status) return;
    await notify(tx, userIds, {
      kind: status === 'closed' ? 'vote_closed' : 'vote_opened',
      actorId: null,
      preview: storeText({ text: vote.title, mentions: [] }),
      link: links.vote(id),
      sourceId: `${id}:${status}`,
      itemId: id,
    });
  },
};

async function settleTurnout(tx: EstateTx, vote: VoteRow): Promise<void> {
  const abstained = await countAbstainers(tx, vote);
  await tx.db.updateTable('votes').set({ abstained }).where('id', '=', vote.id).execute();
  await tx.db.deleteFrom('erasedVoters').where('voteId', '=', vote.id).execute();
}

/**
 * Announces whatever is news when it runs, so a job left from before an edit does nothing. `openerId` is
 * the admin who opened the vote by hand, to whom its opening is no news.
 */
export const announceVote: Job<{ id: string; openerId?: string }> = {
  kind: 'announce-vote',
  async run(tx, { id, openerId }) {
    const vote = await lockVote(tx, id);
    if (!vote) return;
    const status = statusOf(vote, tx.now);
    if (status === vote.announced) return;

    await tx.db.updateTable('votes').set({ announced: status }).where('id', '=', id).execute();
    if (status === 'closed') await settleTurnout(tx, vote);
    await enqueueForEveryone(tx, notifyOfVote, { id, status }, status === 'closed' ? undefined : openerId);
    await emitVoteChange(tx);
  },
};
