import { setImmediate } from 'node:timers/promises';
import { afterCommit, type EstateTx } from '../../platform/context';
import { precompiled } from '../../platform/database/precompiled';
import { rooms } from '../../platform/realtime/realtime';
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
    const { realtime } = committed.services;
    const blockers = (await findBlockers(committed, { postId: id, authorId }))
      .filter(({ blockerId }) => tx.estate.isActive(blockerId))
      .map(({ blockerId }) => rooms.user(blockerId));
    // Writing to thousands of sockets takes a while, so the caller's own reply goes first.
    await setImmediate();
    realtime.emit(
      [rooms.estate(tx.estate.id)],
      'post',
      { change, id, counts: countsOf(post, tx.estate) },
      blockers,
    );
    realtime.emit(blockers, 'post', { change: 'responded', id });
  });
}
