import { postApi } from '@estate/contract';
import { afterCommit, type EstateTx, type Tx } from '../../platform/context';
import { precompiled } from '../../platform/database/precompiled';
import { emitToEstate, emitToUsers } from '../../platform/realtime/realtime';
import { countsOf } from './describe-post';
import type { PostRow } from './tables';

/** It starts from the blocks, which are few, since a thread can be long. */
const findBlockers = precompiled((db, { postId, authorId }: { postId: string; authorId: string }) =>
  db
    .selectFrom('blocks')
    .select('blockerId')
    .distinct()
    .where(({ eb, or, exists, selectFrom }) =>
      or([
        eb('blockedId', '=', authorId),
        exists(
          selectFrom('reactions')
            .select('postId')
            .where('postId', '=', postId)
            .whereRef('userId', '=', 'blockedId'),
        ),
        exists(
          selectFrom('comments')
            .select('postId')
            .where('postId', '=', postId)
            .whereRef('authorId', '=', 'blockedId'),
        ),
      ]),
    ),
);

/** Sends a post's new counts to the estate. Whoever has blocked someone in it is told to fetch their own. */
export function emitCounts(tx: EstateTx, change: 'reacted' | 'commented', post: PostRow): void {
  const { id, authorId } = post;
  afterCommit(tx, async (committed) => {
    const { estate } = tx;
    const blockers = await findBlockers(committed, { postId: id, authorId });
    const blockerIds = blockers.map(({ blockerId }) => blockerId).filter(estate.isActive);
    emitToEstate(
      { ...committed, estate },
      'post',
      { change, id, counts: countsOf(post, estate) },
      blockerIds,
    );
    emitToUsers(committed, blockerIds, 'post', { change: 'responded', id });
  });
}

const OWN_VIEWS = [postApi.list.path, postApi.important.path, postApi.get.path];

/** Tells these readers' apps that what is their own in a post has changed, such as a reaction or following it. */
export function emitOwnView(tx: Tx, userIds: string[]): void {
  emitToUsers(tx, userIds, 'changed', { topic: 'posts', paths: OWN_VIEWS });
}
