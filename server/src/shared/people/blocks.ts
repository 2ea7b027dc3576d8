import type { Topic } from '@estate/contract';
import type { SelectQueryBuilder } from 'kysely';
import { transact, type Context, type MemberContext, type UserContext } from '../../platform/context';
import { precompiled } from '../../platform/database/precompiled';
import type { Db, Tables } from '../../platform/database/tables';
import { Refusal } from '../../platform/errors';
import { emitToUsers } from '../../platform/realtime/realtime';

declare module '../../platform/database/tables' {
  interface Tables {
    blocks: { blockerId: string; blockedId: string };
  }
}

/** A subquery of the people whose writing this user has chosen not to see. */
export function selectBlocked(
  db: Db,
  userId: string,
): SelectQueryBuilder<Tables, 'blocks', { blockedId: string }> {
  return db.selectFrom('blocks').select('blockedId').where('blockerId', '=', userId);
}

export async function blockedBy({ db, userId }: UserContext): Promise<string[]> {
  return (await selectBlocked(db, userId).orderBy('blockedId').execute()).map(({ blockedId }) => blockedId);
}

const findBlocks = precompiled((db, { userId }: { userId: string }) =>
  db
    .selectFrom('blocks')
    .selectAll()
    .where((eb) => eb('blockerId', '=', userId).or('blockedId', '=', userId)),
);

/** Everyone with a block between them and this user, whichever of the two set it. */
export async function blockedEitherWay(ctx: Context, userId: string): Promise<Set<string>> {
  const rows = await findBlocks(ctx, { userId });
  return new Set(rows.map(({ blockerId, blockedId }) => (blockerId === userId ? blockedId : blockerId)));
}

export async function requireNoBlock(ctx: Context, userId: string, otherId: string): Promise<void> {
  if ((await blockedEitherWay(ctx, userId)).has(otherId)) throw new Refusal('blocked');
}

/** Those of these people who have not blocked this author. */
export async function withoutBlockersOf(
  { db }: Context,
  authorId: string,
  userIds: string[],
): Promise<string[]> {
  if (userIds.length === 0) return [];
  const blocks = await db
    .selectFrom('blocks')
    .select('blockerId')
    .where('blockedId', '=', authorId)
    .where('blockerId', 'in', userIds)
    .execute();
  return userIds.filter((userId) => !blocks.some(({ blockerId }) => blockerId === userId));
}

const TOPICS_THAT_HIDE: Topic[] = [
  'blocks',
  'members',
  'notifications',
  'posts',
  'parking',
  'listings',
  'conversations',
];

export function setBlock(ctx: MemberContext, blockedId: string, blocked: boolean): Promise<void> {
  const { userId: blockerId } = ctx;
  if (!ctx.estate.hasLivedHere(blockedId)) throw new Refusal('not_found');
  if (blockedId === blockerId) throw new Refusal('not_yourself');
  return transact(ctx, async (tx) => {
    if (blocked) {
      await tx.db
        .insertInto('blocks')
        .values({ blockerId, blockedId })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
      for (const feature of tx.services.features) await feature.onBlock?.(tx, blockedId);
    } else {
      await tx.db
        .deleteFrom('blocks')
        .where('blockerId', '=', blockerId)
        .where('blockedId', '=', blockedId)
        .execute();
    }
    for (const topic of TOPICS_THAT_HIDE) emitToUsers(tx, [blockerId], 'changed', { topic });
  });
}
