import { wordsOf } from '../features/feed/search-index';
import { batches } from '../platform/collections';
import { runStatements } from '../platform/database/migrate';
import { isPostgres } from '../platform/database/precompiled';
import type { Db } from '../platform/database/tables';
import { mentionedIn } from '../shared/people/stored-text';

// Each post and each comment gets its own row of words, so that a change to one touches no other. The rest
// lets a thread's latest comment, its writers and those whom it mentions be found without reading it all.
const tables = `
drop table "postWords";
create table "postWords" (
  "postId" bytetext not null references posts on delete cascade,
  "commentId" bytetext not null default '',
  words bytetext not null,
  primary key ("postId", "commentId")
);
create table "commentMentions" (
  "postId" bytetext not null references posts on delete cascade,
  "userId" bytetext not null references users,
  "commentId" bytetext not null,
  primary key ("postId", "userId", "commentId")
);
create index mentions_by_comment on "commentMentions" ("commentId");
create index comments_by_age on comments ("postId", id, deleted, "authorId");
create index comments_by_writer on comments ("postId", "authorId", deleted);
`;

const postgresIndex = 'create index posts_by_word on "postWords" using gin (word_vector(words));';

// FTS5 finds rows by number. A post's number is a multiple of this, and its comments take the numbers after it.
const THREAD_SPAN = 2 ** 24;

// With contentless_delete, removing a row only marks its number, however many words it had. The words stay
// until their segments are merged, and a row in index_removals asks for that merge. The first row is for the
// many segments that filling the index leaves. With usermerge at 2, a merge of two segments goes on until it
// is done. Small pages make it cheap to skip to a number.
const sqliteIndex = `
drop table index_words;
drop table index_posts;
create table index_posts (number integer primary key, "postId" text not null unique);
create table index_comments (number integer primary key, "commentId" text not null unique);
create table index_removals (number integer primary key);
insert into index_removals values (null);
create virtual table index_words using fts5(words, content = '', contentless_delete = 1, detail = none,
  prefix = '1 2 3 4 5 6 7', tokenize = "ascii tokenchars '#_'");
insert into index_words (index_words, rank) values ('pgsz', 256);
insert into index_words (index_words, rank) values ('usermerge', 2);
`;

const ofPost = (row: string): string => `(select number from index_posts where "postId" = ${row}."postId")`;
const ofComment = (row: string): string =>
  `(select number from index_comments where "commentId" = ${row}."commentId")`;
const numberOf = (row: string): string => `iif(${row}."commentId" = '', ${ofPost(row)}, ${ofComment(row)})`;

const nextPost = `(select coalesce(max(number), 0) + ${THREAD_SPAN} from index_posts)`;
const nextComment = `(select coalesce(max(number), ${ofPost('new')}) + 1 from index_comments
  where number > ${ofPost('new')} and number < ${ofPost('new')} + ${THREAD_SPAN})`;
const add = `insert into index_words (rowid, words) values (${numberOf('new')}, new.words);`;
const remove = `delete from index_words where rowid = ${numberOf('old')}; insert into index_removals values (null);`;

// A statement ends where a line ends with a semicolon, so none inside a trigger does.
const sqliteTriggers = `
create trigger post_words_added after insert on "postWords" when new."commentId" = '' begin
  insert into index_posts values (${nextPost}, new."postId"); ${add} end;
create trigger comment_words_added after insert on "postWords" when new."commentId" <> '' begin
  insert into index_comments values (${nextComment}, new."commentId"); ${add} end;
create trigger words_changed after update on "postWords" begin ${remove} ${add} end;
create trigger post_words_removed after delete on "postWords" when old."commentId" = '' begin
  ${remove} delete from index_posts where "postId" = old."postId"; end;
create trigger comment_words_removed after delete on "postWords" when old."commentId" <> '' begin
  ${remove} delete from index_comments where "commentId" = old."commentId"; end;
`;

const ROWS_AT_A_TIME = 500;

/** Gives the next posts and their comments their rows, in the index's order. It returns the last post's id. */
async function fillIn(tx: Db, afterId: string): Promise<string | undefined> {
  const posts = await tx
    .selectFrom('posts')
    .select(['id', 'body'])
    .where('id', '>', afterId)
    .orderBy('id')
    .limit(ROWS_AT_A_TIME)
    .execute();
  const lastId = posts.at(-1)?.id;
  if (lastId === undefined) return undefined;
  const comments = await tx
    .selectFrom('comments')
    .select(['id', 'postId', 'body'])
    .where('postId', '>', afterId)
    .where('postId', '<=', lastId)
    .execute();

  const rows = [
    ...posts.map((post) => ({ postId: post.id, commentId: '', words: wordsOf([post]) })),
    ...comments.map((each) => ({ postId: each.postId, commentId: each.id, words: wordsOf([each]) })),
  ].sort((a, b) => (a.postId + a.commentId < b.postId + b.commentId ? -1 : 1));
  for (const batch of batches(rows, ROWS_AT_A_TIME)) await tx.insertInto('postWords').values(batch).execute();

  const mentions = comments.flatMap(({ id, postId, body }) =>
    mentionedIn(body).map((userId) => ({ postId, userId, commentId: id })),
  );
  for (const batch of batches(mentions, ROWS_AT_A_TIME))
    await tx.insertInto('commentMentions').values(batch).execute();
  return lastId;
}

export async function commentWords(tx: Db): Promise<void> {
  await runStatements(tx, isPostgres(tx) ? tables : tables + sqliteIndex + sqliteTriggers);
  for (let afterId: string | undefined = ''; afterId !== undefined;) afterId = await fillIn(tx, afterId);
  if (isPostgres(tx)) await runStatements(tx, postgresIndex);
}
