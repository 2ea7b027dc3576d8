// An edit changes whom a text concerns. Rows are kept through that, so that no edit alerts anyone a second time.
import { newsRules, type NotificationKind } from '@estate/contract';
import { batches, groupBy } from '../../platform/collections';
import type { EstateTx, Tx } from '../../platform/context';
import { isAmong } from '../../platform/database/precompiled';
import { newId } from '../../platform/ids';
import { scheduleMail } from '../mail/news-mail';
import { emitInboxChange } from './notify';
import type { NoticeRow } from './tables';

/** Those who have an urgent notice of this source. */
export async function urgentlyTold(tx: Tx, sourceId: string): Promise<string[]> {
  const rows = await tx.db
    .selectFrom('notifications')
    .select('userId')
    .where((eb) => eb.and({ sourceId, urgent: 1 }))
    .execute();
  return rows.map(({ userId }) => userId);
}

const owedIn = (rows: Pick<NoticeRow, 'userId' | 'mailState'>[]): string[] =>
  rows.filter(({ mailState }) => mailState === 'owed').map(({ userId }) => userId);

/**
 * Gives each notice of a source the kind that now fits its holder, and hides it where none does. It is unread and
 * on top again only if that kind outranks what they were told.
 */
export async function relabelNotices(
  tx: EstateTx,
  sourceId: string,
  kindOf: (row: Pick<NoticeRow, 'userId' | 'kind' | 'toldAs'>) => NotificationKind | undefined,
): Promise<void> {
  const rows = await tx.db
    .selectFrom('notifications')
    .select(['id', 'userId', 'kind', 'toldAs', 'withdrawn', 'mailState'])
    .where('sourceId', '=', sourceId)
    .execute();
  const changed = rows.filter((row) => kindOf(row) !== (row.withdrawn ? undefined : row.kind));
  const update = tx.db.updateTable('notifications');

  for (const [kind, group] of groupBy(changed, kindOf)) {
    for (const batch of batches(group.map(({ id }) => id)))
      await update
        .set((eb) => ({ kind, withdrawn: kind ? 0 : 1, urgent: 0, toldAs: eb.fn.coalesce('toldAs', 'kind') }))
        .where('id', 'in', batch)
        .execute();
    if (!kind) continue;
    const raised = group.filter((row) => newsRules[kind].rank > newsRules[row.toldAs ?? row.kind].rank);
    for (const { id } of raised)
      await update
        .set({ id: newId(tx.now), createdAt: tx.now, read: 0, toldAs: kind, mailState: null })
        .where('id', '=', id)
        .execute();
    await scheduleMail(tx, [...owedIn(group), ...raised.map(({ userId }) => userId)], { kind, sourceId });
  }
  emitInboxChange(tx, changed);
}

/** These people's urgent mentions become plain ones. */
export async function clearUrgency(tx: EstateTx, sourceId: string, userIds: string[]): Promise<void> {
  if (userIds.length === 0) return;
  const rows = await tx.db
    .updateTable('notifications')
    .set({ urgent: 0 })
    .where('sourceId', '=', sourceId)
    .where('userId', 'in', userIds)
    .returning(['userId', 'mailState'])
    .execute();
  emitInboxChange(tx, rows);
  await scheduleMail(tx, owedIn(rows), { kind: 'mention', sourceId });
}

/** Removes a source's notices from all but these people, so that it can alert the others afresh. */
export async function retractExceptFrom(tx: Tx, sourceId: string, userIds: string[]): Promise<void> {
  const others = tx.db
    .deleteFrom('notifications')
    .where('sourceId', '=', sourceId)
    .where((eb) => eb.not(isAmong(tx.db, 'userId', JSON.stringify(userIds))));
  emitInboxChange(tx, await others.returning('userId').execute());
}
