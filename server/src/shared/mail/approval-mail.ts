import { links } from '@estate/contract';
import type { Tx } from '../../platform/context';
import { afterQuietHours, lanes } from './lanes';
import { memberMail, queueForMembers } from './member-mail';
import { reachableByMail } from './recipients';

/** It is news only to someone who has not been in the app since. */
export const approvalMail = memberMail(
  'approval',
  'usual',
  async ({ estate, now, joinedAt, visitedAt, t }) => {
    if (visitedAt >= joinedAt) return null;
    const values = { estate: estate.name };
    return {
      subject: t('mail.approved.subject', values),
      paragraphs: [t('mail.approved.body', values)],
      path: links.feed,
      topics: ['all'],
      notBefore: afterQuietHours(estate.zone, now),
    };
  },
);

export async function scheduleApprovalMail(tx: Tx, userIds: string[]): Promise<void> {
  const approved = (await reachableByMail(tx, userIds, 'all')).map(({ userId }) => ({ payload: { userId } }));
  await queueForMembers(tx, approvalMail, approved, tx.now + lanes.prompt.wait);
}
