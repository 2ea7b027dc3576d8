import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import type { EstateContext, EstateTx, MemberContext, MemberTx } from '../../platform/context';
import { precompiled } from '../../platform/database/precompiled';
import type { Db, Tables } from '../../platform/database/tables';
import { found } from '../../platform/errors';
import { selectBlocked } from '../../shared/people/blocks';
import type { PostRow } from './tables';

/** A block hides a person's posts, but never an announcement. */
export function shownTo(
  db: Db,
  viewerId: string,
): (eb: ExpressionBuilder<Tables, 'posts'>) => Expression<SqlBool> {
  return (eb) =>
    eb('posts.authorId', 'not in', selectBlocked(db, viewerId)).or('category', '=', 'announcement');
}

/** Whose blocks hide a post that is asked for by its id. An admin can open a reported post whomever they have blocked. */
export const blockerIn = ({ role, userId }: MemberContext): string | undefined =>
  role === 'admin' ? undefined : userId;

const selectPost = precompiled(
  (db, { id, estateId, blockerId }: { id: string; estateId: string; blockerId?: string }) => {
    const post = db.selectFrom('posts').selectAll().where('id', '=', id).where('estateId', '=', estateId);
    return blockerId === undefined ? post : post.where(shownTo(db, blockerId));
  },
);

/** Whoever may see it. For jobs and the report queue. */
export async function findPost(ctx: EstateContext, id: string): Promise<PostRow | undefined> {
  return (await selectPost(ctx, { id, estateId: ctx.estate.id }))[0];
}

/** Every read of what belongs to a post starts here. */
export async function requireShownPost(ctx: MemberContext, id: string): Promise<PostRow> {
  return found((await selectPost(ctx, { id, estateId: ctx.estate.id, blockerId: blockerIn(ctx) }))[0]);
}

/** Every change to a post or to what belongs to it starts here, so they take turns. One that `isPrivate` to its caller leaves the revision as it is. */
export async function lockPost(
  tx: MemberTx,
  id: string,
  { evenIfHidden = false, isPrivate = false } = {},
): Promise<PostRow> {
  const blockerId = evenIfHidden ? undefined : blockerIn(tx);
  const post = tx.db
    .updateTable('posts')
    .set((eb) => ({ revision: eb('revision', '+', isPrivate ? 0 : 1) }))
    .where('id', '=', id)
    .where('estateId', '=', tx.estate.id);
  return found(
    await (blockerId ? post.where(shownTo(tx.db, blockerId)) : post).returningAll().executeTakeFirst(),
  );
}

/** The same turn, for a repair that changes nothing of the post itself. Undefined where it is gone. */
export function lockAnyPost({ db, estate }: EstateTx, id: string): Promise<PostRow | undefined> {
  return db
    .updateTable('posts')
    .set((eb) => ({ revision: eb.ref('revision') }))
    .where((eb) => eb.and({ id, estateId: estate.id }))
    .returningAll()
    .executeTakeFirst();
}
