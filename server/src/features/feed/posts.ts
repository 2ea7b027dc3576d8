import { tagKey, termsOf, type Page, type Post, type postApi, type Received } from '@estate/contract';
import type { MemberContext } from '../../platform/context';
import { found } from '../../platform/errors';
import { idCursor, toPage, type Paging } from '../../platform/paging';
import { photosOf } from '../../shared/uploads/attachments';
import { describePost } from './describe-post';
import { blockerIn } from './post-access';
import { findPosts, findViews, type PostFilter, type ViewedPostRow } from './post-query';
import { asSeenBy } from './reader-view';
import { isRecent, recallPosts, rememberPosts } from './recent-posts';
import { readSearchCursor, searchPosts } from './search';

/** An id that nothing has, for a member with no building. */
const NO_BUILDING = 'none';

async function describePosts(ctx: MemberContext, rows: ViewedPostRow[]): Promise<Post[]> {
  const photos = await photosOf(
    ctx,
    rows.filter(({ photoCount }) => photoCount > 0).map(({ id }) => id),
  );
  return rows.map((row) => describePost(row, photos(row.id), ctx.estate));
}

/** `isCommon` says that many members read this page, so that its posts are worth remembering. */
async function readPosts(ctx: MemberContext, filter: PostFilter, isCommon = false): Promise<Post[]> {
  const views = isCommon ? await findViews(ctx, filter) : null;
  const recalled = views && recallPosts(ctx.estate, views);
  if (recalled) return asSeenBy(ctx, recalled, views);

  const rows = await findPosts(ctx, filter);
  const posts = await describePosts(ctx, rows);
  if (isCommon) rememberPosts(ctx.estate, posts);
  return asSeenBy(ctx, posts, rows);
}

function filterFor(
  { estate, userId }: MemberContext,
  { cursor, limit }: Paging,
  narrowed: Partial<PostFilter>,
): PostFilter {
  return {
    estateId: estate.id,
    viewerId: userId,
    blockerId: userId,
    limit: limit + 1,
    before: idCursor(cursor),
    ...narrowed,
  };
}

async function pageOfPosts(ctx: MemberContext, filter: PostFilter): Promise<Page<Post>> {
  const { authorId, mentionedId, savedById, before, limit } = filter;
  // A first page is common, and so is one that goes on from such a page.
  const isCommon = !authorId && !mentionedId && !savedById && (!before || isRecent(before));
  return toPage(await readPosts(ctx, filter, isCommon), limit - 1, ({ id }) => id);
}

const buildingOf = ({ estate, userId }: MemberContext): string =>
  estate.standings.get(userId)?.buildingId ?? NO_BUILDING;

export function listPosts(ctx: MemberContext, input: Received<typeof postApi.list>): Promise<Page<Post>> {
  const { category, authorId, q, tag, mentionsMe, myBuilding, saved } = input;
  const isSearch = q && q !== '#';
  const { cursor, stop } = isSearch
    ? readSearchCursor(input.cursor)
    : { cursor: input.cursor, stop: undefined };
  const filter = filterFor(
    ctx,
    { cursor, limit: input.limit },
    {
      category,
      authorId,
      tag: (tag && tagKey(tag)) || undefined,
      mentionedId: mentionsMe ? ctx.userId : undefined,
      buildingId: myBuilding ? buildingOf(ctx) : undefined,
      savedById: saved ? ctx.userId : undefined,
    },
  );
  if (!isSearch) return pageOfPosts(ctx, filter);
  return searchPosts(ctx, termsOf(q), filter, (narrowed) => readPosts(ctx, narrowed), stop);
}

export function listImportant(ctx: MemberContext, paging: Paging): Promise<Page<Post>> {
  return pageOfPosts(ctx, filterFor(ctx, paging, { pinnedAt: ctx.now, pinnedFor: `%${buildingOf(ctx)}%` }));
}

export async function getPost(ctx: MemberContext, id: string): Promise<Post> {
  const filter = { estateId: ctx.estate.id, viewerId: ctx.userId, limit: 1, id, blockerId: blockerIn(ctx) };
  return found((await readPosts(ctx, filter))[0]);
}
