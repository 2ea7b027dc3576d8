// The index knows neither blocks nor the ends of long words, so what it finds is read to be sure.
// - A short thread is read whole. Of a long one, only comments that the index names are read.
// - Where the post alone lacks a term, the result shows the comment with the most terms among those read.
// - One request reads a limited number of texts. If they run out inside a thread, the next goes on from there.
import {
  findTerms,
  joinMentions,
  keyPrefixesOf,
  limits,
  type Post,
  type PostMatch,
  type RichText,
  type Term,
  type TextRange,
} from '@estate/contract';
import { groupBy } from '../../platform/collections';
import type { MemberContext } from '../../platform/context';
import { isAmong, precompiled } from '../../platform/database/precompiled';
import { blockedBy, selectBlocked } from '../../shared/people/blocks';
import { readText } from '../../shared/people/stored-text';
import { describeLine } from './matched-line';
import { findCommentsMatching, SHORT_THREAD, wordQueryOf, type FoundComment } from './word-query';

const COMMENTS_AT_A_TIME = 20;
/** Each key makes a query of the index slower, and a few already rule out nearly every text. */
const MOST_KEYS = 8;

/** Where the reading of a long thread stopped: it has the terms before `termAt`, but not that one up to `afterId`. */
export interface Stop {
  termAt: number;
  afterId: string;
}

/** A post or a comment, with the places of each term in it. */
interface Searched extends Pick<PostMatch, 'commentId' | 'author'> {
  rich: RichText;
  found: TextRange[][];
}

const termsIn = ({ found }: Searched): number => found.filter((ranges) => ranges.length > 0).length;
const hasTerm = (texts: Searched[], at: number): boolean => texts.some(({ found }) => found[at]?.length);

const findComments = precompiled((db, { viewerId, postIds }: { viewerId: string; postIds: string }) =>
  db
    .selectFrom('comments')
    .select(['id', 'postId', 'authorId', 'body'])
    .where(isAmong(db, 'postId', postIds))
    .where('deleted', '=', 0)
    .where('authorId', 'not in', selectBlocked(db, viewerId))
    .orderBy('id'),
);

function matchOf([post, ...comments]: [Searched, ...Searched[]]): PostMatch {
  const { commentId, author, rich, found } = comments.reduce(
    (best, comment) => (termsIn(comment) > termsIn(best) ? comment : best),
    comments[0] ?? post,
  );
  const { line, ranges, standIns } = describeLine(rich, found.flat());
  return { commentId, author, line, ranges, standIns };
}

export interface Thread {
  post: Post;
  own: Searched;
  /** Unless the thread is long. */
  comments?: FoundComment[];
}

/** Reads threads for one request. */
export class ThreadReader {
  private textsRead = 0;
  private blockedIds?: string[];

  constructor(
    private readonly ctx: MemberContext,
    private readonly terms: Term[],
    private readonly pace: () => Promise<void>,
  ) {}

  get isSpent(): boolean {
    return this.textsRead >= limits.searchedTexts;
  }

  /** Reads the posts themselves, and fetches together the short threads of those that lack a term. */
  async open(posts: Post[]): Promise<Thread[]> {
    const threads: Thread[] = [];
    for (const post of posts) {
      await this.pace();
      threads.push({ post, own: this.search(null, post.author, joinMentions(post)) });
    }
    const short = threads.filter(
      ({ post, own }) => termsIn(own) < this.terms.length && post.commentCount <= SHORT_THREAD,
    );
    if (short.length === 0) return threads;
    const postIds = JSON.stringify(short.map(({ post }) => post.id));
    const rows = await findComments(this.ctx, { postIds, viewerId: this.ctx.userId });
    const commentsOf = groupBy(rows, ({ postId }) => postId);
    for (const thread of short) thread.comments = commentsOf.get(thread.post.id) ?? [];
    return threads;
  }

  /** Null unless the thread has every term. */
  async read({ post, own, comments }: Thread, from?: Stop): Promise<PostMatch | Stop | null> {
    const texts: [Searched, ...Searched[]] = [own];
    if (termsIn(own) === this.terms.length) return matchOf(texts);
    if (comments) {
      texts.push(...(await this.searchComments(comments)));
      return this.terms.every((_, at) => hasTerm(texts, at)) ? matchOf(texts) : null;
    }

    // A comment that has every term makes the best line.
    if (this.terms.length > 1) texts.push(...(await this.readNext(post.id, this.terms, '')).found);
    for (const [termAt, term] of this.terms.entries()) {
      if (from && termAt < from.termAt) continue;
      let afterId: string | null = from?.termAt === termAt ? from.afterId : '';
      while (!hasTerm(texts, termAt)) {
        if (afterId === null) return null;
        if (this.isSpent) return { termAt, afterId };
        const next = await this.readNext(post.id, [term], afterId);
        texts.push(...next.found);
        afterId = next.lastId;
      }
    }
    return matchOf(texts);
  }

  /** The next comments that may have these terms. `lastId` is null if there are no more. */
  private async readNext(
    postId: string,
    terms: Term[],
    afterId: string,
  ): Promise<{ found: Searched[]; lastId: string | null }> {
    const { ctx } = this;
    await this.pace();
    const query = wordQueryOf(ctx, keyPrefixesOf(terms).slice(0, MOST_KEYS));
    const rows = await findCommentsMatching(ctx, { postId, query, afterId, limit: COMMENTS_AT_A_TIME });
    const blockedIds = (this.blockedIds ??= await blockedBy(ctx));
    const shown = rows.filter(({ authorId }) => !blockedIds.includes(authorId));
    this.textsRead += Math.max(1, rows.length - shown.length);
    return { found: await this.searchComments(shown), lastId: rows[COMMENTS_AT_A_TIME - 1]?.id ?? null };
  }

  /** Those that have a term, up to the first that has them all. */
  private async searchComments(comments: FoundComment[]): Promise<Searched[]> {
    const { estate } = this.ctx;
    const found: Searched[] = [];
    for (const { id, authorId, body } of comments) {
      await this.pace();
      const searched = this.search(id, estate.person(authorId), readText(body, estate));
      if (termsIn(searched) > 0) found.push(searched);
      if (termsIn(searched) === this.terms.length) break;
    }
    return found;
  }

  private search(commentId: string | null, author: Searched['author'], rich: RichText): Searched {
    this.textsRead++;
    return { commentId, author, rich, found: findTerms(rich, this.terms) };
  }
}
