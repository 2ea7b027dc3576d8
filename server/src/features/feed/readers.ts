import type { Post, postApi, Received } from '@estate/contract';
import { sql, type Insertable } from 'kysely';
import { lockMembership } from '../../platform/access/sessions';
import {
  transact,
  type Context,
  type EstateTx,
  type MemberContext,
  type MemberTx,
  type Tx,
} from '../../platform/context';
import { toFlag } from '../../platform/database/tables';
import { Refusal } from '../../platform/errors';
import { emitToUsers } from '../../platform/realtime/realtime';
import { startRunAt } from '../../shared/notifications/comment-runs';
import { readThread } from '../../shared/notifications/inbox';
import { withoutBlockersOf } from '../../shared/people/blocks';
import { mentionedIn } from '../../shared/people/stored-text';
import { lockPost, requireShownPost } from './post-access';
import { emitCounts, emitOwnView } from './post-events';
import { getPost } from './posts';
import type { CommentRow, PostRow, ReaderRow } from './tables';

type OwnState = Omit<Insertable<ReaderRow>, 'userId' | 'postId'>;

async function setOwnState({ db, userId }: MemberTx, postId: string, state: OwnState): Promise<void> {
  await db
    .insertInto('postReaders')
    .values({ userId, postId, ...state })
    .onConflict((conflict) => conflict.columns(['userId', 'postId']).doUpdateSet(state))
    .execute();
}

/** The membership is locked first, so that no row is written behind the clean-up of a departure. */
async function changeOwnState(
  ctx: MemberContext,
  id: string,
  change: (tx: MemberTx, post: PostRow) => Promise<void>,
): Promise<Post> {
  await transact(ctx, async (tx) => {
    await lockMembership(tx);
    await change(tx, await lockPost(tx, id, { isPrivate: true }));
    emitToUsers(tx, [tx.userId], 'post', { change: 'edited', id });
  });
  return getPost(ctx, id);
}

export function setFollowing(
  ctx: MemberContext,
  { id, following }: Received<typeof postApi.follow>,
): Promise<Post> {
  return changeOwnState(ctx, id, (tx) =>
    setOwnState(tx, id, { interest: following ? 'following' : 'muted' }),
  );
}

export function setSaved(ctx: MemberContext, { id, saved }: Received<typeof postApi.save>): Promise<Post> {
  return changeOwnState(ctx, id, (tx) => setOwnState(tx, id, { saved: toFlag(saved) }));
}

export async function goingTo({ db }: Context, postId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('postReaders')
    .select('userId')
    .where('postId', '=', postId)
    .where('going', '=', 1)
    .execute();
  return rows.map(({ userId }) => userId);
}

async function recountGoing(tx: EstateTx, postId: string): Promise<void> {
  const goingCount = (await goingTo(tx, postId)).length;
  const post = tx.db
    .updateTable('posts')
    .set((eb) => ({ goingCount, revision: eb('revision', '+', 1) }))
    .where('id', '=', postId);
  emitCounts(tx, 'reacted', await post.returningAll().executeTakeFirstOrThrow());
}

export function setGoing(ctx: MemberContext, { id, going }: Received<typeof postApi.go>): Promise<Post> {
  return changeOwnState(ctx, id, async (tx, post) => {
    if (going && post.startsAt === null) throw new Refusal('not_an_event');
    await setOwnState(tx, id, { going: toFlag(going) });
    await recountGoing(tx, id);
  });
}

