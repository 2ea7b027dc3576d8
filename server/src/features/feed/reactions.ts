import type { Post, postApi, ReactionKind, Received, Reply } from '@estate/contract';
import { transact, type MemberContext } from '../../platform/context';
import { idCursor, mapPage, toPage } from '../../platform/paging';
import { selectBlocked } from '../../shared/people/blocks';
import { lockPost, requireShownPost } from './post-access';
import { emitCounts, emitOwnView } from './post-events';
import { getPost } from './posts';

export async function setReaction(
  ctx: MemberContext,
  postId: string,
  kind: ReactionKind | null,
): Promise<Post> {
  await transact(ctx, async (tx) => {
    const { db, userId } = tx;
    const post = await lockPost(tx, postId);
    const counts = { like: post.like, love: post.love, laugh: post.laugh, wow: post.wow };
    const before = await db
      .deleteFrom('reactions')
      .where('userId', '=', userId)
      .where('postId', '=', postId)
      .returning('kind')
      .executeTakeFirst();
    if (before) counts[before.kind]--;
    if (kind) {
      counts[kind]++;
      await db.insertInto('reactions').values({ postId, userId, kind }).execute();
    }
    await db.updateTable('posts').set(counts).where('id', '=', postId).execute();
    emitCounts(tx, 'reacted', { ...post, ...counts });
    emitOwnView(tx, [userId]);
  });
  return getPost(ctx, postId);
}

type ListReactions = typeof postApi.reactions;

export async function listReactions(
  ctx: MemberContext,
  { id, cursor, limit }: Received<ListReactions>,
): Promise<Reply<ListReactions>> {
  await requireShownPost(ctx, id);
  const rows = await ctx.db
    .selectFrom('reactions')
    .select(['userId', 'kind'])
    .where('postId', '=', id)
    .where('userId', '>', idCursor(cursor) ?? '')
    .where('userId', 'not in', selectBlocked(ctx.db, ctx.userId))
    .orderBy('userId')
    .limit(limit + 1)
    .execute();
  return mapPage(
    toPage(rows, limit, ({ userId }) => userId),
    ({ userId, kind }) => ({ person: ctx.estate.person(userId), kind }),
  );
}
