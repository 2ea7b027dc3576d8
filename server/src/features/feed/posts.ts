import {
  DAY,
  limits,
  reactionKinds,
  tagKey,
  type Page,
  type Photo,
  type Post,
  type postApi,
  type PostCategory,
  type PostCounts,
  type ReactionKind,
  type Received,
} from '@estate/contract';
import { sql, type Expression, type ExpressionBuilder, type SqlBool } from 'kysely';
import type { EstateView } from '../../platform/access/directory';
import type { EstateContext, MemberContext, MemberTx } from '../../platform/context';
import { precompiled } from '../../platform/database/precompiled';
import type { Db, Tables } from '../../platform/database/tables';
import { found } from '../../platform/errors';
import { idCursor, toPage, type Paging } from '../../platform/paging';
import { selectBlocked } from '../../shared/people/blocks';
import { readText } from '../../shared/people/stored-text';
import { photosOf } from '../../shared/uploads/attachments';
import { isRecent, recallPosts, rememberPosts } from './recent-posts';
import type { PostRow } from './tables';

type ViewedRow = Omit<PostRow, 'estateId'> & { myReaction: ReactionKind | null };

export function countsOf({
  revision,
  commentCount,
  like,
  love,
  laugh,
  wow,
}: Omit<PostRow, 'estateId'>): PostCounts {
  return { revision, commentCount, reactions: { like, love, laugh, wow } };
}

function describePost(row: ViewedRow, photos: Photo[], estate: EstateView): Post {
  const rich = readText(row.body, estate);
  const { revision, commentCount, reactions } = countsOf(row);
  return {
    id: row.id,
    author: estate.person(row.authorId),
    category: row.category,
    text: rich.text,
    mentions: rich.mentions,
    hashtags: row.hashtags ? row.hashtags.split(' ') : [],
    photoUrls: photos.map(({ url }) => url),
    photos,
    important: row.important === 1,
    resolved: row.resolved === 1,
    revision,
    commentCount,
    reactions,
    myReaction: row.myReaction,
    createdAt: estate.zone.format(row.createdAt),
    editedAt: row.editedAt === null ? null : estate.zone.format(row.editedAt),
    editedByAdmin: row.editedByAdmin === 1,
    version: row.version,
  };
}

async function describePosts(ctx: MemberContext, rows: ViewedRow[]): Promise<Post[]> {
  const photos = await photosOf(
    ctx,
    rows.filter(({ photoCount }) => photoCount > 0).map(({ id }) => id),
  );
  return rows.map((row) => describePost(row, photos(row.id), ctx.estate));
}

/** A block hides a person's posts, but never an announcement. */
export function shownTo(
  db: Db,
  viewerId: string,
): (eb: ExpressionBuilder<Tables, 'posts'>) => Expression<SqlBool> {
  return (eb) =>
    eb('posts.authorId', 'not in', selectBlocked(db, viewerId)).or('category', '=', 'announcement');
}

interface PostFilter {
  estateId: string;
  viewerId: string;
  limit: number;
  id?: string;
  before?: string;
  category?: PostCategory;
  authorId?: string;
  tag?: string;
  mentionedId?: string;
  importantSince?: number;
  /** Admins can open a reported post although they have blocked its author. */
  hideBlocked?: true;
}

