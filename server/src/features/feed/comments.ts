import {
  separateMentions,
  type commentApi,
  type Page,
  type Photo,
  type PostComment,
  type Received,
} from '@estate/contract';
import { sql } from 'kysely';
import type { EstateView } from '../../platform/access/directory';
import type { MemberContext } from '../../platform/context';
import { precompiled } from '../../platform/database/precompiled';
import { found, Refusal } from '../../platform/errors';
import { cursorParts, mapPage, toPage } from '../../platform/paging';
import { blockedBy, selectBlocked } from '../../shared/people/blocks';
import { readText } from '../../shared/people/stored-text';
import { photosOf } from '../../shared/uploads/attachments';
import { requireShownPost } from './post-access';
import type { CommentRow } from './tables';

function describeComment(
  row: CommentRow,
  photo: Photo | undefined,
  estate: EstateView,
  shown: boolean,
): PostComment {
  const { text, mentions, groupMentions } = separateMentions(readText(shown ? row.body : '', estate));
  return {
    id: row.id,
    postId: row.postId,
    parentId: row.threadId === row.id ? null : row.threadId,
    author: shown ? estate.person(row.authorId) : null,
    text,
    mentions,
    groupMentions,
    photo: photo ?? null,
    deleted: row.deleted === 1,
    createdAt: estate.zone.format(row.createdAt),
    editedAt: shown && row.editedAt !== null ? estate.zone.format(row.editedAt) : null,
    editedByAdmin: shown && row.editedByAdmin === 1,
    version: row.version,
  };
}

export function findComment({ db, estate }: MemberContext, id: string): Promise<CommentRow | undefined> {
  return db
    .selectFrom('comments')
    .innerJoin('posts', 'posts.id', 'comments.postId')
    .selectAll('comments')
    .where('comments.id', '=', id)
    .where('deleted', '=', 0)
    .where('estateId', '=', estate.id)
    .executeTakeFirst();
}

export async function describeOne(ctx: MemberContext, row: CommentRow): Promise<PostComment> {
  const photos = await photosOf(ctx, row.hasPhoto ? [row.id] : []);
  return describeComment(row, photos(row.id)[0], ctx.estate, true);
}

export async function getComment(ctx: MemberContext, id: string): Promise<PostComment> {
  const comment = found(await findComment(ctx, id));
  await requireShownPost(ctx, comment.postId);
  if (ctx.role !== 'admin' && (await blockedBy(ctx)).includes(comment.authorId))
    throw new Refusal('not_found');
  return describeOne(ctx, comment);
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
  await requireShownPost(ctx, id);
  const [afterThread = '', afterId = ''] = cursorParts(cursor, 'id.id');
  const rows = await findThreads(ctx, {
    postId: id,
    viewerId: ctx.userId,
    afterThread,
    afterId,
    limit: limit + 1,
  });
  const photos = await photosOf(
    ctx,
    rows.filter(({ hasPhoto, shown }) => hasPhoto && shown).map((row) => row.id),
  );
  return mapPage(
    toPage(rows, limit, (row) => `${row.threadId}.${row.id}`),
    (row) => describeComment(row, photos(row.id)[0], ctx.estate, Boolean(row.shown)),
  );
}
