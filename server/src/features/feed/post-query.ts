import { reactionKinds, type PostCategory } from '@estate/contract';
import { sql } from 'kysely';
import { isAmong, precompiled } from '../../platform/database/precompiled';
import type { Db } from '../../platform/database/tables';
import { selectBlocked } from '../../shared/people/blocks';
import { shownTo } from './post-access';
import { threadMayHave } from './word-query';

export interface PostFilter {
  estateId: string;
  viewerId: string;
  limit: number;
  id?: string;
  before?: string;
  category?: PostCategory;
  authorId?: string;
  tag?: string;
  mentionedId?: string;
  buildingId?: string;
  savedById?: string;
  /** With `pinnedFor`, a pattern for the buildings that an announcement is for. */
  pinnedAt?: number;
  pinnedFor?: string;
  blockerId?: string;
  /** Only these posts, as JSON. */
  amongIds?: string;
  /** What a search seeks in the post or its comments, as `asSought` gives it. */
  [place: number]: string;
}

/** The index that narrows the posts most. It gives the order too, so a rare tag costs no more than a common one. */
function narrowestOf({ amongIds, savedById, mentionedId, tag, buildingId }: PostFilter): string | undefined {
  if (amongIds !== undefined) return 'posts.id';
  if (savedById !== undefined) return 'saving.postId';
  if (mentionedId !== undefined) return 'postMentions.postId';
  if (tag !== undefined) return 'postTags.postId';
  return buildingId === undefined ? undefined : 'postBuildings.postId';
}

function postsMatching(db: Db, filter: PostFilter) {
  const { estateId, id, before, category, authorId, tag, mentionedId, buildingId, savedById, pinnedAt } =
    filter;
  const { amongIds } = filter;
  const narrowest = narrowestOf(filter);
  let posts = db.selectFrom('posts');

  // These indexes belong to one estate already. Naming it again would tempt SQLite to scan all its posts.
  if (narrowest === undefined && pinnedAt === undefined) posts = posts.where('posts.estateId', '=', estateId);
  if (amongIds !== undefined)
    posts = posts.where(isAmong(db, 'posts.id', amongIds)).where(sql`+posts."estateId"`, '=', estateId);
  if (filter.blockerId !== undefined) posts = posts.where(shownTo(db, filter.blockerId));
  if (id !== undefined) posts = posts.where('posts.id', '=', id);
  if (category !== undefined) posts = posts.where('category', '=', category);
  if (authorId !== undefined) posts = posts.where('posts.authorId', '=', authorId);
  if (before !== undefined) posts = posts.where(sql.ref(narrowest ?? 'posts.id'), '<', before);
  for (let place = 0; filter[place] !== undefined; place++)
    posts = posts.where(threadMayHave(db, filter[place] as string));
  if (pinnedAt !== undefined)
    posts = posts
      .where(
        'posts.id',
        'in',
        db
          .selectFrom('posts as pinned')
          .select('pinned.id')
          .where('pinned.estateId', '=', estateId)
          .where('pinned.pinnedUntil', '>', pinnedAt),
      )
      .where((eb) =>
        eb('buildingIds', '=', sql.lit('')).or('buildingIds', 'like', filter.pinnedFor as string),
      );

  return (
    posts
      .$if(tag !== undefined, (query) =>
        query.innerJoin('postTags', (join) =>
          join
            .onRef('postTags.postId', '=', 'posts.id')
            .on('postTags.estateId', '=', estateId)
            .on('key', '=', tag as string),
        ),
      )
      .$if(mentionedId !== undefined, (query) =>
        query.innerJoin('postMentions', (join) =>
          join
            .onRef('postMentions.postId', '=', 'posts.id')
            .on('postMentions.userId', '=', mentionedId as string)
            .on('postMentions.estateId', '=', estateId),
        ),
      )
      .$if(buildingId !== undefined, (query) =>
        query.innerJoin('postBuildings', (join) =>
          join
            .onRef('postBuildings.postId', '=', 'posts.id')
            .on('postBuildings.buildingId', '=', buildingId as string),
        ),
      )
      // A member's saved posts are all of their estate, since leaving one drops them.
      .$if(savedById !== undefined, (query) =>
        query.innerJoin('postReaders as saving', (join) =>
          join
            .onRef('saving.postId', '=', 'posts.id')
            .on('saving.userId', '=', savedById as string)
            .on('saving.saved', '=', sql.lit(1)),
        ),
      )
      .orderBy(sql.ref(narrowest ?? 'posts.id'), 'desc')
      .limit(filter.limit)
  );
}

/** What differs between readers. */
function viewsMatching(db: Db, filter: PostFilter) {
  const { viewerId } = filter;
  return postsMatching(db, filter)
    .leftJoin('postReaders as reader', (join) =>
      join.on('reader.userId', '=', viewerId).onRef('reader.postId', '=', 'posts.id'),
    )
    .select(['posts.id', 'revision', 'reader.interest', 'reader.saved', 'reader.going', 'reader.readUpTo'])
    .select((eb) => [
      eb
        .selectFrom('reactions')
        .select('kind')
        .where('reactions.userId', '=', viewerId)
        .whereRef('reactions.postId', '=', 'posts.id')
        .as('myReaction'),
      eb.exists(selectBlocked(db, viewerId)).as('hasBlocks'),
    ]);
}

export const findPostIds = precompiled((db, filter: PostFilter) =>
  postsMatching(db, filter).select('posts.id'),
);

export const findViews = precompiled(viewsMatching);

export const findPosts = precompiled((db, filter: PostFilter) =>
  viewsMatching(db, filter)
    .select(['authorId', 'category', 'important', 'resolved', 'photoCount', 'commentCount', ...reactionKinds])
    .select(['pinnedUntil', 'buildingIds', 'startsAt', 'endsAt', 'place', 'closedBy', 'goingCount'])
    .select(['latestId', 'latestAuthorId', 'latestPreview'])
    .select(['createdAt', 'editedAt', 'editedByAdmin', 'version', 'hashtags', 'body']),
);

export type ViewRow = Awaited<ReturnType<typeof findViews>>[number];
export type ViewedPostRow = Awaited<ReturnType<typeof findPosts>>[number];
