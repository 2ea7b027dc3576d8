import type { Post, postApi, ReactionKind, Received, Reply } from '@estate/contract';
import { transact, type MemberContext } from '../../platform/context';
import { found } from '../../platform/errors';
import { idCursor, mapPage, toPage } from '../../platform/paging';
import { emitToEstate } from '../../platform/realtime/realtime';
import { countsOf, findPost, getPost, lockPost } from './posts';

export async function setReaction(
  ctx: MemberContext,
  postId: string,
  kind: ReactionKind | null,
): Promise<Post> {
  await transact(ctx, async (tx) => {
    const { db, userId } = tx;
    const counts = countsOf(await lockPost(tx, postId));
    const before = await db
      .deleteFrom('reactions')
      .where('userId', '=', userId)
      .where('postId', '=', postId)
      .returning('kind')
      .executeTakeFirst();
    if (before) counts.reactions[before.kind]--;
    if (kind) {
      counts.reactions[kind]++;
      await db.insertInto('reactions').values({ postId, userId, kind }).execute();
    }
    await db.updateTable('posts').set(counts.reactions).where('id', '=', postId).execute();
    emitToEstate(tx, 'post', { change: 'reacted', id: postId, counts });
  });
  return getPost(ctx, postId);
}

type ListReactions = typeof postApi.reactions;

export async function listReactions(
  ctx: MemberContext,
  { id, cursor, limit }: Received<ListReactions>,
): Promise<Reply<ListReactions>> {
  found(await findPost(ctx, id));
  const rows = await ctx.db
    .selectFrom('reactions')
    .select(['userId', 'kind'])
    .where('postId', '=', id)
    .where('userId', '>', idCursor(cursor) ?? '')
    .orderBy('userId')
    .limit(limit + 1)
    .execute();
  return mapPage(
    toPage(rows, limit, ({ userId }) => userId),
    ({ userId, kind }) => ({ person: ctx.estate.person(userId), kind }),
  );
}
