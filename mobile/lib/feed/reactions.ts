import { postApi, type Post, type ReactionKind } from '@estate/contract';
import { request } from '@/lib/api/http';
import { checker } from '@/lib/api/query-client';
import { showFailure } from '@/lib/utils/toast';
import { patchPost } from './post-cache';

type Reaction = ReactionKind | null;

const TAP_PAUSE = 200;

/** For each post with taps not yet settled, the reaction last chosen. */
const wanted = new Map<string, Reaction>();

export const isReacting = (postId: string): boolean => wanted.has(postId);

function withReaction(post: Post, myReaction: Reaction): Post {
  const reactions = { ...post.reactions };
  if (post.myReaction) reactions[post.myReaction]--;
  if (myReaction) reactions[myReaction]++;
  return { ...post, reactions, myReaction };
}

/** Sends the latest choice until the server has it, so rapid taps collapse into one request. */
async function settle(id: string, before: Reaction): Promise<void> {
  let confirmed = before;
  try {
    await new Promise((resolve) => setTimeout(resolve, TAP_PAUSE));
    for (let kind = wanted.get(id) ?? null; kind !== confirmed; kind = wanted.get(id) ?? null) {
      const fresh = await (kind ? request(postApi.react, { id, kind }) : request(postApi.unreact, { id }));
      confirmed = kind;
      const shown = withReaction(fresh, wanted.get(id) ?? null);
      patchPost(id, () => shown);
    }
  } catch (error) {
    patchPost(id, (post) => withReaction(post, confirmed));
    showFailure(error);
  } finally {
    wanted.delete(id);
  }
}

/** Shows at once. A second tap on the same reaction takes it off. */
export function toggleReaction({ id, myReaction }: Post, kind: ReactionKind): void {
  const settling = wanted.has(id);
  const next = (settling ? wanted.get(id) : myReaction) === kind ? null : kind;
  wanted.set(id, next);
  patchPost(id, (post) => withReaction(post, next));
  if (!settling) checker.waitFor(settle(id, myReaction));
}
