import { PostgresAdapter } from 'kysely';
import { groupBy } from '../platform/collections';
import { runStatements } from '../platform/database/migrate';
import type { Db } from '../platform/database/tables';
import { wordsOf } from '../features/feed/search-index';
import { previewOf } from '../shared/people/stored-text';

const table = `
create table "postWords" (
  "postId" bytetext primary key references posts on delete cascade,
  words bytetext not null
);
`;

// The stated cost keeps the planner from reading post after post for a rare word. A function in SQL would lose it.
const postgresIndex = `
create or replace function word_vector(words text) returns tsvector language plpgsql immutable cost 1000
  as $$ begin return array_to_tsvector(string_to_array(words, ' ')); end $$;
create index posts_by_word on "postWords" using gin (word_vector(words));
`;

/** Reading newest first, FTS5 decodes a whole page to skip to a post in it. Its usual pages are 16 times as large. */
const INDEX_PAGE_BYTES = 256;

// FTS5 finds rows by number. "postWords" cannot hold that number, since archives move between the engines.
const add = `insert into index_words (rowid, words) select number, new.words from index_posts where "postId" = new."postId";`;
const remove = `insert into index_words (index_words, rowid, words) select 'delete', number, old.words from index_posts where "postId" = old."postId";`;
const sqliteIndex = `
create table index_posts (number integer primary key, "postId" text not null unique);
create virtual table index_words using fts5(words, content = '', detail = none, columnsize = 0,
  prefix = '1 2 3 4 5 6 7', tokenize = "ascii tokenchars '#_'");
insert into index_words (index_words, rank) values ('pgsz', ${INDEX_PAGE_BYTES});
create trigger words_added after insert on "postWords" begin
  insert into index_posts ("postId") values (new."postId"); ${add} end;
create trigger words_changed after update on "postWords" begin ${remove} ${add} end;
create trigger words_removed after delete on "postWords" begin
  ${remove} delete from index_posts where "postId" = old."postId"; end;
`;

const POSTS_AT_A_TIME = 500;

/** Gives the next posts their words and their latest comment. It returns the last one's id. */
async function fillIn(tx: Db, afterId: string): Promise<string | undefined> {
  const posts = await tx
    .selectFrom('posts')
    .select(['id', 'body'])
    .where('id', '>', afterId)
    .orderBy('id')
    .limit(POSTS_AT_A_TIME)
    .execute();
  const lastId = posts.at(-1)?.id;
  if (lastId === undefined) return undefined;
  const comments = await tx
    .selectFrom('comments')
    .select(['id', 'postId', 'authorId', 'body'])
    .where('postId', '>', afterId)
    .where('postId', '<=', lastId)
    .where('deleted', '=', 0)
    .orderBy('id')
    .execute();
  const threads = groupBy(comments, ({ postId }) => postId);

  const rows = posts.map((post) => ({
    postId: post.id,
    words: wordsOf([post, ...(threads.get(post.id) ?? [])]),
  }));
  await tx.insertInto('postWords').values(rows).execute();
  for (const { id, postId, authorId, body } of [...threads.values()].flatMap((thread) => thread.slice(-1)))
    await tx
      .updateTable('posts')
      .set({ latestId: id, latestAuthorId: authorId, latestPreview: previewOf(body) })
      .where('id', '=', postId)
      .execute();
  return lastId;
}

export async function wordSearch(tx: Db): Promise<void> {
  const isPostgres = tx.getExecutor().adapter instanceof PostgresAdapter;
  await runStatements(tx, table + (isPostgres ? postgresIndex : sqliteIndex));
  for (let afterId: string | undefined = ''; afterId !== undefined;) afterId = await fillIn(tx, afterId);
}
