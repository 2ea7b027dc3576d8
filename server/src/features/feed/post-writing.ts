import { isResolvable, type Post, type postApi, type Received } from '@estate/contract';
import { requireAdmin, requireOwner, requireOwnerOrAdmin } from '../../platform/access/sessions';
import { transact, type MemberContext, type MemberTx } from '../../platform/context';
import { createOnce } from '../../platform/create-once';
import { toFlag } from '../../platform/database/tables';
import { Refusal } from '../../platform/errors';
import { jobInsert } from '../../platform/jobs';
import { nextVersion } from '../../platform/preconditions';
import { emitToEstate } from '../../platform/realtime/realtime';
import { emitToHolders, retractNotices } from '../../shared/notifications/notify';
import { discardPhotosOf, discardWhere, photosOf, setPhotos } from '../../shared/uploads/attachments';
import { dropReports, emitIfReported } from '../reports/queue';
import { describePost } from './describe-post';
import { asLatest } from './latest-comment';
import { checkText, unchangedText } from './mentions';
import { requireUnpaused } from './pauses';
import { lockPost } from './post-access';
import { checkDetails } from './post-details';
import { insertIndexedPost, reindexPost } from './post-index';
import { notifyGoing, reannounce, spreadPost } from './post-notices';
import { getPost } from './posts';
import { asSeenByAuthor } from './reader-view';
import type { PostRow } from './tables';
import { hashtagsIn, unindexTags } from './tags';
import { shortenThread } from './thread-shortening';
import { notifyMentioned, notifyOfEdit } from './writing-notices';

const UNTOUCHED = {
  ...({ resolved: 0, closedBy: null, revision: 0, editedAt: null, editedByAdmin: 0, version: 1 } as const),
  ...{ commentCount: 0, goingCount: 0, like: 0, love: 0, laugh: 0, wow: 0 },
  ...asLatest(),
};

export async function createPost(ctx: MemberContext, input: Received<typeof postApi.create>): Promise<Post> {
  const { photoUrls } = input;
  let created: Post | undefined;
  const postId = await createOnce(ctx, 'post', input.clientId, async (tx, id) => {
    requireUnpaused(tx);
    const details = checkDetails(tx, input);
    const text = await checkText(tx, input);
    const photos = photoUrls.length > 0 ? await setPhotos(tx, id, photoUrls) : [];
    const post: PostRow = {
      id,
      estateId: tx.estate.id,
      authorId: tx.userId,
      body: text.body,
      hashtags: hashtagsIn(tx, text.body),
      photoCount: photos.length,
      createdAt: tx.now,
      ...details,
      ...UNTOUCHED,
    };
    const spreading = jobInsert(tx, spreadPost, {
      postId: id,
      byId: tx.userId,
      toldIds: text.newlyMentioned,
    });
    await insertIndexedPost(tx, post, spreading);
    await notifyMentioned(tx, post, post, text);
    emitToEstate(tx, 'post', { change: 'created', id });
    created = asSeenByAuthor(describePost(post, photos, tx.estate));
  });
  return created?.id === postId ? created : getPost(ctx, postId);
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
  const { id, mentions = [], groupMentions = [] } = input;
  await transact(ctx, async (tx) => {
    const before = await lockPost(tx, id);
    requireOwnerOrAdmin(tx, before.authorId);
    requireUnpaused(tx);
    const version = nextVersion(before, input.version);
    const details = checkDetails(tx, input, before);
    const text =
      input.text === undefined
        ? unchangedText(before.body)
        : await checkText(tx, { text: input.text, mentions, groupMentions }, before.body);
    const photoCount = await changePhotos(tx, before, input.photoUrls);
    const content = { ...details, body: text.body };
    const isSame = Object.entries(content).every(
      ([field, value]) => before[field as keyof PostRow] === value,
    );
    if (isSame && photoCount === null) return;

    const post = await tx.db
      .updateTable('posts')
      .set({
        ...content,
        hashtags: text.body === before.body ? before.hashtags : hashtagsIn(tx, text.body),
        resolved: isResolvable(details.category) ? before.resolved : 0,
        photoCount: photoCount ?? before.photoCount,
        editedAt: tx.now,
        version,
        editedByAdmin: toFlag(tx.userId !== before.authorId),
      })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow();
    await reindexPost(tx, post);
    await notifyOfEdit(tx, post, post, text);
    if (post.body !== before.body || post.category !== before.category) await emitToHolders(tx, id);
    await reannounce(tx, before, post, text.noLongerMentioned);
    await notifyGoing(tx, before, post);
    await emitIfReported(tx, id);
    emitToEstate(tx, 'post', { change: 'edited', id });
  });
  return getPost(ctx, id);
}

/** For a change that is no edit of what the post says. */
async function markPost(
  ctx: MemberContext,
  id: string,
  marksOf: (post: PostRow) => Partial<PostRow>,
): Promise<Post> {
  await transact(ctx, async (tx) => {
    const marks = marksOf(await lockPost(tx, id));
    await tx.db.updateTable('posts').set(marks).where('id', '=', id).execute();
    emitToEstate(tx, 'post', { change: 'edited', id });
  });
  return getPost(ctx, id);
}

export function resolvePost(
  ctx: MemberContext,
  { id, resolved }: Received<typeof postApi.resolve>,
): Promise<Post> {
  return markPost(ctx, id, ({ authorId, category }) => {
    requireOwner(ctx, authorId);
    if (!isResolvable(category)) throw new Refusal('not_resolvable');
    return { resolved: toFlag(resolved) };
  });
}

export function closeComments(
  ctx: MemberContext,
  { id, closed }: Received<typeof postApi.close>,
): Promise<Post> {
  return markPost(ctx, id, ({ authorId, closedBy }) => {
    requireOwnerOrAdmin(ctx, authorId);
    if (closedBy === 'admin') requireAdmin(ctx);
    if (!closed) return { closedBy: null };
    return { closedBy: ctx.userId === authorId ? 'author' : 'admin' };
  });
}

export async function removePost(ctx: MemberContext, id: string): Promise<void> {
  await shortenThread(ctx, id);
  return transact(ctx, async (tx) => {
    const post = await lockPost(tx, id);
    requireOwnerOrAdmin(tx, post.authorId);
    const comments = tx.db
      .selectFrom('comments')
      .select('id')
      .where('postId', '=', id)
      .where('hasPhoto', '=', 1);
    await discardWhere(tx, (eb) => eb('itemId', 'in', comments));
    await discardPhotosOf(tx, id);
    await retractNotices(tx, 'itemId', id);
    await notifyGoing(tx, post);
    await unindexTags(tx, id);
    await tx.db.deleteFrom('posts').where('id', '=', id).execute();
    await dropReports(tx, id);
    emitToEstate(tx, 'post', { change: 'deleted', id });
  });
}
