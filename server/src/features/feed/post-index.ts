import { BOARD } from '@estate/contract';
import type { CompiledQuery } from 'kysely';
import type { MemberTx } from '../../platform/context';
import { insertion, runInserts } from '../../platform/database/precompiled';
import { groupsIn, mentionedIn } from '../../shared/people/stored-text';
import { listIn } from './describe-post';
import { reindexPostWords, wordsInsert, wordsOf } from './search-index';
import type { PostRow } from './tables';
import { indexTags, unindexTags } from './tags';

const postInsert = insertion('posts');
const mentionInsert = insertion('postMentions');
const buildingInsert = insertion('postBuildings');

/** The buildings that a post is for or mentions. One that is for none in particular belongs to its author's. */
function buildingsOf({ estate }: MemberTx, { authorId, buildingIds, body }: PostRow): Set<string> {
  const own = buildingIds || (estate.standings.get(authorId)?.buildingId ?? '');
  return new Set([...listIn(own), ...groupsIn(body).filter((group) => group !== BOARD)]);
}

function listInserts(tx: MemberTx, post: PostRow): CompiledQuery[] {
  const { id: postId, estateId } = post;
  return [
    ...mentionedIn(post.body).map((userId) => mentionInsert(tx, { estateId, userId, postId })),
    ...[...buildingsOf(tx, post)].map((buildingId) => buildingInsert(tx, { buildingId, postId })),
  ];
}

/** Stores a new post with all that lets the Feed's chips and search find it. */
export async function insertIndexedPost(
  tx: MemberTx,
  post: PostRow,
  alongWith: CompiledQuery,
): Promise<void> {
  await runInserts(tx, [
    postInsert(tx, post),
    wordsInsert(tx, { postId: post.id, words: wordsOf([post]) }),
    ...listInserts(tx, post),
    alongWith,
  ]);
  await indexTags(tx, post.id, post.hashtags);
}

export async function reindexPost(tx: MemberTx, post: PostRow): Promise<void> {
  await unindexTags(tx, post.id);
  for (const table of ['postMentions', 'postBuildings'] as const)
    await tx.db.deleteFrom(table).where('postId', '=', post.id).execute();
  await indexTags(tx, post.id, post.hashtags);
  await runInserts(tx, listInserts(tx, post));
  await reindexPostWords(tx, post);
}
