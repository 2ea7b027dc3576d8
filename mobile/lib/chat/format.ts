import type { Conversation, Message } from '@estate/contract';
import { t } from 'i18next';
import { formatName } from '@/lib/i18n/format';

export function titleOf({ name, partner }: Conversation): string {
  return partner ? formatName(partner) : (name ?? '');
}

/** What a direct chat is about, which tells a pair's chats apart. */
export function formatSubject({ subject, listingId, parkingOfferId }: Conversation): string | null {
  if (listingId) return subject ?? t('chat.aboutRemovedListing');
  return parkingOfferId && subject && t('chat.aboutSpot', { label: subject });
}

/** A system line is worded here from its event, so that it can be translated. */
export function formatMessage({ event, author, body }: Message): string {
  return event ? t(`chat.events.${event}`, { name: formatName(author) }) : body;
}

export function formatPreview({ lastMessage: last, kind }: Conversation, myId: string): string {
  if (!last) return '';
  const isPlain = last.system || (kind === 'direct' && last.authorId !== myId);
  return isPlain
    ? formatMessage(last)
    : t('common.labelled', {
        label: last.authorId === myId ? t('common.you') : formatName(last.author),
        text: last.body,
      });
}
