import { links, type Conversation } from '@estate/contract';
import { router } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { Avatar, IconDisc } from '@/components/ui/Avatar';
import { InboxRow } from '@/components/ui/InboxRow';
import { useClock } from '@/hooks/useClock';
import { useResident } from '@/hooks/useMe';
import { titleOf, formatPreview, formatSubject } from '@/lib/chat/format';
import { useTranslation } from '@/lib/i18n';
import { useSending, useUnsent } from '@/lib/stores/outbox.store';
import { formatAge } from '@/lib/time/format';

export function ConversationRow({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation();
  useClock();
  const { user } = useResident();
  const { id, partner, lastMessage, unreadCount: count } = conversation;
  const sending = useSending();
  const failed = useUnsent().find(
    ({ conversationId, clientId }) => conversationId === id && !sending.includes(clientId),
  );
  return (
    <InboxRow
      avatar={
        partner ? <Avatar person={partner} size={44} /> : <IconDisc icon={Users} accent="info" size={44} />
      }
      title={titleOf(conversation)}
      context={formatSubject(conversation)}
      preview={failed ? t('chat.unsentPreview', { body: failed.body }) : formatPreview(conversation, user.id)}
      failed={Boolean(failed)}
      time={lastMessage ? formatAge(lastMessage.sentAt) : undefined}
      unread={count > 0 ? { count, label: t('chat.unreadCount', { count }) } : undefined}
      onPress={() => router.push(links.chat(id))}
    />
  );
}
