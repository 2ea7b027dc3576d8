import { links } from '@estate/contract';
import { groupBy } from '../../platform/collections';
import type { EstateContext, EstateTx, MemberTx } from '../../platform/context';
import { isAmong } from '../../platform/database/precompiled';
import type { InboxThread, ThreadFacts } from '../../platform/feature';
import {
  addToRuns,
  endRunsAt,
  runsOfThread,
  threadsWithRuns,
  type Run,
} from '../../shared/notifications/comment-runs';
import { emitInboxChange } from '../../shared/notifications/notify';
import { selectBlocked, withoutBlockersOf } from '../../shared/people/blocks';
import { membersOf } from './audience';
import type { CheckedText } from './mentions';
import { lockAnyPost, shownTo } from './post-access';
import { findFollowers } from './readers';
import type { CommentRow, PostRow } from './tables';
import { ableToOpen, noticeOf, notifyMentioned, notifyOf } from './writing-notices';

export async function notifyOfComment(
  tx: MemberTx,
  post: PostRow,
  comment: CommentRow,
  text: CheckedText,
  parent?: CommentRow,
): Promise<void> {
  const { followerIds, mutedIds } = await findFollowers(tx, post);
  const answeredIds = parent && !parent.deleted && !mutedIds.has(parent.authorId) ? [parent.authorId] : [];
  const alertedIds = [...text.newlyMentioned, ...answeredIds, ...membersOf(tx.estate, text.newGroups)];
  const others = followerIds.filter((userId) => userId !== tx.userId);
  const readerIds = await withoutBlockersOf(tx, tx.userId, await ableToOpen(tx, post, others));
  const kindFor = (userId: string) => (userId === post.authorId ? 'comment' : 'followed_comment');
  for (const [kind, userIds] of groupBy(readerIds, kindFor))
    await addToRuns(tx, userIds, { ...noticeOf(post, comment), kind }, alertedIds);
  await notifyMentioned(tx, post, comment, text);
  await notifyOf(tx, post, comment, answeredIds, { kind: 'reply' });
}

/** Makes each of these runs end in the latest comment, up to `lastId`, that its holder is shown. A member's is preferred, since only that is mailed. */
async function repairRuns(tx: EstateTx, post: PostRow, lastId: string, runs: Run[]): Promise<void> {
  if (runs.length === 0) return;
  const { db } = tx;
  const latestOfEach = await db
    .selectFrom('comments')
    .select(({ fn }) => ['authorId' as const, fn.max('id').as('id')])
    .where((eb) => eb.and({ postId: post.id, deleted: 0 }))
    .where('id', '<=', lastId)
    .groupBy('authorId')
    .orderBy(({ fn }) => fn.max('id'), 'desc')
    .execute();
  const blocks = await db
    .selectFrom('blocks')
    .selectAll()
    .where(isAmong(db, 'blockerId', JSON.stringify(runs.map(({ userId }) => userId))))
    .execute();
  const blocked = new Set(blocks.map(({ blockerId, blockedId }) => `${blockerId} ${blockedId}`));
  latestOfEach.sort(
    (a, b) => Number(tx.estate.isActive(b.authorId)) - Number(tx.estate.isActive(a.authorId)),
  );
  const endOf = ({ userId, firstId }: Run): string | undefined =>
    latestOfEach.find(
      ({ id, authorId }) => id >= firstId && authorId !== userId && !blocked.has(`${userId} ${authorId}`),
    )?.id;

  for (const [id, alike] of groupBy(runs, endOf)) {
    const end = id
      ? await db.selectFrom('comments').selectAll().where('id', '=', id).executeTakeFirst()
      : undefined;
    const userIds = alike.map(({ userId }) => userId);
    await endRunsAt(tx, post.id, userIds, end && { ...noticeOf(post, end), createdAt: end.createdAt });
  }
}

/** Call once a comment has been edited or deleted. */
export async function reviseRuns(tx: EstateTx, post: PostRow, commentId: string): Promise<void> {
  const runs = await runsOfThread(tx, post.id);
  await repairRuns(
    tx,
    post,
    commentId,
    runs.filter(({ lastId }) => lastId === commentId),
  );
  emitInboxChange(
    tx,
    runs.filter(({ firstId, lastId }) => firstId <= commentId && commentId <= lastId),
  );
}

/** The last comment of someone who is blocked or gone must not hide the earlier ones of others. */
async function skipWriter(tx: EstateTx, writerId: string, blockerId?: string): Promise<void> {
  const like = blockerId ? { userId: blockerId } : ({ mailState: 'owed' } as const);
  for (const threadId of await threadsWithRuns(tx, { actorId: writerId, ...like })) {
    const post = await lockAnyPost(tx, threadId);
    if (!post) continue;
    const runs = (await runsOfThread(tx, threadId)).filter(
      ({ userId, actorId }) => actorId === writerId && userId === (blockerId ?? userId),
    );
    for (const [lastId, alike] of groupBy(runs, (run) => run.lastId))
      await repairRuns(tx, post, lastId, alike);
    emitInboxChange(tx, runs);
  }
}

export const skipBlockedWriter = (tx: MemberTx, blockedId: string): Promise<void> =>
  skipWriter(tx, blockedId, tx.userId);

export const skipFormerWriter = (tx: EstateTx, userId: string): Promise<void> => skipWriter(tx, userId);

export async function describeThreads(
  { db, userId }: EstateContext & { userId: string },
  threads: InboxThread[],
): Promise<ThreadFacts[]> {
  const posts = await db
    .selectFrom('posts')
    .select(['id', 'body'])
    .where(isAmong(db, 'id', JSON.stringify(threads.map(({ threadId }) => threadId))))
    .where(shownTo(db, userId))
    .execute();
  const long = threads.flatMap(({ threadId, run }) =>
    run && run.firstId < run.lastId ? [{ threadId, ...run }] : [],
  );
  const runs =
    long.length === 0
      ? []
      : await db
          .selectFrom('comments')
          .select(({ fn }) => [
            'postId' as const,
            fn.min('id').as('firstId'),
            fn.count<number>('authorId').distinct().as('writers'),
          ])
          .where((eb) =>
            eb.or(
              long.map(({ threadId, firstId, lastId }) =>
                eb('postId', '=', threadId).and(eb.between('id', firstId, lastId)),
              ),
            ),
          )
          .where('deleted', '=', 0)
          .where('authorId', '<>', userId)
          .where('authorId', 'not in', selectBlocked(db, userId))
          .groupBy('postId')
          .execute();
  return posts.map(({ id, body }) => {
    const run = runs.find(({ postId }) => postId === id);
    return {
      threadId: id,
      text: body,
      run: run && { link: links.comment(id, run.firstId), writers: run.writers },
    };
  });
}
