import { links, type NotificationKind } from '@estate/contract';
import type { Tx } from '../../platform/context';
import type { MailKind } from '../../platform/mail/deliveries';
import type { News } from '../../platform/mail/news';
import { setMailState } from './mail-state';
import { memberMail, queueForMembers, withAddress, type Draft, type Reader } from './member-mail';
import { unmailedNotices } from './notice-news';
import { ADMIN_MAIL_PAUSE, afterQuietHours, lanes, mailRules, type Lane } from './rules';

/** A lane that gathers names no source. */
interface Owed {
  userId: string;
  sourceId?: string;
}

const MOST_LISTED = 10;

async function gather(reader: Reader, lane: Lane, sourceId: string | undefined): Promise<News[]> {
  const news = await unmailedNotices(reader, lane, sourceId);
  if (lane === 'conversation')
    for (const feature of reader.services.features)
      news.push(...((await feature.unmailedNews?.(reader)) ?? []));
  return news.filter(({ topic }) => reader.wants[topic]).sort((a, b) => a.at - b.at);
}

function timeToSend({ estate, now, adminMailAt }: Reader, lane: Lane, oldest: News): number {
  // What queued this mail may have been read since, and what is left must have its own wait.
  const earliest = Math.max(
    now,
    oldest.at + lanes[lane].wait,
    lane === 'admin' ? adminMailAt + ADMIN_MAIL_PAUSE : 0,
  );
  return lane === 'announcement' ? earliest : afterQuietHours(estate.zone, earliest, oldest.startsAt);
}

function pathTo(news: News[], first: News): string {
  if (news.every(({ link }) => link === first.link)) return first.link;
  return news.every(({ topic }) => topic === 'messages') ? links.messages : links.notifications;
}

async function write(reader: Reader, lane: Lane, { userId, sourceId }: Owed): Promise<Draft | null> {
  const news = await gather(reader, lane, sourceId);
  const [first] = news;
  if (!first) return null;
  const paragraphs = news.slice(0, MOST_LISTED).map(({ paragraph }) => paragraph);
  if (news.length > MOST_LISTED)
    paragraphs.push(reader.t('mail.andMore', { count: news.length - MOST_LISTED }));
  return {
    subject:
      news.length === 1
        ? first.subject
        : reader.t('mail.several', { first: first.subject, count: news.length - 1 }),
    paragraphs,
    path: pathTo(news, first),
    topics: [...new Set(news.map(({ topic }) => topic))],
    notBefore: timeToSend(reader, lane, first),
    async onSent(tx) {
      for (const each of news) await each.markMailed(tx);
      if (lane === 'admin') await setMailState(tx, [userId], { adminMailAt: tx.now });
    },
  };
}

export const newsMails = Object.fromEntries(
  (Object.keys(lanes) as Lane[]).map((lane) => [
    lane,
    memberMail<Owed>(`${lane}-news`, lanes[lane].priority, (reader, owed) => write(reader, lane, owed)),
  ]),
) as Record<Lane, MailKind<Owed>>;

function queueLane(tx: Tx, lane: Lane, userIds: string[], sourceId?: string): Promise<void> {
  const { wait, gathers } = lanes[lane];
  const owed = userIds.map((userId) => (gathers ? { userId } : { userId, sourceId }));
  return queueForMembers(tx, newsMails[lane], owed, tx.now + wait);
}

/** Call when these people's rows of this source have been written or renewed. It makes each owe a mail. */
export async function scheduleMail(
  tx: Tx,
  userIds: string[],
  { kind, sourceId, urgent }: { kind: NotificationKind; sourceId: string; urgent?: boolean },
): Promise<void> {
  const lane = mailRules[urgent && kind === 'mention' ? 'announcement' : kind]?.lane;
  const readerIds = lane ? await withAddress(tx, userIds) : [];
  if (!lane || readerIds.length === 0) return;
  await tx.db
    .updateTable('notifications')
    .set({ mailLane: lane })
    .where('sourceId', '=', sourceId)
    .where('userId', 'in', readerIds)
    .execute();
  await queueLane(tx, lane, readerIds, sourceId);
}

/** Call when a feature's `unmailedNews` has gained something for this person. */
export async function scheduleConversationMail(tx: Tx, userId: string): Promise<void> {
  await queueLane(tx, 'conversation', await withAddress(tx, [userId]));
}
