/**
 * No member may use up the day's mail, or fill a neighbour's mailbox. A mail counts against its recipient, and
 * against one of the senders whose news it holds. Three sorts of mail are counted apart, so that chatter cannot
 * crowd out parking.
 */
import type { MailLane } from '@estate/contract';
import { isAmong } from '../../platform/database/precompiled';
import { countSpent, roomFor, selectSpent, type Charge } from '../../platform/mail/allowance';
import type { News, ReaderContext } from '../../platform/mail/news';

/** In 24 hours: one sender's part of the allowance, one recipient's mails, and those of them from one sender. */
const SHARES = {
  pressing: { ofSender: 0.15, perRecipient: 30, perPair: 10 },
  usual: { ofSender: 0.1, perRecipient: 15, perPair: 5 },
  daily: { ofSender: 0.15, perRecipient: Infinity, perPair: Infinity },
};
const SMALLEST_SENDER_SHARE = 10;

/** Once the day has no room for usual mail, one sender gets only a third of what is kept for parking. */
const OF_SENDER_WHEN_SHORT = 0.05;
const SMALLEST_WHEN_SHORT = 3;

function shareOf(lane: MailLane, { isPressing }: News): keyof typeof SHARES {
  if (lane === 'daily') return 'daily';
  return isPressing ? 'pressing' : 'usual';
}

export function chargeFor({ userId }: ReaderContext, lane: MailLane, news: News): Charge {
  return { share: shareOf(lane, news), recipientId: userId, senderId: news.senderId };
}

/** The first of this news that has room for a mail. The board speaks to everyone, so it has no sender's share. */
export async function firstWithinShares(
  { db, now, userId, estate, services }: ReaderContext,
  lane: MailLane,
  news: News[],
): Promise<News | undefined> {
  const senderIds = JSON.stringify(news.flatMap(({ senderId }) => senderId ?? []));
  const spent = await selectSpent(db, now)
    .select(['share', 'senderId', 'recipientId'])
    .where((eb) => eb('recipientId', '=', userId).or(isAmong(db, 'senderId', senderIds)))
    .execute();
  const perDay = services.settings.mail?.perDay ?? Infinity;
  const isShort =
    lane === 'prompt' && roomFor('usual', await countSpent(db, now), services.settings.mail) === 0;
  const senderShare = (part: number): number =>
    isShort
      ? Math.max(SMALLEST_WHEN_SHORT, Math.floor(perDay * OF_SENDER_WHEN_SHORT))
      : Math.max(SMALLEST_SENDER_SHARE, Math.floor(perDay * part));

  return news.find((each) => {
    const [share, { senderId }] = [shareOf(lane, each), each];
    const { ofSender, perRecipient, perPair } = SHARES[share];
    const received = spent.filter((mail) => mail.share === share && mail.recipientId === userId);
    if (received.length >= perRecipient) return false;
    if (senderId === null) return true;
    const sent = spent.filter((mail) => mail.share === share && mail.senderId === senderId);
    if (sent.filter(({ recipientId }) => recipientId === userId).length >= perPair) return false;
    return estate.person(senderId).board || sent.length < senderShare(ofSender);
  });
}
