import type { Post } from '@estate/contract';
import { groupBy } from '../../platform/collections';
import type { MemberContext } from '../../platform/context';
import { blockedBy, selectBlocked } from '../../shared/people/blocks';
import { describeLatest } from './describe-post';
import { findLatestComment } from './latest-comment';
import type { ViewRow } from './post-query';

function isFollowing({ author, mentions }: Post, { interest }: ViewRow, userId: string): boolean {
  if (interest !== null) return interest !== 'muted';
  return author.id === userId || mentions.some((mention) => mention.userId === userId);
}

/** The same object where nothing differs, so that its encoded form is used again. */
function withOwnState(post: Post, view: ViewRow, userId: string): Post {
  const { myReaction, readUpTo } = view;
  const following = isFollowing(post, view, userId);
  if (!myReaction && !following && !view.saved && !view.going && readUpTo === null) return post;
  const newComments = following || readUpTo !== null ? 0 : null;
  return { ...post, myReaction, following, saved: view.saved === 1, going: view.going === 1, newComments };
}

/** For a post that has just been written, which spares reading it back. */
export const asSeenByAuthor = (post: Post): Post => ({ ...post, following: true, newComments: 0 });

async function countNewComments(
  { db, userId }: MemberContext,
  postIds: string[],
): Promise<Map<string, number>> {
  const rows = await db
    .selectFrom('posts')
    .leftJoin('postReaders', (join) => join.on('userId', '=', userId).onRef('postId', '=', 'posts.id'))
    .select('posts.id as postId')
    .select((eb) =>
      eb
        .selectFrom('comments')
        .select(eb.fn.countAll<number>().as('count'))
        .whereRef('comments.postId', '=', 'posts.id')
        // In this form the index skips the comments that have been read.
        .where('comments.id', '>', eb.fn.coalesce('readUpTo', eb.val('')))
        .where('deleted', '=', 0)
        .where('comments.authorId', '<>', userId)
        .where('comments.authorId', 'not in', selectBlocked(db, userId))
        .as('count'),
    )
    .where('posts.id', 'in', postIds)
    .execute();
  return new Map(rows.map(({ postId, count }) => [postId, count ?? 0]));
}

/** Takes the reactions and comments of those whom the reader has blocked out of the counts. */
async function withoutBlocked(ctx: MemberContext, posts: Post[]): Promise<Post[]> {
  const { db, userId, estate } = ctx;
  const ids = posts.map(({ id }) => id);
  const blockedIds = await blockedBy(ctx);
  const blocked = selectBlocked(db, userId);
  const reactions = await db
    .selectFrom('reactions')
    .select(['postId', 'kind'])
    .where('postId', 'in', ids)
    .where('userId', 'in', blocked)
    .execute();
  const comments = await db
    .selectFrom('comments')
    .select(['postId', (eb) => eb.fn.countAll<number>().as('count')])
    .where('postId', 'in', ids)
    .where('authorId', 'in', blocked)
    .where('deleted', '=', 0)
    .groupBy('postId')
    .execute();
  const reactionsOf = groupBy(reactions, ({ postId }) => postId);
  const hiddenComments = new Map(comments.map(({ postId, count }) => [postId, count]));

  const shown: Post[] = [];
  for (const post of posts) {
    const counts = { ...post.reactions };
    for (const { kind } of reactionsOf.get(post.id) ?? []) counts[kind] = Math.max(0, counts[kind] - 1);
    const hidesLatest = blockedIds.includes(post.latestComment?.author.id ?? '');
    shown.push({
      ...post,
      reactions: counts,
      commentCount: Math.max(0, post.commentCount - (hiddenComments.get(post.id) ?? 0)),
      latestComment: hidesLatest
        ? describeLatest(await findLatestComment(ctx, post.id, userId), estate)
        : post.latestComment,
    });
  }
  return shown;
}

/** The posts as this reader sees them. `views` are theirs, in the same order. */
export async function asSeenBy(ctx: MemberContext, posts: Post[], views: ViewRow[]): Promise<Post[]> {
  const unreadIds: string[] = [];
  let seen = posts.map((post, at) => {
    const view = views[at] as ViewRow;
    const own = withOwnState(post, view, ctx.userId);
    if (own.newComments !== null && (own.latestComment?.id ?? '') > (view.readUpTo ?? ''))
      unreadIds.push(post.id);
    return own;
  });
  if (unreadIds.length > 0) {
    const counts = await countNewComments(ctx, unreadIds);
    seen = seen.map((post) =>
      counts.has(post.id) ? { ...post, newComments: counts.get(post.id) ?? 0 } : post,
    );
  }
  return views[0]?.hasBlocks ? withoutBlocked(ctx, seen) : seen;
}
