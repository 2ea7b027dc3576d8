import { links } from '@estate/contract';
import type { EstateContext } from '../../platform/context';
import type { Job } from '../../platform/jobs';
import { tellEstate } from '../../platform/realtime/realtime';
import { tellAdmins } from '../memberships/changes';
import { notify } from '../notifications/notify';
import { storeText } from '../people/stored-text';
import { countAbstainers, lockVote, statusOf } from './rows';

export async function tellOfVotes(tx: EstateContext): Promise<void> {
  tellEstate(tx, 'changed', { topic: 'votes' });
  await tellAdmins(tx, tx.estate.id);
}

/** Announces whatever is news when it runs, so a job left from before an edit does nothing. */
export const announceVote: Job<{ id: string }> = {
  kind: 'announce-vote',
  async run(tx, { id }) {
    const vote = await lockVote(tx, id);
    if (!vote) return;
    const status = statusOf(vote, tx.now);
    if (status === vote.announced) return;

    const isClosed = status === 'closed';
    await tx.db
      .updateTable('votes')
      .set({ announced: status, abstained: isClosed ? await countAbstainers(tx, vote) : null })
      .where('id', '=', id)
      .execute();
    await notify(
      tx,
      tx.estate.members.map((member) => member.id),
      {
        kind: isClosed ? 'vote_closed' : 'vote_opened',
        actorId: null,
        preview: storeText({ text: vote.title, mentions: [] }),
        link: links.vote(id),
        sourceId: `${id}:${status}`,
        itemId: id,
      },
    );
    await tellOfVotes(tx);
  },
};
