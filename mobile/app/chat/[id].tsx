import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageComposer } from '@/components/chat/MessageComposer';
import { MessageList } from '@/components/chat/MessageList';
import { StackScreen } from '@/components/layout/StackScreen';
import { OfferChatCard } from '@/components/parking/OfferChatCard';
import { Loaded } from '@/components/shared/Loaded';
import { useConversation } from '@/hooks/useChat';
import { titleOf } from '@/lib/chat/wording';

export default function ChatRoute(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useConversation(id);
  return (
    <StackScreen title={query.data ? titleOf(query.data) : t('tabs.messages')} list="/messages">
      <Loaded query={query}>
        {(conversation) => (
          <>
            {conversation.parkingOfferId && (
              <OfferChatCard offerId={conversation.parkingOfferId} partnerId={conversation.partner?.id} />
            )}
            <MessageList conversation={conversation} />
            <MessageComposer conversationId={id} />
          </>
        )}
      </Loaded>
    </StackScreen>
  );
}
