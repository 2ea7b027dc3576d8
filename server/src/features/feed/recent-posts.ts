import type { Post } from '@estate/contract';
import { LRUCache } from 'lru-cache';
import type { EstateView } from '../../platform/access/directory';
import { keepEncoded } from '../../platform/http/json';

const MOST_CHARACTERS = 4_000_000;
const CHARACTERS_BESIDE_THE_TEXT = 600;

/** A post looks the same to everyone, but for their own reaction, until its revision or a name changes. */
const recent = new LRUCache<string, { post: Post; directoryStamp: string }>({
  maxSize: MOST_CHARACTERS,
  sizeCalculation: ({ post }) => post.text.length + CHARACTERS_BESIDE_THE_TEXT,
});

export const isRecent = (postId: string): boolean => recent.has(postId);

export function rememberPosts({ directoryStamp }: EstateView, posts: Post[]): void {
  for (const post of posts)
    recent.set(post.id, { post: keepEncoded({ ...post, myReaction: null }), directoryStamp });
}

/** Null unless every one is known at this revision. */
export function recallPosts(
  { directoryStamp }: EstateView,
  wanted: Pick<Post, 'id' | 'revision' | 'myReaction'>[],
): Post[] | null {
  const posts: Post[] = [];
  for (const { id, revision, myReaction } of wanted) {
    const known = recent.get(id);
    if (known?.post.revision !== revision || known.directoryStamp !== directoryStamp) return null;
    posts.push(myReaction ? { ...known.post, myReaction } : known.post);
  }
  return posts;
}
