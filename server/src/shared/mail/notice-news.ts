/**
 * Which of someone's notices a mail tells of. One is left out if:
 * - it has been read, or its time is over. One that stopped being true has been deleted;
 * - it is from someone since blocked or gone;
 * - it undoes what they never heard of;
 * - its thread has been mailed and not read since. Then only the first mention, change of an event or announcement goes.
 */
import { newsRules, type MailLane, type MailRule, type NotificationKind } from '@estate/contract';
import { sql } from 'kysely';
import { groupBy } from '../../platform/collections';
import type { Tx } from '../../platform/context';
import { isAmong } from '../../platform/database/precompiled';
import { timeIn } from '../../platform/ids';
import type { News } from '../../platform/mail/news';
import { selectInbox } from '../notifications/rows';
import type { NoticeRow } from '../notifications/tables';
import { describeThreads, leadOf, ruleOf } from '../notifications/threads';
import { selectBlocked } from '../people/blocks';
import { NEAR_START } from './lanes';
import type { Reader } from './member-mail';
import { wordNotice } from './notice-wording';

/** This bounds a mail's work, and keeps a flood from one sender from hiding the news of others. */
const NEWEST_OF_EACH_SENDER = 50;

const selectUnread = (reader: Reader) => selectInbox(reader).selectAll().where('read', '=', sql.lit(0));

const mailRuleOf = (row: NoticeRow): MailRule => ruleOf(row).mail as MailRule;

async function undoesUnheardNews(reader: Reader, row: NoticeRow): Promise<boolean> {
  const { undoes } = mailRuleOf(row);
  if (!undoes) return false;
  const earlier = await selectInbox(reader)
    .selectAll()
    .where('itemId', '=', row.itemId)
    .where('id', '<', row.id)
    .execute();
  return (
    earlier.some(({ kind }) => undoes.includes(kind)) &&
    earlier.every(({ mailState, createdAt }) => mailState === 'owed' && createdAt >= reader.visitedAt)
  );
}

function repeatsThread(row: NoticeRow, mailed: NoticeRow[]): boolean {
  const { rank } = ruleOf(row);
  return mailed.some(
    (other) =>
      other.threadId === row.threadId && (rank < newsRules.mention.rank || rank === ruleOf(other).rank),
  );
}

function findOwed(reader: Reader, lanes: MailLane[], sourceId: string | undefined): Promise<NoticeRow[]> {
  const kinds = Object.entries(newsRules).flatMap(([kind, { mail }]) =>
    mail && lanes.includes(mail.lane) ? [kind as NotificationKind] : [],
  );
  const owed = selectUnread(reader)
    .select(sql<number>`row_number() over (partition by "actorId" order by id desc)`.as('place'))
    .where('mailState', '=', 'owed')
    .where((eb) =>
      lanes.includes('announcement') ? eb('urgent', '=', 1) : eb('urgent', '=', 0).and('kind', 'in', kinds),
    );
  return reader.db
    .selectFrom((sourceId ? owed.where('sourceId', '=', sourceId) : owed).as('owed'))
    .selectAll()
    .where('place', '<=', NEWEST_OF_EACH_SENDER)
    .orderBy('id')
    .execute();
}

/** What is left out stops being owed, so that no later mail takes it along. */
async function keepWorthMailing(reader: Reader, rows: NoticeRow[]): Promise<NoticeRow[]> {
  if (rows.length === 0) return [];
  const { db, userId, estate, now, wants } = reader;
  const mailed = await selectUnread(reader)
    .where('mailState', '=', 'sent')
    .where(isAmong(db, 'threadId', JSON.stringify(rows.flatMap(({ threadId }) => threadId ?? []))))
    .execute();
  const blockedIds = (await selectBlocked(db, userId).execute()).map(({ blockedId }) => blockedId);
  const leftOutIds = new Set<string>();
  for (const row of rows) {
    const { actorId, to, moreTimes } = row;
    const { topic, fromAnyone, outlastsWindow } = mailRuleOf(row);
    const isOver = to !== null && to <= now && !outlastsWindow && moreTimes === 0;
    const isUnwelcome =
      actorId !== null && !fromAnyone && (!estate.isActive(actorId) || blockedIds.includes(actorId));
    if (
      !wants[topic] ||
      isOver ||
      isUnwelcome ||
      repeatsThread(row, mailed) ||
      (await undoesUnheardNews(reader, row))
    )
      leftOutIds.add(row.id);
  }
  if (leftOutIds.size > 0)
    await db
      .updateTable('notifications')
      .set({ mailState: null })
      .where(isAmong(db, 'id', JSON.stringify([...leftOutIds])))
      .execute();
  return rows.filter(({ id }) => !leftOutIds.has(id));
}

/** By id, so that a row which has been renewed since is still owed. A run's id changes with each comment. */
async function markMailed({ db }: Tx, rows: NoticeRow[]): Promise<void> {
  for (const { id, userId, sourceId, firstId } of rows)
    await db
      .updateTable('notifications')
      .set({ mailState: 'sent' })
      .where((eb) => eb.and(firstId ? { userId, sourceId, firstId } : { id }))
      .execute();
}

/** A run has waited since its first comment. */
const waitingSince = ({ firstId, createdAt }: NoticeRow): number =>
  Math.min(createdAt, firstId ? timeIn(firstId) : Infinity);

/** One piece of news for each thread, and one for each other notice. */
export async function unmailedNotices(reader: Reader, lanes: MailLane[], sourceId?: string): Promise<News[]> {
  const owed = await keepWorthMailing(reader, await findOwed(reader, lanes, sourceId));
  const items = [...groupBy(owed, (row) => row.threadId ?? row.id).values()];
  const threads = await describeThreads(reader, items.map(leadOf));
  return items.map((rows) => {
    const lead = leadOf(rows);
    const [rule, thread] = [mailRuleOf(lead), threads.get(lead.threadId)];
    const startsSoon = lead.from !== null && lead.from - reader.now <= NEAR_START;
    return {
      ...wordNotice(reader, lead, rule, thread?.text),
      topic: rule.topic,
      at: Math.min(...rows.map(waitingSince)),
      senderId: lead.actorId,
      link: thread?.run?.link ?? lead.link,
      startsAt: lead.from ?? undefined,
      isPressing: rule.lane === 'prompt' && (lead.awaitsAnswer === 1 || startsSoon),
      markMailed: (tx) => markMailed(tx, rows),
    };
  });
}
