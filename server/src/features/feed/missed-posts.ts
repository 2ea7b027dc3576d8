import { translateMentions } from '@estate/contract';
import { idBoundary } from '../../platform/ids';
import type { ReaderContext } from '../../platform/mail/news';
import { previewOf, readText } from '../../shared/people/stored-text';
import { shownTo } from './post-access';

const MOST_QUOTED = 3;

/** How many posts someone has missed, and the start of those with the most comments. */
export async function missedPosts(
  { db, userId, estate, t }: ReaderContext,
  since: number,
): Promise<string[]> {
  const rows = await db
    .selectFrom('posts')
    .select(['authorId', 'body'])
    .select(({ fn }) => fn.countAll<number>().over().as('count'))
    .where('estateId', '=', estate.id)
    // The id lets the index skip older posts.
    .where('id', '>=', idBoundary(since))
    .where('createdAt', '>', since)
    .where('authorId', '<>', userId)
    .where(shownTo(db, userId))
    .orderBy('commentCount', 'desc')
    .orderBy('id', 'desc')
    .limit(MOST_QUOTED)
    .execute();
  const quoted = rows.map(({ authorId, body }) =>
    t('mail.weekly.post', {
      name: estate.person(authorId).displayName,
      quote: translateMentions(readText(previewOf(body), estate), t).text,
    }),
  );
  return rows[0] ? [t('mail.weekly.posts', { count: rows[0].count }), ...quoted] : [];
}
