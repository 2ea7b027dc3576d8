import { links } from '@estate/contract';
import { inEstate } from '../../platform/access/directory';
import type { EstateTx, Tx, UserTx } from '../../platform/context';
import { emitInboxChange, notify, reviseNotices } from '../../shared/notifications/notify';
import { storeText } from '../../shared/people/stored-text';
import { adminIdsOf } from './changes';

const requestSource = (userId: string): string => `${userId} join_requested`;

export function renameInRequest(tx: UserTx, displayName: string): Promise<void> {
  return reviseNotices(tx, requestSource(tx.userId), storeText({ text: displayName, mentions: [] }));
}

/** The applicant is in no directory yet, so the notice holds their name, and goes when their request does. */
export async function notifyOfRequest(tx: UserTx, estateId: string, displayName: string): Promise<void> {
  await renameInRequest(tx, displayName);
  await notify(await inEstate(tx, estateId), await adminIdsOf(tx, estateId), {
    kind: 'join_requested',
    actorId: null,
    preview: storeText({ text: displayName, mentions: [] }),
    link: links.joinRequests,
    sourceId: requestSource(tx.userId),
    itemId: tx.userId,
  });
}

export async function retractRequestNotices(tx: Tx, applicantIds: string[]): Promise<void> {
  if (applicantIds.length === 0) return;
  const notices = tx.db.deleteFrom('notifications').where('kind', '=', 'join_requested');
  emitInboxChange(tx, await notices.where('itemId', 'in', applicantIds).returning('userId').execute());
}

export function notifyNewAdmin(tx: EstateTx, userId: string): Promise<void> {
  const about = { sourceId: `${userId} made_admin`, itemId: userId, link: links.admin };
  return notify(tx, [userId], { ...about, kind: 'made_admin', actorId: null, preview: '' });
}

/** For someone who is no longer an admin. */
export async function retractAdminNotices(tx: Tx, userId: string): Promise<void> {
  const notices = tx.db
    .deleteFrom('notifications')
    .where('kind', 'in', ['made_admin', 'join_requested', 'reported']);
  emitInboxChange(tx, await notices.where('userId', '=', userId).returning('userId').execute());
}
