import {
  findTerms,
  joinMentions,
  type Page,
  type Post,
  type PostMatch,
  type RichText,
  type Term,
  type TextRange,
} from '@estate/contract';
import { groupBy } from '../../platform/collections';
import type { MemberContext } from '../../platform/context';
import { precompiled } from '../../platform/database/precompiled';
import { toPage, wholePage } from '../../platform/paging';
import { selectBlocked } from '../../shared/people/blocks';
import { readText } from '../../shared/people/stored-text';
import { describeLine } from './matched-line';
import type { PostFilter } from './post-query';
import { wordFilterOf } from './search-index';

/** A post or a comment, with the places of each term in it. */
interface Searched extends Pick<PostMatch, 'commentId' | 'author'> {
  rich: RichText;
  found: TextRange[][];
}

const termsIn = ({ found }: Searched): number => found.filter((ranges) => ranges.length > 0).length;

const findComments = precompiled((db, { viewerId, ...postIds }: { viewerId: string; [at: number]: string }) =>
  db
    .selectFrom('comments')
    .select(['id', 'postId', 'authorId', 'body'])
    .where('postId', 'in', Object.values(postIds))
    .where('deleted', '=', 0)
    .where('authorId', 'not in', selectBlocked(db, viewerId))
    .orderBy('id'),
);

/** Null unless the thread has every term. Where the post alone lacks one, the comment with the most is shown. */
function matchOf(post: Searched, comments: Searched[], terms: Term[]): PostMatch | null {
  const thread = [post, ...comments];
  if (!terms.every((_, at) => thread.some(({ found }) => found[at]?.length))) return null;
  const { commentId, author, rich, found } = comments.reduce(
    (best, comment) => (termsIn(comment) > termsIn(best) ? comment : best),
    comments[0] ?? post,
  );
  const { line, ranges, standIns } = describeLine(rich, found.flat());
  return { commentId, author, line, ranges, standIns };
}

/** The index knows neither blocks nor the ends of long words, so what it finds is read to be sure. */
async function withMatches(ctx: MemberContext, posts: Post[], terms: Term[]): Promise<Post[]> {
  const searched = posts.map((post) => ({
    post,
    own: {
      commentId: null,
      author: post.author,
      rich: joinMentions(post),
      found: findTerms(joinMentions(post), terms),
    },
  }));
  const lackingIds = searched.filter(({ own }) => termsIn(own) < terms.length).map(({ post }) => post.id);
  const rows = lackingIds.length > 0 ? await findComments(ctx, { ...lackingIds, viewerId: ctx.userId }) : [];
  const threads = groupBy(rows, ({ postId }) => postId);

  return searched.flatMap(({ post, own }) => {
    const comments = (threads.get(post.id) ?? []).map(({ id, authorId, body }) => {
      const rich = readText(body, ctx.estate);
      return {
        commentId: id,
        author: ctx.estate.person(authorId),
        rich,
        found: findTerms(rich, terms),
      };
    });
    const match = matchOf(own, comments, terms);
    return match ? { ...post, match } : [];
  });
}

/** After this many pages of false leads, the page is returned short, with a cursor to go on from. */
const MOST_ROUNDS = 25;

export async function searchPosts(
  ctx: MemberContext,
  terms: Term[],
  filter: PostFilter,
  readPosts: (filter: PostFilter) => Promise<Post[]>,
): Promise<Page<Post>> {
  if (terms.length === 0) return wholePage([]);
  const words = wordFilterOf(ctx, terms);
  const matches: Post[] = [];
  let { before } = filter;
  for (let round = 0; round < MOST_ROUNDS; round++) {
    const posts = (await readPosts({ ...filter, ...words, before })).sort((a, b) => (a.id < b.id ? 1 : -1));
    matches.push(...(await withMatches(ctx, posts, terms)));
    if (matches.length >= filter.limit || posts.length < filter.limit)
      return toPage(matches, filter.limit - 1, ({ id }) => id);
    before = posts.at(-1)?.id;
  }
  return { items: matches, nextCursor: before ?? null };
}
