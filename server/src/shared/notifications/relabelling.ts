// An edit changes whom a text concerns. Rows are kept through that, so that no edit alerts anyone a second time.
import type { NotificationKind } from '@estate/contract';
import { batches, groupBy } from '../../platform/collections';
import type { Tx } from '../../platform/context';
import { newId } from '../../platform/ids';
import { scheduleMail } from '../mail/news-mail';
import { emitInboxChange } from './notify';

/** For those of these rows whose mail has not gone yet. */
async function rescheduleMail(
  tx: Tx,
  rows: { userId: string; mailLane?: string | null }[],
  notice: { kind: NotificationKind; sourceId: string },
): Promise<void> {
  const owedIds = rows.filter(({ mailLane }) => mailLane).map(({ userId }) => userId);
  await scheduleMail(tx, owedIds, notice);
}

/** Those who have a notice of this source that is withdrawn, or else one that is urgent. */
export async function holdersOf(tx: Tx, sourceId: string, state: 'withdrawn' | 'urgent'): Promise<string[]> {
  const rows = await tx.db
    .selectFrom('notifications')
    .select('userId')
    .where('sourceId', '=', sourceId)
    .where(state, '=', 1)
    .execute();
  return rows.map(({ userId }) => userId);
}

/** Those who already have a notice of this source get it back on top, unread and of this kind. */
export async function renewNotices(
  tx: Tx,
  sourceId: string,
  userIds: string[],
  kind: NotificationKind,
): Promise<void> {
  for (const userId of userIds) {
    const rows = await tx.db
      .updateTable('notifications')
      .set({ kind, id: newId(tx.now), createdAt: tx.now, read: 0, withdrawn: 0 })
      .where((eb) => eb.and({ sourceId, userId }))
      .returning(['userId', 'mailLane'])
      .execute();
    emitInboxChange(tx, rows);
    await rescheduleMail(tx, rows, { kind, sourceId });
  }
}

/** Gives a source's notices of these kinds the kind that now fits each person, and hides those that none fits. */
export async function relabelNotices(
  tx: Tx,
  sourceId: string,
  kinds: NotificationKind[],
  kindOf: ReadonlyMap<string, NotificationKind>,
): Promise<void> {
  const rows = await tx.db
    .selectFrom('notifications')
    .select(['id', 'userId', 'kind'])
    .where((eb) => eb.and({ sourceId, withdrawn: 0 }))
    .where('kind', 'in', kinds)
    .execute();
  const changed = rows.filter(({ userId, kind }) => kindOf.get(userId) !== kind);
  for (const [kind, group] of groupBy(changed, ({ userId }) => kindOf.get(userId)))
    for (const batch of batches(group.map(({ id }) => id)))
      await tx.db
        .updateTable('notifications')
        .set(kind ? { kind, urgent: 0 } : { withdrawn: 1, read: 1, urgent: 0 })
        .where('id', 'in', batch)
        .execute();
  emitInboxChange(tx, changed);
}

/** These people's urgent mentions become plain ones. */
export async function calmMentions(tx: Tx, sourceId: string, userIds: string[]): Promise<void> {
  if (userIds.length === 0) return;
  const rows = await tx.db
    .updateTable('notifications')
    .set({ urgent: 0 })
    .where('sourceId', '=', sourceId)
    .where('userId', 'in', userIds)
    .returning(['userId', 'mailLane'])
    .execute();
  emitInboxChange(tx, rows);
  await rescheduleMail(tx, rows, { kind: 'mention', sourceId });
}

/** Lets this source alert them afresh. */
export async function forgetWithdrawn(tx: Tx, sourceId: string): Promise<void> {
  await tx.db
    .deleteFrom('notifications')
    .where((eb) => eb.and({ sourceId, withdrawn: 1 }))
    .execute();
}
