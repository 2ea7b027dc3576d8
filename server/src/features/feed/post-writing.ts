import { isResolvable, type Post, type postApi, type PostCategory, type Received } from '@estate/contract';
import { requireAdmin, requireOwner, requireOwnerOrAdmin } from '../../platform/access/sessions';
import { transact, type MemberContext, type MemberTx } from '../../platform/context';
import { createOnce } from '../../platform/create-once';
import { insertion } from '../../platform/database/precompiled';
import { toFlag } from '../../platform/database/tables';
import { invalidField, Refusal } from '../../platform/errors';
import { enqueue } from '../../platform/jobs';
import { nextVersion } from '../../platform/preconditions';
import { emitToEstate } from '../../platform/realtime/realtime';
import { retractNotices, reviseNotices } from '../../shared/notifications/notify';
import { mentionedIn } from '../../shared/people/stored-text';
import { dropReports } from '../reports/queue';
import { discardPhotosOf, photosOf, setPhotos } from '../../shared/uploads/attachments';
import { checkText } from './mentions';
import { notifyMentioned, spreadPost } from './post-notices';
import { getPost, lockPost } from './posts';
import type { PostRow } from './tables';
import { hashtagsIn, indexTags, unindexTags } from './tags';

function checkStanding(ctx: MemberContext, category: PostCategory, important: boolean): void {
  if (category === 'announcement' || important) requireAdmin(ctx);
  if (important && category !== 'announcement')
    throw invalidField('important', { problem: 'important_needs_announcement' });
}

const insertPost = insertion('posts');
const insertMention = insertion('postMentions');

async function indexText(tx: MemberTx, { id: postId, estateId, body, hashtags }: PostRow): Promise<void> {
  await indexTags(tx, postId, hashtags);
  for (const userId of mentionedIn(body)) await insertMention(tx, { estateId, userId, postId });
}

export async function createPost(ctx: MemberContext, input: Received<typeof postApi.create>): Promise<Post> {
  const { category, important, photoUrls } = input;
  const postId = await createOnce(ctx, 'post', input.clientId, async (tx, id) => {
    checkStanding(tx, category, important);
    const { body, newlyMentioned } = checkText(tx, input);
    const photos = photoUrls.length > 0 ? await setPhotos(tx, id, photoUrls) : [];
    const post: PostRow = {
      id,
      estateId: tx.estate.id,
      authorId: tx.userId,
      category,
      body,
      hashtags: hashtagsIn(tx, body),
      important: toFlag(important),
      resolved: 0,
      revision: 0,
      photoCount: photos.length,
      commentCount: 0,
      like: 0,
      love: 0,
      laugh: 0,
      wow: 0,
      createdAt: tx.now,
      editedAt: null,
      editedByAdmin: 0,
      version: 1,
    };
    await insertPost(tx, post);
    await indexText(tx, post);
    await notifyMentioned(tx, post, newlyMentioned);
    await enqueue(tx, spreadPost, { postId: id, byId: tx.userId });
    emitToEstate(tx, 'post', { change: 'created', id });
  });
  return getPost(ctx, postId);
}

/** Returns how many photos the post now has, or null if they are the same as before. */
async function changePhotos(
  tx: MemberTx,
  { id, authorId }: PostRow,
  urls: string[] | undefined,
): Promise<number | null> {
  const before = (await photosOf(tx, [id]))(id).map(({ url }) => url);
  if (urls === undefined || urls.join() === before.join()) return null;
  // An admin may take photos off a resident's post, but not put any on.
  if (tx.userId !== authorId && !urls.every((url) => before.includes(url)))
    throw new Refusal('photo_not_yours');
  return (await setPhotos(tx, id, urls)).length;
}

export async function editPost(ctx: MemberContext, input: Received<typeof postApi.edit>): Promise<Post> {
  const { id, text, mentions = [] } = input;
  await transact(ctx, async (tx) => {
    const before = await lockPost(tx, id);
    requireOwnerOrAdmin(tx, before.authorId);
    const version = nextVersion(before, input.version);
    const category = input.category ?? before.category;
    const important = input.important ?? (before.important === 1 && category === 'announcement');
    checkStanding(tx, category, important);
    const { body, newlyMentioned } =
      text === undefined
        ? { body: before.body, newlyMentioned: [] }
        : checkText(tx, { text, mentions }, before.body);
    const photoCount = await changePhotos(tx, before, input.photoUrls);
    if (
      body === before.body &&
      category === before.category &&
      toFlag(important) === before.important &&
      photoCount === null
    )
      return;

    const post = await tx.db
      .updateTable('posts')
      .set({
        body,
        hashtags: hashtagsIn(tx, body),
        category,
        important: toFlag(important),
        resolved: isResolvable(category) ? before.resolved : 0,
        photoCount: photoCount ?? before.photoCount,
        editedAt: tx.now,
        version,
        editedByAdmin: toFlag(tx.userId !== before.authorId),
      })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow();
    await unindexTags(tx, id);
    await tx.db.deleteFrom('postMentions').where('postId', '=', id).execute();
    await indexText(tx, post);
    await reviseNotices(tx, id, body, newlyMentioned);
    await notifyMentioned(tx, post, newlyMentioned);
    if (important && !before.important) await enqueue(tx, spreadPost, { postId: id, byId: tx.userId });
    emitToEstate(tx, 'post', { change: 'edited', id });
  });
  return getPost(ctx, id);
}

export async function resolvePost(
  ctx: MemberContext,
  { id, resolved }: Received<typeof postApi.resolve>,
): Promise<Post> {
  await transact(ctx, async (tx) => {
    const post = await lockPost(tx, id);
    requireOwner(tx, post.authorId);
    if (!isResolvable(post.category)) throw new Refusal('not_resolvable');
    await tx.db
      .updateTable('posts')
      .set({ resolved: toFlag(resolved) })
      .where('id', '=', id)
      .execute();
    emitToEstate(tx, 'post', { change: 'edited', id });
  });
  return getPost(ctx, id);
}

export function removePost(ctx: MemberContext, id: string): Promise<void> {
  return transact(ctx, async (tx) => {
    requireOwnerOrAdmin(tx, (await lockPost(tx, id)).authorId);
    await unindexTags(tx, id);
    await tx.db.deleteFrom('posts').where('id', '=', id).execute();
    await discardPhotosOf(tx, id);
    await retractNotices(tx, 'itemId', id);
    await dropReports(tx, id);
    emitToEstate(tx, 'post', { change: 'deleted', id });
  });
}