/** A comment that came after the reader's screen was loaded stays new, in the Feed and in the inbox. */
export function markPostRead(
  ctx: MemberContext,
  { id, upTo = id, shownIds }: Received<typeof postApi.read>,
): Promise<void> {
  return transact(ctx, async (tx) => {
    await lockMembership(tx);
    const { latestId } = await requireShownPost(tx, id);
    const newest = latestId ?? id;
    const readUpTo = upTo < id ? id : upTo > newest ? newest : upTo;
    const marked = await tx.db
      .insertInto('postReaders')
      .values({ userId: tx.userId, postId: id, readUpTo })
      .onConflict((conflict) =>
        conflict
          .columns(['userId', 'postId'])
          .doUpdateSet({ readUpTo })
          .where((eb) => eb('postReaders.readUpTo', 'is', null).or('postReaders.readUpTo', '<', readUpTo)),
      )
      .returning('userId')
      .executeTakeFirst();
    if (marked) emitOwnView(tx, [tx.userId]);
    await readThread(tx, id, readUpTo, shownIds);
    if (readUpTo === newest) return;
    const later = tx.db
      .selectFrom('comments')
      .select('id')
      .where('postId', '=', id)
      .where('id', '>', readUpTo);
    const next = await later.orderBy('id').limit(1).executeTakeFirst();
    if (next) await startRunAt(tx, tx.userId, id, next.id);
  });
}

export async function findFollowers(
  { db }: Context,
  post: PostRow,
): Promise<{ followerIds: string[]; mutedIds: Set<string> }> {
  const rows = await db
    .selectFrom('postReaders')
    .select(['userId', 'interest'])
    .where('postId', '=', post.id)
    .where('interest', 'is not', null)
    .execute();
  const mutedIds = new Set(rows.filter(({ interest }) => interest === 'muted').map(({ userId }) => userId));
  const interested = new Set([post.authorId, ...mentionedIn(post.body), ...rows.map(({ userId }) => userId)]);
  return { followerIds: [...interested].filter((userId) => !mutedIds.has(userId)), mutedIds };
}

/** Commenting follows the post and reads it so far, but undoes no mute. */
export async function followByCommenting(tx: Tx, { id, postId, authorId }: CommentRow): Promise<void> {
  emitOwnView(tx, [authorId]);
  await tx.db
    .insertInto('postReaders')
    .values({ userId: authorId, postId, interest: 'following', readUpTo: id })
    .onConflict((conflict) =>
      conflict.columns(['userId', 'postId']).doUpdateSet({
        readUpTo: id,
        interest: sql`case when "postReaders".interest = 'muted' then 'muted' else 'following' end`,
      }),
    )
    .execute();
}

/** Being mentioned in a comment follows the post too, unless its writer is blocked. */
export async function followByMention(
  tx: Tx,
  { postId, authorId }: CommentRow,
  mentionedIds: string[],
): Promise<void> {
  const userIds = await withoutBlockersOf(tx, authorId, mentionedIds);
  if (userIds.length === 0) return;
  emitOwnView(tx, userIds);
  await tx.db
    .insertInto('postReaders')
    .values(userIds.map((userId) => ({ userId, postId, interest: 'mentioned' })))
    .onConflict((conflict) =>
      conflict
        .columns(['userId', 'postId'])
        .doUpdateSet({ interest: 'mentioned' })
        .where('postReaders.interest', 'is', null),
    )
    .execute();
}

/** For those whose mention has been edited away or deleted, unless another comment has one. */
export async function unfollowUnmentioned(tx: Tx, postId: string, userIds: string[]): Promise<void> {
  const { db } = tx;
  emitOwnView(tx, userIds);
  for (const userId of userIds) {
    const mentioning = db
      .selectFrom('commentMentions')
      .select('commentId')
      .where('commentMentions.postId', '=', postId)
      .where('commentMentions.userId', '=', userId);
    await db
      .updateTable('postReaders')
      .set({ interest: null })
      .where((eb) => eb.and({ userId, postId, interest: 'mentioned' }).and(eb.not(eb.exists(mentioning))))
      .execute();
  }
}

export async function forgetReader(tx: EstateTx, userId: string): Promise<void> {
  const rows = await tx.db
    .deleteFrom('postReaders')
    .where('userId', '=', userId)
    .returning(['postId', 'going'])
    .execute();
  for (const { postId, going } of rows) if (going) await recountGoing(tx, postId);
}
