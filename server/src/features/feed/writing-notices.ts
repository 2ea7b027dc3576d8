import { BOARD, links, type NotificationKind } from '@estate/contract';
import type { EstateTx } from '../../platform/context';
import type { Job } from '../../platform/jobs';
import { enqueueFor } from '../../shared/notifications/fan-out';
import { notify, reviseNotices, type NewNotice } from '../../shared/notifications/notify';
import { relabelNotices } from '../../shared/notifications/relabelling';
import { withRoomFor } from '../../shared/notifications/rows';
import { withoutBlockersOf } from '../../shared/people/blocks';
import { groupsIn, mentionedIn } from '../../shared/people/stored-text';
import { isInAudience, membersOf } from './audience';
import type { CheckedText } from './mentions';
import { findPost } from './post-access';
import { findFollowers } from './readers';
import type { PostRow, WritingRow } from './tables';

/** The post itself, or one of its comments. */
type Writing = Pick<WritingRow, 'id' | 'authorId' | 'body'>;

/** The actor is always the author, so that a block holds when an admin edits their words. */
export function noticeOf(post: PostRow, { id, authorId, body }: Writing = post): Omit<NewNotice, 'kind'> {
  const isPost = id === post.id;
  return {
    sourceId: id,
    itemId: post.id,
    threadId: post.id,
    actorId: authorId,
    preview: body,
    link: isPost ? links.post(id) : links.comment(post.id, id),
    blockable: !isPost || post.category !== 'announcement',
  };
}

/** Someone who has blocked the post's author could not open a comment under it. */
export function ableToOpen(tx: EstateTx, post: PostRow, userIds: string[]): Promise<string[]> {
  return post.category === 'announcement'
    ? Promise.resolve(userIds)
    : withoutBlockersOf(tx, post.authorId, userIds);
}

/** A person keeps only their first notice of a writing, so the calls go from the highest rank down. */
export async function notifyOf(
  tx: EstateTx,
  post: PostRow,
  writing: Writing,
  userIds: string[],
  news: Partial<NewNotice> & { kind: NotificationKind },
): Promise<void> {
  const alike = { threadId: post.id, actorId: writing.authorId, kind: news.kind };
  const readerIds =
    writing.id === post.id ? userIds : await withRoomFor(tx, alike, await ableToOpen(tx, post, userIds));
  await notify(tx, readerIds, { ...noticeOf(post, writing), ...news });
}

/** Those whom an important announcement alerts anyway. */
function isAlerted(tx: EstateTx, post: PostRow, writing: Writing, userId: string): boolean {
  return writing.id === post.id && post.important === 1 && isInAudience(tx.estate, post, userId);
}

const kindOfGroup = (group: string): NotificationKind =>
  group === BOARD ? 'board_mention' : 'building_mention';

export const mentionGroup: Job<{ postId: string; writingId: string; group: string; userIds: string[] }> = {
  kind: 'mention-group',
  async run(tx, { postId, writingId, group, userIds }) {
    const post = await findPost(tx, postId);
    const comments = tx.db.selectFrom('comments').selectAll().where('id', '=', writingId);
    const writing = writingId === postId ? post : await comments.executeTakeFirst();
    if (!post || !writing || !groupsIn(writing.body).includes(group)) return;
    const { mutedIds } = await findFollowers(tx, post);
    const readerIds = userIds.filter(
      (userId) => !mutedIds.has(userId) && !isAlerted(tx, post, writing, userId),
    );
    await notifyOf(tx, post, writing, readerIds, { kind: kindOfGroup(group) });
  },
};

/** People are told in this transaction, and groups by jobs, so that the writer does not wait for a building. */
export async function notifyMentioned(
  tx: EstateTx,
  post: PostRow,
  writing: Writing,
  { newlyMentioned, newGroups }: CheckedText,
): Promise<void> {
  for (const urgent of [true, false]) {
    const userIds = newlyMentioned.filter((userId) => isAlerted(tx, post, writing, userId) === urgent);
    if (userIds.length > 0) await notifyOf(tx, post, writing, userIds, { kind: 'mention', urgent });
  }
  for (const group of newGroups)
    await enqueueFor(tx, membersOf(tx.estate, [group]), mentionGroup, {
      postId: post.id,
      writingId: writing.id,
      group,
    });
}

/** How a text now mentions each person. A later reason outranks an earlier one. */
async function mentionsOf(
  tx: EstateTx,
  post: PostRow,
  { body }: Writing,
): Promise<Map<string, NotificationKind>> {
  const { mutedIds } = await findFollowers(tx, post);
  const kinds = new Map<string, NotificationKind>();
  for (const group of groupsIn(body).toReversed())
    for (const userId of membersOf(tx.estate, [group]))
      if (!mutedIds.has(userId)) kinds.set(userId, kindOfGroup(group));
  for (const userId of mentionedIn(body)) kinds.set(userId, 'mention');
  return kinds;
}

/** Makes every inbox agree with an edited text. */
export async function notifyOfEdit(
  tx: EstateTx,
  post: PostRow,
  writing: Writing,
  text: CheckedText,
): Promise<void> {
  const { id, body } = writing;
  const mentions = await mentionsOf(tx, post, writing);
  await relabelNotices(
    tx,
    id,
    ({ userId, kind }) => mentions.get(userId) ?? (kind === 'reply' ? kind : undefined),
  );
  await reviseNotices(tx, id, body);
  await notifyMentioned(tx, post, writing, text);
}
