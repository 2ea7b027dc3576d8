import { commentApi, postApi, type Post, type PostCounts, type PostEvent } from '@estate/contract';
import { editPages, keyOf, listsOf, type Pages, type ReplyCache } from '../api/cache';
import type { LiveApp } from './live-app';

const LISTS = [postApi.list, postApi.important];

/** The key of the one-post queries that tell whether the feed has news. */
const NEWEST_POST = [...keyOf(postApi.list), 'one'];

const filterOf = ({ queryKey }: { queryKey: readonly unknown[] }): Record<string, unknown> =>
  queryKey[3] as Record<string, unknown>;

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

  /** A post that has changed its category also leaves the lists of the old one. */
  replacePost = (fresh: Post): void => {
    this.patchPost(fresh.id, (post) => (fresh.revision >= post.revision ? fresh : post));
    for (const list of this.cache.find(listsOf(postApi.list))) {
      const { category } = filterOf(list);
      if (category)
        this.editLists([...list.queryKey], (posts) => posts.filter((post) => post.category === category));
    }
  };

  dropPost = (id: string): void => {
    for (const list of LISTS)
      this.editLists(listsOf(list), (posts) => posts.filter((post) => post.id !== id));
    void this.cache.client.invalidateQueries({ queryKey: keyOf(postApi.get, { id }) });
  };

  private editLists(queryKey: unknown[], edit: (posts: Post[]) => Post[]): void {
    this.cache.applyEvent<Pages<Post>>(queryKey, (data) => editPages(data, edit));
  }
}

function followEdit(app: LiveApp, id: string): void {
  const { cache, refreshSoon, spread } = app;
  // Only the server knows which filters and searches the post fits now.
  for (const list of cache.find(listsOf(postApi.list)))
    if (Object.values(filterOf(list)).some(Boolean)) refreshSoon([...list.queryKey], spread);
  refetchPost(app, id);
}

function refetchPost({ cache, request, after, refreshSoon, spread }: LiveApp, id: string): void {
  const posts = new PostCache(cache);
  if (!posts.cachedPost(id)) return;
  // A refusal means that the post is no longer for this reader.
  after(Math.random() * spread, () =>
    request(postApi.get, { id }).then(posts.replacePost, () => refreshSoon(['posts'])),
  );
}

/** The reader's own comment is counted too, until their screen reads it a moment later. */
function countNew({ newComments, commentCount }: Post, counts: PostCounts): number | null {
  return newComments === null ? null : Math.max(0, newComments + counts.commentCount - commentCount);
}

export function followPostEvent(app: LiveApp, event: PostEvent): void {
  const { cache, refreshSoon, spread, isReacting } = app;
  const { id } = event;
  const posts = new PostCache(cache);
  if ('counts' in event) {
    const { counts } = event;
    posts.patchPost(id, (post) =>
      counts.revision > post.revision
        ? {
            ...post,
            ...counts,
            newComments: countNew(post, counts),
            reactions: isReacting(id) ? post.reactions : counts.reactions,
          }
        : post,
    );
    refreshSoon(keyOf(event.change === 'commented' ? commentApi.list : postApi.reactions, { id }, 'pages'));
    return;
  }
  if (event.change === 'responded') {
    for (const list of [commentApi.list, postApi.reactions]) refreshSoon(keyOf(list, { id }, 'pages'));
    return refetchPost(app, id);
  }
  if (event.change === 'deleted') posts.dropPost(id);
  if (event.change === 'edited') followEdit(app, id);
  refreshSoon(NEWEST_POST, spread);
  refreshSoon(keyOf(postApi.important), spread);
}
