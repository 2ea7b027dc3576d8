import type { Context } from '../../platform/context';
import { selectBlocked } from '../../shared/people/blocks';
import { previewOf } from '../../shared/people/stored-text';
import type { CommentRow, LatestComment } from './tables';

export function asLatest(comment?: Pick<CommentRow, 'id' | 'authorId' | 'body'>): LatestComment {
  return {
    latestId: comment?.id ?? null,
    latestAuthorId: comment?.authorId ?? null,
    latestPreview: comment ? previewOf(comment.body) : null,
  };
}

/** With `blockerId`, the newest that this person is shown. */
export async function findLatestComment(
  { db }: Context,
  postId: string,
  blockerId?: string,
): Promise<LatestComment> {
  let comments = db
    .selectFrom('comments')
    .select(['id', 'authorId', 'body'])
    .where('postId', '=', postId)
    .where('deleted', '=', 0);
  if (blockerId) comments = comments.where('authorId', 'not in', selectBlocked(db, blockerId));
  return asLatest(await comments.orderBy('id', 'desc').limit(1).executeTakeFirst());
}
