import { separateMentions, type Photo, type Post, type PostCounts } from '@estate/contract';
import type { EstateView } from '../../platform/access/directory';
import { readPlainText, readText } from '../../shared/people/stored-text';
import type { LatestComment, PostRow } from './tables';

type Row = Omit<PostRow, 'estateId'>;

export const listIn = (spaced: string): string[] => (spaced ? spaced.split(' ') : []);

export function describeLatest(
  { latestId, latestAuthorId, latestPreview }: LatestComment,
  estate: EstateView,
): PostCounts['latestComment'] {
  if (latestId === null || latestAuthorId === null) return null;
  return {
    id: latestId,
    author: estate.person(latestAuthorId),
    ...readPlainText(latestPreview ?? '', estate),
  };
}

export function countsOf(row: Row, estate: EstateView): PostCounts {
  const { revision, commentCount, goingCount, like, love, laugh, wow } = row;
  return {
    revision,
    commentCount,
    goingCount,
    reactions: { like, love, laugh, wow },
    latestComment: describeLatest(row, estate),
  };
}

/** A post as it looks to a reader who has nothing to do with it. */
export function describePost(row: Row, photos: Photo[], estate: EstateView): Post {
  const { text, mentions, groupMentions } = separateMentions(readText(row.body, estate));
  const { revision, commentCount, goingCount, reactions, latestComment } = countsOf(row, estate);
  const format = (instant: number | null): string | null =>
    instant === null ? null : estate.zone.format(instant);
  const buildingIds = listIn(row.buildingIds);
  return {
    id: row.id,
    author: estate.person(row.authorId),
    category: row.category,
    text,
    mentions,
    groupMentions,
    hashtags: listIn(row.hashtags),
    photoUrls: photos.map(({ url }) => url),
    photos,
    important: row.important === 1,
    pinnedUntil: format(row.pinnedUntil),
    buildingIds,
    buildingNames: buildingIds.flatMap((id) => estate.buildings.get(id) ?? []),
    startsAt: format(row.startsAt),
    endsAt: format(row.endsAt),
    place: row.place,
    resolved: row.resolved === 1,
    closedBy: row.closedBy,
    revision,
    commentCount,
    goingCount,
    reactions,
    latestComment,
    myReaction: null,
    following: false,
    saved: false,
    going: false,
    newComments: null,
    createdAt: estate.zone.format(row.createdAt),
    editedAt: format(row.editedAt),
    editedByAdmin: row.editedByAdmin === 1,
    version: row.version,
    // A search fills this in, and copying an object is slow where it gains a key.
    match: undefined,
  };
}
