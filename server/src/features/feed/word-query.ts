// Asks the index of words, in each engine's syntax. A post and each of its comments are separate rows there.
import { countCharacters, KEY_LENGTH } from '@estate/contract';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../platform/context';
import { isPostgres, precompiled } from '../../platform/database/precompiled';
import type { Db } from '../../platform/database/tables';
import type { CommentRow } from './tables';

/** On SQLite a post's number is a multiple of this, and its comments take the numbers after it. */
const THREAD_SPAN = sql.lit(2 ** 24);

/** Matches a text that has a key for each of these prefixes. */
export function wordQueryOf({ services }: Context, prefixes: string[]): string {
  if (services.engine.name === 'postgres') return prefixes.map((prefix) => `'${prefix}':*`).join(' & ');
  // FTS5 has an index for each shorter prefix. For one of full length, it would read every text that has it.
  const star = (prefix: string): string => (countCharacters(prefix) < KEY_LENGTH ? '*' : '');
  return prefixes.map((prefix) => `"${prefix}"${star(prefix)}`).join(' ');
}

/** A thread with at most this many comments is cheaper to read whole than to ask the index about. */
export const SHORT_THREAD = 20;

/** A key's prefix in the form that `threadMayHave` takes. */
export function asSought(ctx: Context, prefix: string): string {
  return ctx.services.engine.name === 'postgres' ? wordQueryOf(ctx, [prefix]) : ` ${prefix}`;
}

/**
 * False where neither the post of the outer query nor any of its comments has what is `sought`. SQLite
 * passes every long thread, since asking the index about each would make the query a long one.
 */
export function threadMayHave(db: Db, sought: string): RawBuilder<boolean> {
  if (isPostgres(db))
    return sql`posts.id in (select "postId" from "postWords"
      where word_vector(words) @@ ${sought}::tsquery)`;
  return sql`("commentCount" > ${sql.lit(SHORT_THREAD)} or exists (select 1 from "postWords"
    where "postWords"."postId" = posts.id and instr(' ' || words, ${sought})))`;
}

interface Leads {
  /** Of texts, of which a thread can have several. */
  count: number;
  /** As JSON. */
  postIds: string;
  lastId: string;
}

interface LeadFilter {
  query: string;
  before?: string;
  limit: number;
}

/**
 * SQLite only: the post of each text that matches, newest first. Posts are numbered as they are stored, and
 * SQLite stores them in the order of their ids.
 */
export const findLeads = precompiled((db, { query, before, limit }: LeadFilter) => {
  const newest = sql`select number from index_posts where "postId" < ${before} order by "postId" desc limit 1`;
  const older = before === undefined ? sql`` : sql`and rowid < coalesce((${newest}), 0) + ${THREAD_SPAN}`;
  const texts = sql`select rowid from index_words where index_words match ${query} ${older}
    order by rowid desc limit ${limit}`;
  const leads = sql<Leads>`
    select coalesce(sum(texts), 0) as count, json_group_array("postId") as "postIds", min("postId") as "lastId"
    from (select rowid / ${THREAD_SPAN} * ${THREAD_SPAN} as thread, count(*) as texts from (${texts}) group by 1)
    cross join index_posts on number = thread`;
  return { compile: () => leads.compile(db) };
});

export type FoundComment = Pick<CommentRow, 'id' | 'postId' | 'authorId' | 'body'>;

interface CommentFilter {
  postId: string;
  query: string;
  /** A comment's id, or nothing to start at the first. */
  afterId: string;
  limit: number;
}

/** A thread's next comments that match, oldest first. */
export const findCommentsMatching = precompiled((db, { postId, query, afterId, limit }: CommentFilter) => {
  const columns = sql`comments.id, comments."postId", "authorId", body`;
  const first = sql`(select number from index_posts where "postId" = ${postId})`;
  const reached = sql`(select number from index_comments where "commentId" = ${afterId})`;
  const comments = isPostgres(db)
    ? sql<FoundComment>`select ${columns} from "postWords" join comments on id = "commentId"
        where "postWords"."postId" = ${postId} and "commentId" > ${afterId}
          and word_vector(words) @@ ${query}::tsquery
        order by "commentId" limit ${limit}`
    : sql<FoundComment>`select ${columns} from index_words cross join index_comments cross join comments
        where index_words match ${query} and number = index_words.rowid and comments.id = "commentId"
          and index_words.rowid > max(${first}, coalesce(${reached}, 0))
          and index_words.rowid < ${first} + ${THREAD_SPAN}
        order by index_words.rowid limit ${limit}`;
  return { compile: () => comments.compile(db) };
});
