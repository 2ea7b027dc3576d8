import { commentApi, postApi, type Post, type PostEvent } from '@estate/contract';
import type { Query } from '@tanstack/react-query';
import { editPages, keyOf, listsOf, underPaths, type Pages, type ReplyCache } from '../api/cache';
import type { LiveApp } from './live-app';

const LISTS = [postApi.list, postApi.important];

/** Every cached copy of the posts. */
export class PostCache {
  constructor(private readonly cache: ReplyCache) {}

  cachedPost = (id: string): Post | undefined =>
    this.cache.findListed<Post>(postApi.list, id) ??
    this.cache.findListed<Post>(postApi.important, id) ??
    this.cache.client.getQueryData(keyOf(postApi.get, { id }));

  /** The patch must bear repeating, since it is also applied to an answer that is on its way. */
  patchPost = (id: string, patch: (post: Post) => Post): void => {
    for (const list of LISTS)
      this.editLists(listsOf(list), (posts) =>
        posts.map((post) => (post.id === id ? { ...patch(post), match: post.match } : post)),
      );
    this.cache.applyEvent<Post>(keyOf(postApi.get, { id }), patch);
  };

  replacePost = (fresh: Post): void =>
    this.patchPost(fresh.id, (post) => (fresh.revision >= post.revision ? fresh : post));

  dropPost = (id: string): void => {
    for (const list of LISTS)
      this.editLists(listsOf(list), (posts) => posts.filter((post) => post.id !== id));
  };

  private editLists(queryKey: unknown[], edit: (posts: Post[]) => Post[]): void {
    this.cache.applyEvent<Pages<Post>>(queryKey, (data) => editPages(data, edit));
  }
}

const inputOf = ({ queryKey }: Query): { id?: string; q?: string } => queryKey[3] ?? {};

/** Only the server knows which filters a post fits, and what a reader's own counts are. */
const ALL_LISTS = underPaths([...LISTS, postApi.tags].map(({ path }) => path));

export function followPostEvent(app: LiveApp, event: PostEvent, spread: number): void {
  const { cache, checkSoon, isReacting } = app;
  const { id, change } = event;
  const posts = new PostCache(cache);

  /** Those who have the post open see it at once. */
  function checkItsOwn(queryKey: unknown[]): void {
    const predicate = (query: Query): boolean => inputOf(query).id === id;
    checkSoon({ queryKey, predicate, type: 'active' });
    checkSoon({ queryKey, predicate, type: 'inactive' }, spread);
  }

  if (!('counts' in event)) {
    if (change === 'deleted') posts.dropPost(id);
    checkItsOwn(['posts']);
    checkSoon({ queryKey: keyOf(commentApi.get) }, spread);
    return checkSoon(ALL_LISTS, spread);
  }

  const { counts } = event;
  posts.patchPost(id, (post) =>
    counts.revision > post.revision
      ? { ...post, ...counts, reactions: isReacting(id) ? post.reactions : counts.reactions }
      : post,
  );
  if (change === 'reacted') return checkItsOwn(keyOf(postApi.reactions));
  checkItsOwn(['posts']);
  checkSoon({ queryKey: keyOf(commentApi.get) }, spread);
  // A search also finds comments, and someone who has read or follows the post has a count of its new ones.
  const countsNew = typeof posts.cachedPost(id)?.newComments === 'number';
  checkSoon(countsNew ? ALL_LISTS : { predicate: (query) => Boolean(inputOf(query).q) }, spread);
}
