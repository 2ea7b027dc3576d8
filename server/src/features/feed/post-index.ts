import { BOARD } from '@estate/contract';
import type { MemberTx } from '../../platform/context';
import { insertion } from '../../platform/database/precompiled';
import { groupsIn, mentionedIn } from '../../shared/people/stored-text';
import { listIn } from './describe-post';
import { indexNewPost, reindexThread } from './search-index';
import type { PostRow } from './tables';
import { indexTags, unindexTags } from './tags';

const insertMention = insertion('postMentions');
const insertBuilding = insertion('postBuildings');

/** The buildings that a post is for or mentions. One that is for none in particular belongs to its author's. */
function buildingsOf({ estate }: MemberTx, { authorId, buildingIds, body }: PostRow): Set<string> {
  const own = buildingIds || (estate.standings.get(authorId)?.buildingId ?? '');
  return new Set([...listIn(own), ...groupsIn(body).filter((group) => group !== BOARD)]);
}

async function addToLists(tx: MemberTx, post: PostRow): Promise<void> {
  const { id: postId, estateId } = post;
  await indexTags(tx, postId, post.hashtags);
  for (const userId of mentionedIn(post.body)) await insertMention(tx, { estateId, userId, postId });
  for (const buildingId of buildingsOf(tx, post)) await insertBuilding(tx, { buildingId, postId });
}

/** Makes the Feed's chips and search find a new post. */
export async function indexPost(tx: MemberTx, post: PostRow): Promise<void> {
  await addToLists(tx, post);
  await indexNewPost(tx, post);
}

export async function reindexPost(tx: MemberTx, post: PostRow): Promise<void> {
  await unindexTags(tx, post.id);
  for (const table of ['postMentions', 'postBuildings'] as const)
    await tx.db.deleteFrom(table).where('postId', '=', post.id).execute();
  await addToLists(tx, post);
  await reindexThread(tx, post);
}
