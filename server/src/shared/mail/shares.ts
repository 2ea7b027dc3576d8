/**
 * No member may use up the day's mail, or fill a neighbour's mailbox. A mail counts against its recipient, and
 * against one of the senders whose news it holds. Sorts of mail are counted apart, so that chatter cannot
 * crowd out parking.
 */
import type { MailLane } from '@estate/contract';
import { isAmong } from '../../platform/database/precompiled';
import { countSpent, roomFor, selectSpent, type Charge } from '../../platform/mail/allowance';
import type { News, ReaderContext } from '../../platform/mail/news';

/** In 24 hours: one sender's part of the allowance, one recipient's mails, and those of them from one sender. */
const SHARES = {
  pressing: { ofSender: 0.15, atLeast: 10, perRecipient: 30, perPair: 10 },
  // Pressing parking once the day has no room for usual mail. One sender gets half of what is kept for it.
  reserve: { ofSender: 0.075, atLeast: 3, perRecipient: 30, perPair: 10 },
  usual: { ofSender: 0.1, atLeast: 10, perRecipient: 15, perPair: 5 },
  daily: { ofSender: 0.15, atLeast: 10, perRecipient: Infinity, perPair: Infinity },
};

/** The first of this news that has room for a mail. The board speaks to everyone, so it has no sender's share. */
export async function firstWithinShares(
  { db, now, userId, estate, services }: ReaderContext,
  lane: MailLane,
  news: News[],
): Promise<{ first: News; charge: Charge } | undefined> {
  const { mail } = services.settings;
  const senderIds = JSON.stringify(news.flatMap(({ senderId }) => senderId ?? []));
  const spent = await selectSpent(db, now)
    .select(['share', 'senderId', 'recipientId'])
    .where((eb) => eb('recipientId', '=', userId).or(isAmong(db, 'senderId', senderIds)))
    .execute();
  const ifPressing = roomFor('usual', await countSpent(db, now), mail) > 0 ? 'pressing' : 'reserve';

  function hasRoom(share: keyof typeof SHARES, senderId: string | null): boolean {
    const { ofSender, atLeast, perRecipient, perPair } = SHARES[share];
    const received = spent.filter((each) => each.share === share && each.recipientId === userId);
    if (received.length >= perRecipient) return false;
    if (senderId === null) return true;
    const sent = spent.filter((each) => each.share === share && each.senderId === senderId);
    if (sent.filter(({ recipientId }) => recipientId === userId).length >= perPair) return false;
    const most = Math.max(atLeast, Math.floor((mail?.perDay ?? Infinity) * ofSender));
    return estate.person(senderId).board || sent.length < most;
  }

  for (const first of news) {
    const { senderId, isPressing } = first;
    const share = lane === 'daily' ? 'daily' : isPressing ? ifPressing : 'usual';
    if (hasRoom(share, senderId)) return { first, charge: { share, recipientId: userId, senderId } };
  }
  return undefined;
}
