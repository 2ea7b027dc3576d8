import { hashtagsOf, tagKey, type postApi, type Received, type Reply } from '@estate/contract';
import type { MemberContext } from '../../platform/context';
import { wholePage } from '../../platform/paging';
import { readText } from '../../shared/people/stored-text';

/** In the form in which a post stores them. */
export function hashtagsIn({ estate }: MemberContext, body: string): string {
  return hashtagsOf(readText(body, estate)).join(' ');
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

export async function suggestTags(
  { db, estate }: MemberContext,
  { prefix, limit }: Received<typeof postApi.tags>,
): Promise<Reply<typeof postApi.tags>> {
  const key = tagKey(prefix);
  const tags = await db
    .selectFrom('estateTags')
    .select(['tag', 'uses'])
    .where('estateId', '=', estate.id)
    .where('key', '>=', key)
    .where('key', '<', key + LAST_CHARACTER)
    .orderBy('uses', 'desc')
    .orderBy('key')
    .limit(limit)
    .execute();
  return wholePage(tags);
}
