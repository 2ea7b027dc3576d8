import { DAY, links, type MailLane, type NotificationKind } from '@estate/contract';
import { transact, type EstateTx } from '../../platform/context';
import { isAmong } from '../../platform/database/precompiled';
import { toFlag } from '../../platform/database/tables';
import type { MailKind } from '../../platform/mail/deliveries';
import type { News } from '../../platform/mail/news';
import { addDays } from '../../platform/zone';
import { ruleOf } from '../notifications/threads';
import { ADMIN_MAIL_PAUSE, afterQuietHours, lanes, NEAR_START, nextDailyMail } from './lanes';
import { setMailState } from './mail-state';
import { memberMail, queueForMembers, type Draft, type Reader } from './member-mail';
import { unmailedNotices } from './notice-news';
import { reachableByMail, type Recipient } from './recipients';
import { firstWithinShares } from './shares';

/** A lane that gathers names no source. */
interface Owed {
  userId: string;
  sourceId?: string;
}

const MOST_LISTED = 10;

/** Mail in these lanes counts against the shares. The daily mail gathers all that is still owed in any of them. */
const NEIGHBOURS_LANES: MailLane[] = ['prompt', 'conversation', 'daily'];

async function gather(reader: Reader, lane: MailLane, sourceId: string | undefined): Promise<News[]> {
  const gathered = lane === 'daily' ? NEIGHBOURS_LANES : [lane];
  const news = await unmailedNotices(reader, gathered, sourceId);
  if (gathered.includes('conversation'))
    for (const feature of reader.services.features)
      news.push(...((await feature.unmailedNews?.(reader)) ?? []));
  return news.filter(({ topic }) => reader.wants[topic]).sort((a, b) => a.at - b.at);
}

function timeToSend(reader: Reader, lane: MailLane, oldest: News): number {
  const { estate, now, adminMailAt, dailyMailAt } = reader;
  const { zone } = estate;
  // What queued this mail may have been read since, and what is left must have its own wait.
  let earliest = oldest.at + lanes[lane].wait;
  if (lane === 'announcement') return earliest;
  if (lane === 'admin') earliest = Math.max(earliest, adminMailAt + ADMIN_MAIL_PAUSE);
  if (lane === 'daily')
    earliest = nextDailyMail(zone, Math.max(earliest, zone.at(addDays(zone.dateAt(dailyMailAt), 1))));
  return afterQuietHours(zone, Math.max(now, earliest), lane === 'prompt' ? oldest.startsAt : undefined);
}

function pathTo(news: News[], first: News): string {
  if (news.every(({ link }) => link === first.link)) return first.link;
  return news.every(({ topic }) => topic === 'messages') ? links.messages : links.notifications;
}

function draftOf(reader: Reader, lane: MailLane, first: News, others: News[]): Draft {
  const { t, userId } = reader;
  const news = [first, ...others];
  const paragraphs = news.slice(0, MOST_LISTED).map(({ paragraph }) => paragraph);
  if (news.length > MOST_LISTED) paragraphs.push(t('mail.andMore', { count: news.length - MOST_LISTED }));
  return {
    subject:
      others.length === 0 ? first.subject : t('mail.several', { first: first.subject, count: others.length }),
    paragraphs,
    path: pathTo(news, first),
    topics: [...new Set(news.map(({ topic }) => topic))],
    priority: lane === 'prompt' && !first.isPressing ? 'prompt' : undefined,
    async onSettled(tx) {
      for (const each of news) await each.markMailed(tx);
      if (lane === 'admin') await setMailState(tx, [userId], { adminMailAt: tx.now });
      if (lane === 'daily') await setMailState(tx, [userId], { dailyMailAt: tx.now });
    },
  };
}

/** News that is over its share waits for the daily mail. Parking has another chance once it is about to start. */
function putOff(reader: Reader, lane: MailLane, { startsAt = 0 }: News, sourceId?: string): Promise<void> {
  return transact(reader, async (tx) => {
    await queueLane(tx, 'daily', [reader]);
    const pressingAt = startsAt - NEAR_START;
    if (lane === 'prompt' && pressingAt > tx.now)
      await queueForMembers(tx, newsMails.prompt, [{ payload: { userId: tx.userId, sourceId } }], pressingAt);
  });
}

async function write(reader: Reader, lane: MailLane, { sourceId }: Owed): Promise<Draft | null> {
  const news = await gather(reader, lane, sourceId);
  const [oldest] = news;
  if (!oldest) return null;
  const notBefore = timeToSend(reader, lane, oldest);
  const needsRoom = notBefore <= reader.now && NEIGHBOURS_LANES.includes(lane);
  const chosen = needsRoom
    ? await firstWithinShares(reader, lane, news)
    : { first: oldest, charge: undefined };
  if (!chosen) {
    if (lane !== 'daily') await putOff(reader, lane, oldest, sourceId);
    return null;
  }
  const { first, charge } = chosen;
  const others = news.filter((each) => each !== first);
  return { ...draftOf(reader, lane, first, others), notBefore, charge };
}

export const newsMails = Object.fromEntries(
  (Object.keys(lanes) as MailLane[]).map((lane) => [
    lane,
    memberMail<Owed>(`${lane}-news`, lanes[lane].priority, (reader, owed) => write(reader, lane, owed)),
  ]),
) as Record<MailLane, MailKind<Owed>>;

/**
 * Where there is not room for all, those who have stayed away longest go first. Someone who was in the app within a
 * day will soon see an announcement there, so their copy also lets mentions and messages pass.
 */
export function queueLane(
  tx: EstateTx,
  lane: MailLane,
  recipients: Recipient[],
  sourceId?: string,
): Promise<void> {
  const { wait, gathers } = lanes[lane];
  const owed = recipients.map(({ userId, visitedAt }) => ({
    payload: gathers ? { userId } : { userId, sourceId },
    turn: lane === 'announcement' || lane === 'daily' ? visitedAt : 0,
    priority:
      lane === 'announcement' && visitedAt > tx.now - DAY ? ('announcementToRegular' as const) : undefined,
  }));
  const dueAt = lane === 'daily' ? nextDailyMail(tx.estate.zone, tx.now + wait) : tx.now + wait;
  return queueForMembers(tx, newsMails[lane], owed, dueAt);
}

/** Call when these people's rows of this source have been written or renewed. It makes each owe a mail. */
export async function scheduleMail(
  tx: EstateTx,
  userIds: string[],
  { kind, sourceId, urgent = false }: { kind: NotificationKind; sourceId: string; urgent?: boolean },
): Promise<void> {
  const rule = ruleOf({ kind, urgent: toFlag(urgent) }).mail;
  if (!rule) return;
  const recipients = (await reachableByMail(tx, userIds, rule.topic)).slice(0, rule.mostMailed);
  if (recipients.length === 0) return;
  await tx.db
    .updateTable('notifications')
    .set({ mailState: 'owed' })
    .where('sourceId', '=', sourceId)
    .where('mailState', 'is', null)
    .where(isAmong(tx.db, 'userId', JSON.stringify(recipients.map(({ userId }) => userId))))
    .execute();
  await queueLane(tx, rule.lane, recipients, sourceId);
}
