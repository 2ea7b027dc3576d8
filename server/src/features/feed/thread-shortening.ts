import { requireOwnerOrAdmin } from '../../platform/access/sessions';
import { isTx, transact, type Context, type MemberContext, type MemberTx } from '../../platform/context';
import { giveWay } from '../../platform/give-way';
import { discardWhere } from '../../shared/uploads/attachments';
import { findLatestComment } from './latest-comment';
import { lockPost } from './post-access';
import type { CommentRow } from './tables';

const COMMENTS_AT_A_TIME = 40;

function findNewest({ db }: Context, postId: string): Promise<Pick<CommentRow, 'id' | 'deleted'>[]> {
  return db
    .selectFrom('comments')
    .select(['id', 'deleted'])
    .where('postId', '=', postId)
    .orderBy('id', 'desc')
    .limit(COMMENTS_AT_A_TIME)
    .execute();
}

/** The newest go first, so that no reply is left without its parent. */
async function removeNewest(tx: MemberTx, postId: string): Promise<void> {
  const { db } = tx;
  const post = await lockPost(tx, postId);
  requireOwnerOrAdmin(tx, post.authorId);
  const newest = await findNewest(tx, postId);
  if (newest.length === 0) return;

  const ids = newest.map(({ id }) => id);
  await discardWhere(tx, (eb) => eb('itemId', 'in', ids));
  for (const table of ['postWords', 'commentMentions'] as const)
    await db.deleteFrom(table).where('postId', '=', postId).where('commentId', 'in', ids).execute();
  await db.deleteFrom('comments').where('id', 'in', ids).execute();
  const commentCount = post.commentCount - newest.filter(({ deleted }) => !deleted).length;
  await db
    .updateTable('posts')
    .set({ commentCount, ...(await findLatestComment(tx, postId)) })
    .where('id', '=', postId)
    .execute();
}

/**
 * Before a post is deleted, since SQLite would hold up everyone while it deleted thousands of comments with it.
 * If the server stops meanwhile, the post is left with its older comments.
 */
export async function shortenThread(ctx: MemberContext, postId: string): Promise<void> {
  // Inside a transaction, steps would gain nothing.
  if (isTx(ctx)) return;
  while ((await findNewest(ctx, postId)).length === COMMENTS_AT_A_TIME) {
    await transact(ctx, (tx) => removeNewest(tx, postId));
    await giveWay();
  }
}
