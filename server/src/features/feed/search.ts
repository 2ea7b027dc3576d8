// A search goes from the newest post to the oldest in short steps, and gives way between them. When one
// request's steps or texts run out, its page ends early, with a cursor to go on from. So nothing is missed.
import { limits, type Page, type Post, type Term } from '@estate/contract';
import type { MemberContext } from '../../platform/context';
import { pacing } from '../../platform/give-way';
import { cursorParts, toPage, wholePage } from '../../platform/paging';
import type { PostFilter } from './post-query';
import { nextStep, telltaleKeys } from './search-steps';
import { ThreadReader, type Stop } from './thread-reader';

/** A page of the usual size takes one step. */
const POSTS_PER_STEP = limits.pageSize + 1;

/** A cursor is a post's id, followed by a `Stop` if that post's thread is not yet read to its end. */
export function readSearchCursor(cursor: string | undefined): { cursor?: string; stop?: Stop } {
  if (!cursor?.includes('.')) return { cursor };
  const [postId, termAt, afterId = ''] = cursorParts(cursor, 'id.number.id');
  return { cursor: postId, stop: { termAt: Number(termAt), afterId } };
}

export async function searchPosts(
  ctx: MemberContext,
  terms: Term[],
  filter: PostFilter,
  readPosts: (filter: PostFilter) => Promise<Post[]>,
  stop?: Stop,
): Promise<Page<Post>> {
  if (terms.length === 0) return wholePage([]);
  const pace = pacing(ctx);
  const reader = new ThreadReader(ctx, terms, pace);
  const keys = telltaleKeys(terms);
  const matches: Post[] = [];
  let { before } = filter;

  /** Gives the page, if it ends among these posts. */
  async function readThreads(posts: Post[], from?: Stop): Promise<Page<Post> | undefined> {
    for (const thread of await reader.open(posts)) {
      const { post } = thread;
      const match = await reader.read(thread, from);
      if (match && 'termAt' in match)
        return { items: matches, nextCursor: `${post.id}.${match.termAt}.${match.afterId}` };
      if (match) matches.push({ ...post, match });
      if (matches.length === filter.limit) return toPage(matches, filter.limit - 1, ({ id }) => id);
      if (reader.isSpent) return { items: matches, nextCursor: post.id };
    }
  }

  if (stop) {
    const page = await readThreads(await readPosts({ ...filter, id: before, before: undefined }), stop);
    if (page) return page;
  }
  const limit = Math.min(filter.limit, POSTS_PER_STEP);
  for (let count = 0; count < limits.searchSteps; count++) {
    const step = await nextStep(ctx, { ...filter, before, limit }, keys, count === 0);
    await pace();
    const posts = await readPosts(step.filter);
    const page = await readThreads(posts);
    if (page) return page;
    const lastId = posts[limit - 1]?.id ?? step.lastId;
    if (lastId === null) return wholePage(matches);
    before = lastId;
    await pace();
  }
  return { items: matches, nextCursor: before ?? null };
}
