import { DAY, links } from '@estate/contract';
import { sql } from 'kysely';
import { batches } from '../../platform/collections';
import { transact, type Context } from '../../platform/context';
import { selectInbox } from '../notifications/rows';
import { afterQuietHours } from './lanes';
import { setMailState } from './mail-state';
import { memberMail, queueForMembers, type Reader } from './member-mail';
import { formatHeadline } from './notice-wording';

const WEEK = 7 * DAY;
const MOST_HEADLINES = 5;
const QUEUED_AT_ONCE = 100;

/** Headlines only, since a preview may hold what is never mailed. */
async function missedNotices(reader: Reader, since: number): Promise<string[]> {
  const rows = await selectInbox(reader)
    .selectAll()
    .where('read', '=', sql.lit(0))
    .where('createdAt', '>', since)
    .where((eb) => eb('to', 'is', null).or('to', '>', reader.now))
    .orderBy('id', 'desc')
    .execute();
  const lines = [...new Set(rows.map((row) => formatHeadline(reader, row)))].slice(0, MOST_HEADLINES);
  return rows.length > 0
    ? [[reader.t('mail.weekly.notices', { count: rows.length }), ...lines].join('\n')]
    : [];
}

export const weeklyMail = memberMail<{ userId: string; since: number }>(
  'weekly',
  'weekly',
  async (reader, { since }) => {
    const { estate, now, visitedAt, wants, services } = reader;
    if (!wants.weekly || visitedAt > since) return null;
    const paragraphs = await missedNotices(reader, since);
    for (const feature of services.features)
      paragraphs.push(...((await feature.missedSince?.(reader, since)) ?? []));
    if (paragraphs.length === 0) return null;
    return {
      subject: reader.t('mail.weekly.subject', { estate: estate.name }),
      paragraphs,
      path: links.feed,
      topics: ['weekly'],
      notBefore: afterQuietHours(estate.zone, now),
    };
  },
);

/** For each member whose last visit, last weekly mail and approval are all a week old. */
export async function queueWeeklyMails(ctx: Context): Promise<void> {
  if (!ctx.services.outbox.transport) return;
  const members = await ctx.db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .leftJoin('mailStates', 'mailStates.userId', 'users.id')
    .select(['users.id', 'joinedAt', 'visitedAt', 'weeklyAt'])
    .where('status', '=', 'active')
    .where('email', 'is not', null)
    .execute();
  const away = members
    .map(({ id, joinedAt, visitedAt, weeklyAt }) => ({
      userId: id,
      since: Math.max(joinedAt ?? 0, visitedAt ?? 0, weeklyAt ?? 0),
    }))
    .filter(({ since }) => since <= ctx.now - WEEK);
  for (const batch of batches(away, QUEUED_AT_ONCE)) {
    await transact(ctx, async (tx) => {
      await setMailState(
        tx,
        batch.map(({ userId }) => userId),
        { weeklyAt: tx.now },
      );
      await queueForMembers(
        tx,
        weeklyMail,
        batch.map((payload) => ({ payload })),
        tx.now,
      );
    });
  }
}
