import { endOfEvent, links, type Interval } from '@estate/contract';
import type { MemberTx } from '../../platform/context';
import { enqueue, type Job } from '../../platform/jobs';
import { enqueueFor } from '../../shared/notifications/fan-out';
import {
  notify,
  push,
  retractNotices,
  reviseNotices,
  type NewNotice,
} from '../../shared/notifications/notify';
import { clearUrgency, retractExceptFrom, urgentlyTold } from '../../shared/notifications/relabelling';
import { groupsIn, mentionedIn } from '../../shared/people/stored-text';
import { audienceOf, isInAudience, membersOf } from './audience';
import { findPost } from './post-access';
import { goingTo } from './readers';
import type { PostRow } from './tables';
import { noticeOf } from './writing-notices';

/** Sources of their own, so that someone whom the post once mentioned is still told of these. */
const announcementSource = (postId: string): string => `${postId} important`;
const eventSource = (postId: string): string => `${postId} event`;

export const announcePost: Job<{ postId: string; userIds: string[] }> = {
  kind: 'announce-post',
  async run(tx, { postId, userIds }) {
    const post = await findPost(tx, postId);
    if (!post?.important) return;
    const readerIds = userIds.filter((userId) => isInAudience(tx.estate, post, userId));
    await notify(tx, readerIds, {
      ...noticeOf(post),
      kind: 'announcement',
      sourceId: announcementSource(postId),
      urgent: true,
    });
  },
};

/** Tells the post's audience, as a job, so that the author does not wait for it. `toldIds` have had a mention. */
export const spreadPost: Job<{ postId: string; byId: string; toldIds?: string[] }> = {
  kind: 'spread-post',
  async run(tx, { postId, byId, toldIds = [] }) {
    const post = await findPost(tx, postId);
    if (!post) return;
    const audienceBut = (ids: string[]): string[] => {
      const except = new Set(ids);
      return audienceOf(tx.estate, post).filter((userId) => !except.has(userId));
    };
    if (post.important) return enqueueFor(tx, audienceBut([byId, ...toldIds]), announcePost, { postId });
    const except = [...mentionedIn(post.body), ...membersOf(tx.estate, groupsIn(post.body))];
    push(tx, post.buildingIds ? { only: audienceBut(except) } : { except }, {
      ...noticeOf(post),
      kind: 'post',
    });
  },
};

/** After an edit, those whom an announcement has come to concern are alerted, and the others' alerts are undone. */
export async function reannounce(
  tx: MemberTx,
  before: PostRow,
  post: PostRow,
  noLongerMentioned: string[],
): Promise<void> {
  const sourceId = announcementSource(post.id);
  // An urgent mention stands in for the announcement's own alert.
  const urgentIds = before.important || post.important ? await urgentlyTold(tx, post.id) : [];
  const toldIds = urgentIds.filter((userId) => post.important && isInAudience(tx.estate, post, userId));
  await clearUrgency(
    tx,
    post.id,
    urgentIds.filter((userId) => !toldIds.includes(userId)),
  );
  if (!post.important) return before.important ? retractNotices(tx, 'sourceId', sourceId) : undefined;

  await reviseNotices(tx, sourceId, post.body);
  if (before.important && before.buildingIds === post.buildingIds) {
    if ((post.pinnedUntil ?? 0) > tx.now)
      await enqueueFor(tx, noLongerMentioned, announcePost, { postId: post.id });
    return;
  }
  await retractExceptFrom(tx, sourceId, audienceOf(tx.estate, post));
  await enqueue(tx, spreadPost, { postId: post.id, byId: tx.userId, toldIds });
}

function windowOf({ startsAt, endsAt }: PostRow): Interval | undefined {
  return startsAt === null ? undefined : { from: startsAt, to: endOfEvent(startsAt, endsAt) };
}

export const forgetEvent: Job<{ postId: string }> = {
  kind: 'forget-event',
  run: (tx, { postId }) => reviseNotices(tx, eventSource(postId), ''),
};

/** A deleted event keeps its first words until it would have ended, but not if an admin removed them. */
async function noticeOfDeleted(
  tx: MemberTx,
  post: PostRow,
  endsAt: number,
): Promise<Omit<NewNotice, 'kind'>> {
  await enqueue(tx, forgetEvent, { postId: post.id }, endsAt);
  const preview = tx.userId === post.authorId ? post.body : post.place;
  return { ...noticeOf(post), preview, link: links.feed, threadId: undefined };
}

/** Tells those who are going that a coming event has moved. With no `post`, it is being deleted. */
export async function notifyGoing(tx: MemberTx, before: PostRow, post?: PostRow): Promise<void> {
  const [was, now] = [windowOf(before), post && windowOf(post)];
  const sourceId = eventSource(before.id);
  if (post) await reviseNotices(tx, sourceId, post.body);
  const isSame = was?.from === now?.from && was?.to === now?.to && before.place === post?.place;
  if (isSame || Math.max(was?.to ?? 0, now?.to ?? 0) <= tx.now) return;

  await retractNotices(tx, 'sourceId', sourceId);
  const goingIds = (await goingTo(tx, before.id)).filter((userId) => userId !== tx.userId);
  const kind = now ? 'event_changed' : 'event_cancelled';
  const about = post ? noticeOf(post) : await noticeOfDeleted(tx, before, was?.to ?? tx.now);
  const notice = { ...about, kind, sourceId, window: now ?? was } as const;
  await notify(tx, goingIds, notice);
  // Where an admin has acted, it is news to the author too.
  if (goingIds.includes(before.authorId))
    await notify(tx, [before.authorId], { ...notice, actorId: null, blockable: false });
}
