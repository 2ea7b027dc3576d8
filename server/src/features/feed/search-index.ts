import { countCharacters, indexKeysOf, KEY_LENGTH, keyPrefixesOf, limits, type Term } from '@estate/contract';
import { sql, type AliasedRawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Context, Tx } from '../../platform/context';
import type { Db, Tables } from '../../platform/database/tables';
import { withoutMentions } from '../../shared/people/stored-text';
import { listIn } from './describe-post';
import type { PostRow, WritingRow } from './tables';

type Writing = Pick<WritingRow, 'body'>;

/** A thread's row in `postWords`. Names are left out, so a deleted account cannot be found by its name. */
export function wordsOf(writings: Writing[], known: string[] = []): string {
  const keys = new Set([...known, ...writings.flatMap(({ body }) => indexKeysOf(withoutMentions(body)))]);
  return [...keys].slice(0, limits.indexedWords).join(' ');
}

async function storeWords({ db }: Tx, postId: string, words: string): Promise<void> {
  await db
    .updateTable('postWords')
    .set({ words })
    .where('postId', '=', postId)
    .where('words', '<>', words)
    .execute();
}

export async function indexNewComment(tx: Tx, postId: string, comment: Writing): Promise<void> {
  const { words } = await tx.db
    .selectFrom('postWords')
    .select('words')
    .where('postId', '=', postId)
    .executeTakeFirstOrThrow();
  await storeWords(tx, postId, wordsOf([comment], listIn(words)));
}

/** After an edit or a deletion, since another comment may have the same words. */
export async function reindexThread(tx: Tx, post: PostRow): Promise<void> {
  const comments = await tx.db.selectFrom('comments').select('body').where('postId', '=', post.id).execute();
  await storeWords(tx, post.id, wordsOf([post, ...comments]));
}

export const reindexComment = (tx: Tx, post: PostRow, _comment: WritingRow): Promise<void> =>
  reindexThread(tx, post);

/** The same search in each engine's syntax. */
export interface WordFilter {
  fts5?: string;
  tsquery?: string;
}

export function wordFilterOf({ services }: Context, terms: Term[]): WordFilter {
  const prefixes = keyPrefixesOf(terms);
  // FTS5 has an index for each shorter prefix. For one of full length, it would read every post that has it.
  const star = (prefix: string): string => (countCharacters(prefix) < KEY_LENGTH ? '*' : '');
  return services.engine.name === 'sqlite'
    ? { fts5: prefixes.map((prefix) => `"${prefix}"${star(prefix)}`).join(' ') }
    : { tsquery: prefixes.map((prefix) => `'${prefix}':*`).join(' & ') };
}

/** Posts are numbered as they are stored, which can differ from the order of their ids among those written at once. */
const NUMBERING_SLACK = sql.lit(100);

/** The posts that may have the words, and the column that orders them where the index has its own. */
export function selectPostsWith(
  db: Db,
  { fts5, tsquery, before }: WordFilter & { before?: string },
): { posts: SelectQueryBuilder<Tables, 'posts', object>; order?: string } {
  if (tsquery !== undefined) {
    const having = sql`select "postId" from "postWords" where word_vector(words) @@ ${tsquery}::tsquery`;
    return { posts: db.selectFrom('posts').where(sql<boolean>`posts.id in (${having})`) };
  }
  if (fts5 === undefined) return { posts: db.selectFrom('posts') };

  // A cross join makes SQLite start from the words, which come newest first.
  const joined = sql`index_words cross join index_posts cross join posts`.as('posts') as AliasedRawBuilder<
    PostRow,
    'posts'
  >;
  let posts = db
    .selectFrom(joined)
    .where(
      sql<boolean>`index_words match ${fts5} and number = index_words.rowid and posts.id = index_posts."postId"`,
    );
  if (before !== undefined) {
    const next = sql`select number from index_posts where "postId" < ${before} order by "postId" desc limit 1`;
    posts = posts.where(sql<boolean>`index_words.rowid <= (${next}) + ${NUMBERING_SLACK}`);
  }
  return {
    posts: posts as unknown as SelectQueryBuilder<Tables, 'posts', object>,
    order: 'index_words.rowid',
  };
}
