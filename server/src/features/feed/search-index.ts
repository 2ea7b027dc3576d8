import { indexKeysOf } from '@estate/contract';
import type { CompiledQuery } from 'kysely';
import type { Tx } from '../../platform/context';
import { insertion, runInserts } from '../../platform/database/precompiled';
import { mentionedIn, withoutMentions } from '../../shared/people/stored-text';
import type { PostRow, WritingRow } from './tables';

type Writing = Pick<WritingRow, 'id' | 'body'>;

/** No one text has this many. Migration 021 joins a whole thread's, which must fit PostgreSQL's `tsvector`. */
const MOST_KEYS = 30_000;

/** A row's `words` in `postWords`. Names are left out, so a deleted account cannot be found by its name. */
export function wordsOf(writings: Pick<Writing, 'body'>[]): string {
  const keys = new Set(writings.flatMap(({ body }) => indexKeysOf(withoutMentions(body))));
  return [...keys].slice(0, MOST_KEYS).join(' ');
}

export const wordsInsert = insertion('postWords');

async function storeWords({ db }: Tx, postId: string, commentId: string, words: string): Promise<void> {
  await db
    .updateTable('postWords')
    .set({ words })
    .where('postId', '=', postId)
    .where('commentId', '=', commentId)
    .where('words', '<>', words)
    .execute();
}

const mentionInsert = insertion('commentMentions');

function mentionInserts(tx: Tx, postId: string, { id: commentId, body }: Writing): CompiledQuery[] {
  return mentionedIn(body).map((userId) => mentionInsert(tx, { postId, userId, commentId }));
}

export function indexNewComment(tx: Tx, postId: string, comment: Writing): Promise<void> {
  const words = wordsInsert(tx, { postId, commentId: comment.id, words: wordsOf([comment]) });
  return runInserts(tx, [words, ...mentionInserts(tx, postId, comment)]);
}

/** After an edit, or a deletion that has emptied its body. */
export async function reindexComment(tx: Tx, post: PostRow, comment: Writing): Promise<void> {
  await storeWords(tx, post.id, comment.id, wordsOf([comment]));
  await tx.db.deleteFrom('commentMentions').where('commentId', '=', comment.id).execute();
  await runInserts(tx, mentionInserts(tx, post.id, comment));
}

export function reindexPostWords(tx: Tx, post: PostRow): Promise<void> {
  return storeWords(tx, post.id, '', wordsOf([post]));
}
