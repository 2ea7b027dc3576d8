import type { commentApi, PostComment, Received } from '@estate/contract';
import { requireOwnerOrAdmin } from '../../platform/access/sessions';
import { transact, type MemberContext, type MemberTx } from '../../platform/context';
import { createOnce } from '../../platform/create-once';
import { toFlag } from '../../platform/database/tables';
import { found, Refusal } from '../../platform/errors';
import { nextVersion } from '../../platform/preconditions';
import { retractNotices } from '../../shared/notifications/notify';
import { mentionedIn } from '../../shared/people/stored-text';
import { discardPhotosOf, setPhotos } from '../../shared/uploads/attachments';
import { dropReports, emitIfReported } from '../reports/queue';
import { notifyOfComment, reviseRuns } from './comment-notices';
import { describeOne, findComment } from './comments';
import { asLatest, findLatestComment } from './latest-comment';
import { checkText } from './mentions';
import { requireUnpaused } from './pauses';
import { lockPost } from './post-access';
import { emitCounts } from './post-events';
import { followByCommenting, followByMention, unfollowUnmentioned } from './readers';
import { indexNewComment, reindexComment } from './search-index';
import type { CommentRow, LatestComment, PostRow } from './tables';
import { notifyOfEdit } from './writing-notices';

async function recount(tx: MemberTx, post: PostRow, change: number, latest: LatestComment): Promise<void> {
  const counts = { commentCount: post.commentCount + change, ...latest };
  await tx.db.updateTable('posts').set(counts).where('id', '=', post.id).execute();
  emitCounts(tx, 'commented', { ...post, ...counts });
}

export async function createComment(
  ctx: MemberContext,
  input: Received<typeof commentApi.create>,
): Promise<PostComment> {
  const { id: postId, parentId, photoUrl } = input;
  const commentId = await createOnce(ctx, 'comment', input.clientId, async (tx, id) => {
    const post = await lockPost(tx, postId);
    requireUnpaused(tx);
    if (post.closedBy) throw new Refusal('comments_closed');
    // A thread goes on under a deleted parent, so a reply that was being typed is not lost.
    const parents = tx.db.selectFrom('comments').selectAll().where('postId', '=', postId);
    const parent = parentId ? found(await parents.where('id', '=', parentId).executeTakeFirst()) : undefined;
    const text = await checkText(tx, input);
    if (photoUrl) await setPhotos(tx, id, [photoUrl]);
    const comment: CommentRow = {
      id,
      postId,
      threadId: parent?.threadId ?? id,
      authorId: tx.userId,
      body: text.body,
      hasPhoto: toFlag(Boolean(photoUrl)),
      deleted: 0,
      createdAt: tx.now,
      editedAt: null,
      editedByAdmin: 0,
      version: 1,
    };
    await tx.db.insertInto('comments').values(comment).execute();
    await indexNewComment(tx, postId, comment);
    // A comment that waited for the lock can be older than one that is stored.
    await recount(
      tx,
      post,
      1,
      id > (post.latestId ?? '') ? asLatest(comment) : await findLatestComment(tx, postId),
    );
    await notifyOfComment(tx, post, comment, text, parent);
    await followByCommenting(tx, comment);
    await followByMention(tx, comment, text.newlyMentioned);
  });
  return describeOne(ctx, found(await findComment(ctx, commentId)));
}

async function lockComment(
  tx: MemberTx,
  id: string,
  evenIfHidden: boolean,
): Promise<{ post: PostRow; comment: CommentRow }> {
  const post = await lockPost(tx, found(await findComment(tx, id)).postId, { evenIfHidden });
  const comment = found(await findComment(tx, id));
  requireOwnerOrAdmin(tx, comment.authorId);
  return { post, comment };
}

export function editComment(
  ctx: MemberContext,
  input: Received<typeof commentApi.edit>,
): Promise<PostComment> {
  return transact(ctx, async (tx) => {
    const { post, comment: before } = await lockComment(tx, input.id, false);
    requireUnpaused(tx);
    if (post.closedBy && tx.role !== 'admin') throw new Refusal('comments_closed');
    const version = nextVersion(before, input.version);
    const text = await checkText(tx, input, before.body);
    if (text.body === before.body) return describeOne(tx, before);

    const edit = {
      body: text.body,
      version,
      editedAt: tx.now,
      editedByAdmin: toFlag(tx.userId !== before.authorId),
    };
    const comment = { ...before, ...edit };
    await tx.db.updateTable('comments').set(edit).where('id', '=', comment.id).execute();
    await reindexComment(tx, post, comment);
    await followByMention(tx, comment, text.newlyMentioned);
    await unfollowUnmentioned(tx, post.id, text.noLongerMentioned);
    await notifyOfEdit(tx, post, comment, text);
    await reviseRuns(tx, post, comment.id);
    await emitIfReported(tx, comment.id);
    await recount(tx, post, 0, await findLatestComment(tx, post.id));
    return describeOne(tx, comment);
  });
}

/** A writer can take their words back from under a post that a block has hidden from them. */
export function removeComment(ctx: MemberContext, id: string): Promise<void> {
  return transact(ctx, async (tx) => {
    const { post, comment } = await lockComment(tx, id, true);
    await tx.db
      .updateTable('comments')
      .set({ deleted: 1, body: '', hasPhoto: 0 })
      .where('id', '=', id)
      .execute();
    if (comment.hasPhoto) await discardPhotosOf(tx, id);
    await reindexComment(tx, post, { ...comment, body: '' });
    await unfollowUnmentioned(tx, post.id, mentionedIn(comment.body));
    await recount(tx, post, -1, await findLatestComment(tx, post.id));
    await retractNotices(tx, 'sourceId', id);
    await reviseRuns(tx, post, id);
    await dropReports(tx, id);
  });
}
