import { DAY, limits, links, type pauseApi, type PostingStanding, type Received } from '@estate/contract';
import { touchDirectory } from '../../platform/access/directory';
import { requireOwnerOrAdmin } from '../../platform/access/sessions';
import { transact, type MemberContext, type MemberTx } from '../../platform/context';
import { found, Refusal } from '../../platform/errors';
import { emitToUsers } from '../../platform/realtime/realtime';
import { notify, retractNotices, reviseNotices } from '../../shared/notifications/notify';
import { storeText } from '../../shared/people/stored-text';
import { adminIdsOf } from '../memberships/changes';

const sourceOf = (userId: string): string => `${userId} paused`;

function pauseOf({ estate, now }: MemberContext, userId: string): PostingStanding['pause'] {
  const { pausedUntil, pauseReason } = found(estate.standings.get(userId));
  if (!pausedUntil || pausedUntil <= now || estate.person(userId).board) return null;
  return { until: estate.zone.format(pausedUntil), reason: pauseReason ?? '' };
}

/** A pause stops new words in the feed. Reading, reacting, deleting and the rest of the app go on. */
export function requireUnpaused(ctx: MemberContext): void {
  const pause = pauseOf(ctx, ctx.userId);
  if (pause) throw new Refusal('posting_paused', { values: pause });
}

export async function getPause(ctx: MemberContext, userId: string): Promise<PostingStanding> {
  requireOwnerOrAdmin(ctx, userId);
  return { pause: pauseOf(ctx, userId) };
}

async function lockMember(tx: MemberTx, userId: string) {
  await touchDirectory(tx, tx.estate.id);
  emitToUsers(tx, [userId, ...(await adminIdsOf(tx, tx.estate.id))], 'changed', { topic: 'pauses' });
  const member = tx.db
    .selectFrom('memberships')
    .select(['id', 'role', 'pausedUntil'])
    .where((eb) => eb.and({ userId, estateId: tx.estate.id, status: 'active' }));
  return found(await member.executeTakeFirst());
}

export function pausePosting(
  ctx: MemberContext,
  { id: userId, reason }: Received<typeof pauseApi.set>,
): Promise<PostingStanding> {
  return transact(ctx, async (tx) => {
    const { id, role, pausedUntil } = await lockMember(tx, userId);
    if (role === 'admin') throw new Refusal('cannot_pause_admin');
    const isRunning = pausedUntil && pausedUntil > tx.now;
    const until = isRunning ? pausedUntil : tx.now + limits.pauseDays * DAY;
    await tx.db
      .updateTable('memberships')
      .set({ pausedUntil: until, pauseReason: reason })
      .where('id', '=', id)
      .execute();

    const sourceId = sourceOf(userId);
    const preview = storeText({ text: reason, mentions: [] });
    await (isRunning ? reviseNotices(tx, sourceId, preview) : retractNotices(tx, 'sourceId', sourceId));
    await notify(tx, [userId], {
      kind: 'posting_paused',
      actorId: null,
      preview,
      window: { from: tx.now, to: until },
      link: links.newPost,
      sourceId,
      itemId: id,
    });
    return { pause: { until: tx.estate.zone.format(until), reason } };
  });
}

export function liftPause(ctx: MemberContext, userId: string): Promise<void> {
  return transact(ctx, async (tx) => {
    const { id } = await lockMember(tx, userId);
    await tx.db
      .updateTable('memberships')
      .set({ pausedUntil: null, pauseReason: null })
      .where('id', '=', id)
      .execute();
    await retractNotices(tx, 'sourceId', sourceOf(userId));
  });
}
