import { links } from '@estate/contract';
import type { MemberTx } from '../../platform/context';
import type { Job } from '../../platform/jobs';
import { enqueueForEveryone } from '../../shared/notifications/fan-out';
import { notify, push, type NewNotice } from '../../shared/notifications/notify';
import { mentionedIn } from '../../shared/people/stored-text';
import { findPost } from './posts';
import type { PostRow } from './tables';

function noticeOf(post: PostRow): Omit<NewNotice, 'kind'> {
  return {
    sourceId: post.id,
    itemId: post.id,
    actorId: post.authorId,
    preview: post.body,
    link: links.post(post.id),
    blockable: post.category !== 'announcement',
    urgent: post.important === 1,
  };
}

export function notifyMentioned(tx: MemberTx, post: PostRow, userIds: string[]): Promise<void> {
  return notify(tx, userIds, { ...noticeOf(post), kind: 'mention', actorId: tx.userId });
}

export const announcePost: Job<{ postId: string; userIds: string[] }> = {
  kind: 'announce-post',
  async run(tx, { postId, userIds }) {
    const post = await findPost(tx, postId);
    if (post?.important) await notify(tx, userIds, { ...noticeOf(post), kind: 'announcement' });
  },
};

/** Tells the whole estate, as a job, so that the author does not wait for it. */
export const spreadPost: Job<{ postId: string; byId: string }> = {
  kind: 'spread-post',
  async run(tx, { postId, byId }) {
    const post = await findPost(tx, postId);
    if (!post) return;
    if (post.important) await enqueueForEveryone(tx, announcePost, { postId }, byId);
    else push(tx, { except: mentionedIn(post.body) }, { ...noticeOf(post), kind: 'post' });
  },
};