function postsMatching(db: Db, filter: PostFilter) {
  const { estateId, viewerId, id, before, category, authorId, tag, mentionedId, importantSince } = filter;
  let posts = db
    .selectFrom('posts')
    .select(['posts.id', 'revision'])
    .select((eb) =>
      eb
        .selectFrom('reactions')
        .select('kind')
        .where('reactions.userId', '=', viewerId)
        .whereRef('reactions.postId', '=', 'posts.id')
        .as('myReaction'),
    );
  // A tag or a mention names the estate itself. Naming it here too would tempt SQLite to scan every post.
  if (tag === undefined && mentionedId === undefined) posts = posts.where('posts.estateId', '=', estateId);
  if (filter.hideBlocked !== undefined) posts = posts.where(shownTo(db, viewerId));
  if (id !== undefined) posts = posts.where('posts.id', '=', id);
  if (category !== undefined) posts = posts.where('category', '=', category);
  if (authorId !== undefined) posts = posts.where('authorId', '=', authorId);
  if (importantSince !== undefined)
    posts = posts.where('important', '=', sql.lit(1)).where('createdAt', '>', importantSince);

  // The narrowest index gives the order, so a rare tag costs no more than a common one.
  const order = sql.ref<string>(
    mentionedId !== undefined ? 'postMentions.postId' : tag !== undefined ? 'postTags.postId' : 'posts.id',
  );
  return posts
    .$if(tag !== undefined, (query) =>
      query.innerJoin('postTags', (join) =>
        join
          .onRef('postTags.postId', '=', 'posts.id')
          .on('postTags.estateId', '=', estateId)
          .on('key', '=', tag as string),
      ),
    )
    .$if(mentionedId !== undefined, (query) =>
      query.innerJoin('postMentions', (join) =>
        join
          .onRef('postMentions.postId', '=', 'posts.id')
          .on('postMentions.userId', '=', mentionedId as string)
          .on('postMentions.estateId', '=', estateId),
      ),
    )
    .$if(before !== undefined, (query) => query.where(order, '<', before as string))
    .$if(importantSince !== undefined, (query) => query.orderBy('createdAt', 'desc'))
    .orderBy(order, 'desc')
    .limit(filter.limit);
}

const findRevisions = precompiled(postsMatching);

const findPosts = precompiled((db, filter: PostFilter) =>
  postsMatching(db, filter)
    .select(['authorId', 'category', 'important', 'resolved', 'photoCount', 'commentCount', ...reactionKinds])
    .select(['createdAt', 'editedAt', 'editedByAdmin', 'version', 'hashtags', 'body']),
);

async function pageOfPosts(
  ctx: MemberContext,
  { cursor, limit }: Paging,
  narrowed: Partial<PostFilter>,
): Promise<Page<Post>> {
  const filter: PostFilter = {
    estateId: ctx.estate.id,
    viewerId: ctx.userId,
    limit: limit + 1,
    before: idCursor(cursor),
    hideBlocked: true,
    ...narrowed,
  };
  // Pages that many members read: a first one, or one that goes on from such a page.
  const isCommon = !filter.authorId && !filter.mentionedId && (!cursor || isRecent(cursor));
  let posts = isCommon ? recallPosts(ctx.estate, await findRevisions(ctx, filter)) : null;
  if (!posts) {
    posts = await describePosts(ctx, await findPosts(ctx, filter));
    if (isCommon) rememberPosts(ctx.estate, posts);
  }
  return toPage(posts, limit, ({ id }) => id);
}

export function listPosts(ctx: MemberContext, input: Received<typeof postApi.list>): Promise<Page<Post>> {
  const { category, authorId, tag, mentionsMe } = input;
  return pageOfPosts(ctx, input, {
    category,
    authorId,
    tag: (tag && tagKey(tag)) || undefined,
    mentionedId: mentionsMe ? ctx.userId : undefined,
  });
}

export function listImportant(ctx: MemberContext, paging: Paging): Promise<Page<Post>> {
  return pageOfPosts(ctx, paging, { importantSince: ctx.now - limits.importantDays * DAY });
}

export async function getPost(ctx: MemberContext, id: string): Promise<Post> {
  const hideBlocked = ctx.role === 'admin' ? undefined : true;
  const [post] = await describePosts(
    ctx,
    await findPosts(ctx, { estateId: ctx.estate.id, viewerId: ctx.userId, limit: 1, id, hideBlocked }),
  );
  return found(post);
}

const selectPost = precompiled((db, { id, estateId }: { id: string; estateId: string }) =>
  db.selectFrom('posts').selectAll().where('id', '=', id).where('estateId', '=', estateId),
);

export async function findPost(ctx: EstateContext, id: string): Promise<PostRow | undefined> {
  return (await selectPost(ctx, { id, estateId: ctx.estate.id }))[0];
}

/** Every change to a post, its reactions or its comments starts here, so they take turns. */
export async function lockPost(tx: MemberTx, id: string): Promise<PostRow> {
  const locked = tx.db
    .updateTable('posts')
    .set((eb) => ({ revision: eb('revision', '+', 1) }))
    .where('id', '=', id)
    .where('estateId', '=', tx.estate.id)
    .$if(tx.role !== 'admin', (query) => query.where(shownTo(tx.db, tx.userId)));
  return found(await locked.returningAll().executeTakeFirst());
}
