import { links } from '@estate/contract';
import { inEstate } from '../../platform/access/directory';
import type { Tx, UserTx } from '../../platform/context';
import { emitInboxChange, notify } from '../../shared/notifications/notify';
import { storeText } from '../../shared/people/stored-text';
import { adminIdsOf } from './changes';

/** The applicant is in no directory yet, so the notice holds their name, and goes when their request does. */
export async function notifyOfRequest(tx: UserTx, estateId: string, displayName: string): Promise<void> {
  await notify(await inEstate(tx, estateId), await adminIdsOf(tx, estateId), {
    kind: 'join_requested',
    actorId: null,
    preview: storeText({ text: displayName, mentions: [] }),
    link: links.joinRequests,
    sourceId: `${tx.userId} join_requested`,
    itemId: tx.userId,
  });
}

export async function retractRequestNotices(tx: Tx, applicantIds: string[]): Promise<void> {
  if (applicantIds.length === 0) return;
  const notices = tx.db.deleteFrom('notifications').where('kind', '=', 'join_requested');
  emitInboxChange(tx, await notices.where('itemId', 'in', applicantIds).returning('userId').execute());
}

/** For someone who is no longer an admin. */
export async function retractAdminNotices(tx: Tx, userId: string): Promise<void> {
  const notices = tx.db.deleteFrom('notifications').where('kind', 'in', ['join_requested', 'reported']);
  emitInboxChange(tx, await notices.where('userId', '=', userId).returning('userId').execute());
}
