import type { commentApi, Page, PostComment, Received } from '@estate/contract';
import { sql } from 'kysely';
import type { EstateView } from '../../platform/access/directory';
import type { MemberContext } from '../../platform/context';
import { precompiled } from '../../platform/database/precompiled';
import { found } from '../../platform/errors';
import { cursorParts, mapPage, toPage } from '../../platform/paging';
import { selectBlocked } from '../../shared/people/blocks';
import { readText } from '../../shared/people/stored-text';
import { findPost } from './posts';
import type { CommentRow } from './tables';

export function describeComment(row: CommentRow, estate: EstateView, shown = row.deleted === 0): PostComment {
  const { text, mentions } = readText(shown ? row.body : '', estate);
  return {
    id: row.id,
    postId: row.postId,
    parentId: row.threadId === row.id ? null : row.threadId,
    author: shown ? estate.person(row.authorId) : null,
    text,
    mentions,
    deleted: row.deleted === 1,
    createdAt: estate.zone.format(row.createdAt),
    editedAt: shown && row.editedAt !== null ? estate.zone.format(row.editedAt) : null,
    editedByAdmin: shown && row.editedByAdmin === 1,
    version: row.version,
  };
}

interface ThreadFilter {
  postId: string;
  viewerId: string;
  afterThread: string;
  afterId: string;
  limit: number;
}

/** A deleted or blocked comment is listed only while a reply needs it as a placeholder. */
const findThreads = precompiled((db, { postId, viewerId, afterThread, afterId, limit }: ThreadFilter) => {
  const readable = (table: string) =>
    sql<boolean>`(${sql.ref(`${table}.deleted`)} = 0 and ${sql.ref(`${table}.authorId`)} not in ${selectBlocked(db, viewerId)})`;
  return db
    .selectFrom('comments')
    .selectAll()
    .select(readable('comments').as('shown'))
    .where('postId', '=', postId)
    .where((eb) => eb(eb.refTuple('threadId', 'id'), '>', eb.tuple(afterThread, afterId)))
    .where((eb) => {
      const replies = eb
        .selectFrom('comments as reply')
        .select('reply.id')
        .where('reply.postId', '=', postId)
        .whereRef('reply.threadId', '=', 'comments.id');
      return eb.or([readable('comments'), eb.exists(replies.where(readable('reply')))]);
    })
    .orderBy('threadId')
    .orderBy('id')
    .limit(limit);
});

export async function listComments(
  ctx: MemberContext,
  { id, cursor, limit }: Received<typeof commentApi.list>,
): Promise<Page<PostComment>> {
  found(await findPost(ctx, id));
  const [afterThread = '', afterId = ''] = cursorParts(cursor, 'id.id');
  const rows = await findThreads(ctx, {
    postId: id,
    viewerId: ctx.userId,
    afterThread,
    afterId,
    limit: limit + 1,
  });
  return mapPage(
    toPage(rows, limit, (row) => `${row.threadId}.${row.id}`),
    (row) => describeComment(row, ctx.estate, Boolean(row.shown)),
  );
}
