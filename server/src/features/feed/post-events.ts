import { postApi } from '@estate/contract';
import { afterCommit, type EstateTx, type Tx } from '../../platform/context';
import { precompiled } from '../../platform/database/precompiled';
import { emitToEstate, emitToUsers } from '../../platform/realtime/realtime';
import { countsOf } from './describe-post';
import type { PostRow } from './tables';

const findBlockers = precompiled((db, { postId, authorId }: { postId: string; authorId: string }) => {
  const responders = db
    .selectFrom('reactions')
    .select('userId')
    .where('postId', '=', postId)
    .union(db.selectFrom('comments').select('authorId as userId').where('postId', '=', postId));
  return db
    .selectFrom('blocks')
    .select('blockerId')
    .distinct()
    .where((eb) => eb('blockedId', 'in', responders).or('blockedId', '=', authorId));
});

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
