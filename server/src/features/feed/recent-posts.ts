import type { Post } from '@estate/contract';
import { LRUCache } from 'lru-cache';
import type { EstateView } from '../../platform/access/directory';
import { keepEncoded } from '../../platform/http/json';

const MOST_CHARACTERS = 8_000_000;
const CHARACTERS_BESIDE_THE_TEXT = 1200;

/** What `describePost` gives stays the same until the post's revision or a name changes. */
const recent = new LRUCache<string, { post: Post; directoryStamp: string }>({
  maxSize: MOST_CHARACTERS,
  sizeCalculation: ({ post }) => post.text.length + CHARACTERS_BESIDE_THE_TEXT,
});

export const isRecent = (postId: string): boolean => recent.has(postId);

export function rememberPosts({ directoryStamp }: EstateView, posts: Post[]): void {
  for (const post of posts) recent.set(post.id, { post: keepEncoded(post), directoryStamp });
}

/** Null unless every one is known at this revision. */
export function recallPosts(
  { directoryStamp }: EstateView,
  wanted: Pick<Post, 'id' | 'revision'>[],
): Post[] | null {
  const posts: Post[] = [];
  for (const { id, revision } of wanted) {
    const known = recent.get(id);
    if (known?.post.revision !== revision || known.directoryStamp !== directoryStamp) return null;
    posts.push(known.post);
  }
  return posts;
}
