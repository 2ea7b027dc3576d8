import type { ConversationDetail } from '@estate/contract';
import { useLocalSearchParams } from 'expo-router';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { ReactNode } from 'react';
import { ChatBody } from '@/components/chat/ChatBody';
import { LoadedChat } from '@/components/chat/LoadedChat';
import { PeopleButton } from '@/components/chat/PeopleButton';
import { StackScreen } from '@/components/layout/StackScreen';
import { ListingChatCard } from '@/components/market/ListingChatCard';
import { OfferChatCard } from '@/components/parking/OfferChatCard';
import { Callout } from '@/components/ui/Callout';
import { Column } from '@/components/ui/Flex';
import { useConversation, useTranscript } from '@/hooks/useChat';
import { useResident } from '@/hooks/useMe';
import { hasCode } from '@/lib/api/http';
import { endsWithLeaving } from '@/lib/chat/transcript';
import { titleOf } from '@/lib/chat/format';
import { useTranslation } from '@/lib/i18n';
import { themed, useStyles } from '@/lib/theme';

function Subject({ listingId, parkingOfferId, subject, partner }: ConversationDetail): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(sheets);
  if (parkingOfferId) return <OfferChatCard offerId={parkingOfferId} partnerId={partner?.id} />;
  return (
    listingId && (
      <Column padding="md" style={styles.subject}>
        {subject ? (
          <ListingChatCard listingId={listingId} title={subject} />
        ) : (
          <Callout icon={ShoppingBag} text={t('chat.listingRemoved')} />
        )}
      </Column>
    )
  );
}

export default function ChatRoute(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { user } = useResident();
  const { data, error, refetch } = useConversation(id);
  const transcript = useTranscript(id).data;
  const hasLeft = hasCode(error, 'not_found') || endsWithLeaving(transcript, user.id);
  return (
    <StackScreen
      title={data ? titleOf(data) : t('tabs.messages')}
      list="/messages"
      action={data && !hasLeft && <PeopleButton conversation={data} />}
    >
      {/* The server no longer shows a group to someone removed from it, but what they have on screen stays up. */}
      <LoadedChat query={{ data, refetch, error: data && hasLeft ? null : error }}>
        {(conversation) => (
          <ChatBody conversation={conversation} hasLeft={hasLeft}>
            <Subject {...conversation} />
          </ChatBody>
        )}
      </LoadedChat>
    </StackScreen>
  );
}

const sheets = themed((palette) => ({
  subject: { borderBottomWidth: 1, borderBottomColor: palette.divider, backgroundColor: palette.card },
}));
