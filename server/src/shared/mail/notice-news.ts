/**
 * Which of someone's notices a mail tells of. One is left out if:
 * - it has been read, or its time is over. One that stopped being true has been deleted;
 * - it is from someone since blocked or gone;
 * - it undoes what they never heard of;
 * - its thread has been mailed and not read since. Only a first mention, or news that outranks one, goes then.
 */
import { newsRules, type MailLane, type MailRule } from '@estate/contract';
import { sql } from 'kysely';
import { groupBy } from '../../platform/collections';
import type { Tx } from '../../platform/context';
import { timeIn } from '../../platform/ids';
import type { News } from '../../platform/mail/news';
import { selectInbox } from '../notifications/rows';
import type { NoticeRow } from '../notifications/tables';
import { describeThreads, leadOf, ruleOf } from '../notifications/threads';
import { selectBlocked } from '../people/blocks';
import { NEAR_START } from './lanes';
import type { Reader } from './member-mail';
import { wordNotice } from './notice-wording';

/** A mail tells of the newest. This bounds its work for someone who has stayed away for months. */
const MOST_CONSIDERED = 200;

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
      other.threadId !== null &&
      other.threadId === row.threadId &&
      (rank < newsRules.mention.rank || rank === ruleOf(other).rank),
  );
}

async function findOwed(
  reader: Reader,
  lanes: MailLane[],
  sourceId: string | undefined,
): Promise<NoticeRow[]> {
  const { db, userId, estate, now, wants } = reader;
  const unread = selectInbox(reader).selectAll().where('read', '=', sql.lit(0));
  const owed = unread.where('mailState', '=', 'owed').orderBy('id', 'desc').limit(MOST_CONSIDERED);
  const rows = await (sourceId ? owed.where('sourceId', '=', sourceId) : owed).execute();
  if (rows.length === 0) return [];

  const threadIds = rows.flatMap(({ threadId }) => threadId ?? []);
  const mailed =
    threadIds.length > 0
      ? await unread.where('mailState', '=', 'sent').where('threadId', 'in', threadIds).execute()
      : [];
  const blockedIds = (await selectBlocked(db, userId).execute()).map(({ blockedId }) => blockedId);
  const kept: NoticeRow[] = [];
  for (const row of rows.reverse()) {
    const { actorId, to, moreTimes } = row;
    const { lane, topic, fromAnyone, outlastsWindow } = mailRuleOf(row);
    const isOver = to !== null && to <= now && !outlastsWindow && moreTimes === 0;
    const isUnwelcome =
      actorId !== null && !fromAnyone && (!estate.isActive(actorId) || blockedIds.includes(actorId));
    if (!lanes.includes(lane) || !wants[topic] || isOver || isUnwelcome || repeatsThread(row, mailed))
      continue;
    if (!(await undoesUnheardNews(reader, row))) kept.push(row);
  }
  return kept;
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
  const items = [
    ...groupBy(await findOwed(reader, lanes, sourceId), (row) => row.threadId ?? row.id).values(),
  ];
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
