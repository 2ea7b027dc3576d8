/**
 * No member may use up the day's mail, or fill a neighbour's mailbox. A mail counts against its recipient and
 * against one of the senders whose news it holds. Parking that cannot wait has twice the room, so that chatter
 * does not crowd it out.
 */
import { selectSpent } from '../../platform/mail/allowance';
import type { News, ReaderContext } from '../../platform/mail/news';

const SENDER_PART_OF_DAY = 0.1;
const SMALLEST_SENDER_SHARE = 10;
const PER_RECIPIENT = 15;
const PER_PAIR = 5;

/**
 * The first of this news that has room for a mail. The daily mail gathers what had none, so it is limited only by
 * twice the sender's share. The board speaks to the whole estate, and is limited only for each recipient.
 */
export async function firstWithinShares(
  { db, now, userId, estate, services }: ReaderContext,
  news: News[],
  isDaily: boolean,
): Promise<News | undefined> {
  const senderIds = [...new Set(news.flatMap(({ senderId }) => senderId ?? []))];
  const spent = await selectSpent(db, now)
    .select(['senderId', 'recipientId'])
    .where((eb) =>
      eb.or([
        eb('recipientId', '=', userId),
        ...(senderIds.length > 0 ? [eb('senderId', 'in', senderIds)] : []),
      ]),
    )
    .execute();
  const received = spent.filter(({ recipientId }) => recipientId === userId);
  const perSender = Math.max(
    SMALLEST_SENDER_SHARE,
    (services.settings.mail?.perDay ?? Infinity) * SENDER_PART_OF_DAY,
  );

  return news.find(({ senderId, isPressing }) => {
    const room = isPressing || isDaily ? 2 : 1;
    const theirs = (mails: typeof spent): number =>
      senderId ? mails.filter((mail) => mail.senderId === senderId).length : 0;
    const senderHasRoom = (senderId && estate.person(senderId).board) || theirs(spent) < room * perSender;
    const recipientHasRoom = received.length < room * PER_RECIPIENT && theirs(received) < room * PER_PAIR;
    return senderHasRoom && (isDaily || recipientHasRoom);
  });
}
