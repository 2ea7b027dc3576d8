import { commentApi, postApi, type Post, type PostEvent } from '@estate/contract';
import { request } from '@/lib/api/http';
import { editCached, editLists, findListed, keyOf, queryClient, refresh } from '@/lib/api/query-client';

const LISTS = [postApi.list, postApi.important];

export function cachedPost(id: string): Post | undefined {
  return (
    findListed<Post>(postApi.list, id) ??
    findListed<Post>(postApi.important, id) ??
    queryClient.getQueryData(keyOf(postApi.get, { id }))
  );
}

/** One change reaches every cached copy of a post. */
export function patchPost(id: string, patch: (post: Post) => Post): void {
  for (const list of LISTS)
    editLists<Post>(list, (posts) => posts.map((post) => (post.id === id ? patch(post) : post)));
  editCached<Post>(keyOf(postApi.get, { id }), patch);
}

export function replacePost(fresh: Post): void {
  patchPost(fresh.id, (post) => (fresh.revision >= post.revision ? fresh : post));
}

export function dropPost(id: string): void {
  for (const list of LISTS) editLists<Post>(list, (posts) => posts.filter((post) => post.id !== id));
  void queryClient.invalidateQueries({ queryKey: keyOf(postApi.get, { id }) });
}

/** The key of the one-post queries that tell whether the feed has news. */
export const NEWEST_POST = [...keyOf(postApi.list), 'one'];

/** `isReacting` tells which posts have a tap on its way, whose counts must not jump back meanwhile. */
export function followPostEvent(event: PostEvent, isReacting: (id: string) => boolean): void {
  const { id } = event;
  if ('counts' in event) {
    const { counts } = event;
    patchPost(id, (post) =>
      counts.revision > post.revision
        ? { ...post, ...counts, reactions: isReacting(id) ? post.reactions : counts.reactions }
        : post,
    );
    const changed = event.change === 'commented' ? commentApi.list : postApi.reactions;
    void queryClient.invalidateQueries({ queryKey: keyOf(changed, { id }, 'pages') });
    return;
  }
  if (event.change === 'deleted') dropPost(id);
  // A failure leaves the old words until the next refresh, which the socket's return brings.
  if (event.change === 'edited' && cachedPost(id)) request(postApi.get, { id }).then(replacePost, () => {});
  void queryClient.invalidateQueries({ queryKey: NEWEST_POST });
  void refresh(postApi.important);
}
