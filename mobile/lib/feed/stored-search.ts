import { findTerms, joinMentions, postApi, termsOf, type Post, type Sent } from '@estate/contract';
import { keyOf, queryClient, type Pages } from '@/lib/api/query-client';

export type PostQuery = Omit<Sent<typeof postApi.list>, 'tag' | 'cursor' | 'limit'>;

interface Reader {
  userId: string;
  buildingId: string | null;
  buildingName: string | null;
}

function concernsBuilding(
  { buildingIds, groupMentions, author }: Post,
  { buildingId, buildingName }: Reader,
): boolean {
  if (groupMentions.some(({ group }) => group === buildingId)) return true;
  return buildingIds.length > 0
    ? buildingIds.includes(buildingId ?? '')
    : author.buildingName === buildingName;
}

/** Without a connection: the posts on this device that fit. Their comments are not searched. */
export function searchStoredPosts(
  { category, authorId, q = '', mentionsMe, myBuilding, saved }: PostQuery,
  reader: Reader,
): Post[] {
  const stored = queryClient
    .getQueriesData<Pages<Post>>({ queryKey: [...keyOf(postApi.list), 'pages'] })
    .flatMap(([, data]) => data?.pages.flatMap(({ items }) => items) ?? []);
  const terms = termsOf(q);
  const fits = (post: Post): boolean =>
    (!category || post.category === category) &&
    (!authorId || post.author.id === authorId) &&
    (!mentionsMe || post.mentions.some(({ userId }) => userId === reader.userId)) &&
    (!myBuilding || concernsBuilding(post, reader)) &&
    (!saved || post.saved) &&
    findTerms(joinMentions(post), terms).every((ranges) => ranges.length > 0);

  const byId = new Map(stored.filter(fits).map((post) => [post.id, { ...post, match: undefined }]));
  return [...byId.values()].sort((a, b) => (a.id < b.id ? 1 : -1));
}
