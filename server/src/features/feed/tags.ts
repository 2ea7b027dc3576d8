import { hashtagsOf, limits, tagKey, type postApi, type Received, type Reply } from '@estate/contract';
import type { MemberContext } from '../../platform/context';
import { invalidField } from '../../platform/errors';
import { wholePage } from '../../platform/paging';
import { blockedBy, selectBlocked } from '../../shared/people/blocks';
import { readText } from '../../shared/people/stored-text';

/** In the form in which a post stores them. */
export function hashtagsIn({ estate }: MemberContext, body: string): string {
  const tags = hashtagsOf(readText(body, estate));
  if (tags.length > limits.hashtags)
    throw invalidField('text', { problem: 'too_many_tags', limit: limits.hashtags });
  return tags.join(' ');
}

export async function indexTags(
  { db, estate }: MemberContext,
  postId: string,
  hashtags: string,
): Promise<void> {
  const byKey = new Map(
    hashtags
      .split(' ')
      .filter(Boolean)
      .map((tag) => [tagKey(tag), tag]),
  );
  if (byKey.size === 0) return;
  // In one order, so that two posts cannot wait for each other's counters.
  const tags = [...byKey].sort().map(([key, tag]) => ({ estateId: estate.id, key, tag }));
  await db
    .insertInto('postTags')
    .values(tags.map((tag) => ({ ...tag, postId })))
    .execute();
  await db
    .insertInto('estateTags')
    .values(tags.map((tag) => ({ ...tag, uses: 1 })))
    .onConflict((conflict) =>
      conflict.columns(['estateId', 'key']).doUpdateSet((eb) => ({ uses: eb('estateTags.uses', '+', 1) })),
    )
    .execute();
}

export async function unindexTags({ db, estate }: MemberContext, postId: string): Promise<void> {
  const keys = (await db.deleteFrom('postTags').where('postId', '=', postId).returning('key').execute()).map(
    ({ key }) => key,
  );
  if (keys.length === 0) return;
  await db
    .updateTable('estateTags')
    .set((eb) => ({ uses: eb('uses', '-', 1) }))
    .where('estateId', '=', estate.id)
    .where('key', 'in', keys)
    .execute();
  await db
    .deleteFrom('estateTags')
    .where('estateId', '=', estate.id)
    .where('key', 'in', keys)
    .where('uses', '=', 0)
    .execute();
}

const LAST_CHARACTER = '\u{10ffff}';

/** How often each tag is used in posts that the caller's blocks hide. */
async function countHiddenUses({ db, estate, userId }: MemberContext): Promise<Map<string, number>> {
  const hidden = db
    .selectFrom('posts')
    .select('id')
    .where('authorId', 'in', selectBlocked(db, userId))
    .where('estateId', '=', estate.id)
    .where('category', '<>', 'announcement');
  const rows = await db
    .selectFrom('postTags')
    .select(['key', (eb) => eb.fn.countAll<number>().as('uses')])
    .where('postId', 'in', hidden)
    .groupBy('key')
    .execute();
  return new Map(rows.map(({ key, uses }) => [key, uses]));
}

export async function suggestTags(
  ctx: MemberContext,
  { prefix, limit }: Received<typeof postApi.tags>,
): Promise<Reply<typeof postApi.tags>> {
  const start = tagKey(prefix);
  const hidden = (await blockedBy(ctx)).length > 0 ? await countHiddenUses(ctx) : new Map<string, number>();
  const rows = await ctx.db
    .selectFrom('estateTags')
    .select(['key', 'tag', 'uses'])
    .where('estateId', '=', ctx.estate.id)
    .where('key', '>=', start)
    .where('key', '<', start + LAST_CHARACTER)
    .orderBy('uses', 'desc')
    .orderBy('key')
    .limit(limit + hidden.size)
    .execute();
  const tags = rows.map(({ key, tag, uses }) => ({ tag, uses: uses - (hidden.get(key) ?? 0) }));
  return wholePage(
    tags
      .filter(({ uses }) => uses > 0)
      .sort((a, b) => b.uses - a.uses)
      .slice(0, limit),
  );
}
