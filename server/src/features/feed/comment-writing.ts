import { links, type commentApi, type PostComment, type Received } from '@estate/contract';
import { requireOwnerOrAdmin } from '../../platform/access/sessions';
import { transact, type MemberContext, type MemberTx } from '../../platform/context';
import { createOnce } from '../../platform/create-once';
import { toFlag } from '../../platform/database/tables';
import { found } from '../../platform/errors';
import { nextVersion } from '../../platform/preconditions';
import { emitToEstate } from '../../platform/realtime/realtime';
import { notify, retractNotices, reviseNotices } from '../../shared/notifications/notify';
import { withoutBlockersOf } from '../../shared/people/blocks';
import { dropReports } from '../reports/queue';
import { describeComment } from './comments';
import { checkText } from './mentions';
import { countsOf, lockPost } from './posts';
import type { CommentRow, PostRow } from './tables';

export function findComment({ db, estate }: MemberContext, id: string): Promise<CommentRow | undefined> {
  return db
    .selectFrom('comments')
    .innerJoin('posts', 'posts.id', 'comments.postId')
    .selectAll('comments')
    .where('comments.id', '=', id)
    .where('deleted', '=', 0)
    .where('estateId', '=', estate.id)
    .executeTakeFirst();
}

async function notifyOf(
  tx: MemberTx,
  post: PostRow,
  comment: CommentRow,
  kind: 'mention' | 'reply' | 'comment',
  userIds: string[],
): Promise<void> {
  const { id, postId, body } = comment;
  // Someone who has blocked the post's author could not open it.
  const readers =
    post.category === 'announcement' ? userIds : await withoutBlockersOf(tx, post.authorId, userIds);
  return notify(tx, readers, {
    kind,
    sourceId: id,
    itemId: postId,
    actorId: tx.userId,
    preview: body,
    link: links.comment(postId, id),
    blockable: true,
  });
}

async function recount(tx: MemberTx, post: PostRow, change: number): Promise<void> {
  const commentCount = post.commentCount + change;
  await tx.db.updateTable('posts').set({ commentCount }).where('id', '=', post.id).execute();
  emitToEstate(tx, 'post', { change: 'commented', id: post.id, counts: countsOf({ ...post, commentCount }) });
}

export async function createComment(
  ctx: MemberContext,
  input: Received<typeof commentApi.create>,
): Promise<PostComment> {
  const { id: postId, parentId } = input;
  const commentId = await createOnce(ctx, 'comment', input.clientId, async (tx, id) => {
    const post = await lockPost(tx, postId);
    // A thread goes on under a deleted parent, so a reply that was being typed is not lost.
    const parents = tx.db.selectFrom('comments').selectAll().where('postId', '=', postId);
    const parent = parentId ? found(await parents.where('id', '=', parentId).executeTakeFirst()) : undefined;
    const { body, newlyMentioned } = checkText(tx, input);
    const comment: CommentRow = {
      id,
      postId,
      threadId: parent?.threadId ?? id,
      authorId: tx.userId,
      body,
      deleted: 0,
      createdAt: tx.now,
      editedAt: null,
      editedByAdmin: 0,
      version: 1,
    };
    await tx.db.insertInto('comments').values(comment).execute();
    await recount(tx, post, 1);

    // A person keeps only their first notice of a comment, so the order here is the rank.
    await notifyOf(tx, post, comment, 'mention', newlyMentioned);
    await notifyOf(tx, post, comment, 'reply', parent && !parent.deleted ? [parent.authorId] : []);
    await notifyOf(tx, post, comment, 'comment', [post.authorId]);
  });
  return describeComment(found(await findComment(ctx, commentId)), ctx.estate);
}

async function lockComment(tx: MemberTx, id: string): Promise<{ post: PostRow; comment: CommentRow }> {
  const post = await lockPost(tx, found(await findComment(tx, id)).postId);
  const comment = found(await findComment(tx, id));
  requireOwnerOrAdmin(tx, comment.authorId);
  return { post, comment };
}

export function editComment(
  ctx: MemberContext,
  input: Received<typeof commentApi.edit>,
): Promise<PostComment> {
  return transact(ctx, async (tx) => {
    const { post, comment: before } = await lockComment(tx, input.id);
    const version = nextVersion(before, input.version);
    const { body, newlyMentioned } = checkText(tx, input, before.body);
    if (body === before.body) return describeComment(before, tx.estate);

    const edit = { body, version, editedAt: tx.now, editedByAdmin: toFlag(tx.userId !== before.authorId) };
    const comment = { ...before, ...edit };
    await tx.db.updateTable('comments').set(edit).where('id', '=', comment.id).execute();
    await reviseNotices(tx, comment.id, body, newlyMentioned);
    await notifyOf(tx, post, comment, 'mention', newlyMentioned);
    await recount(tx, post, 0);
    return describeComment(comment, tx.estate);
  });
}

export function removeComment(ctx: MemberContext, id: string): Promise<void> {
  return transact(ctx, async (tx) => {
    const { post } = await lockComment(tx, id);
    await tx.db.updateTable('comments').set({ deleted: 1, body: '' }).where('id', '=', id).execute();
    await recount(tx, post, -1);
    await retractNotices(tx, 'sourceId', id);
    await dropReports(tx, id);
  });
}
