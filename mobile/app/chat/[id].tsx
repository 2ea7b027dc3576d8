import type { ConversationDetail } from '@estate/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChatBody } from '@/components/chat/ChatBody';
import { PeopleButton } from '@/components/chat/PeopleButton';
import { StackScreen } from '@/components/layout/StackScreen';
import { ListingChatCard } from '@/components/market/ListingChatCard';
import { OfferChatCard } from '@/components/parking/OfferChatCard';
import { Loaded } from '@/components/shared/Loaded';
import { Column } from '@/components/ui/Flex';
import { useConversation, useTranscript } from '@/hooks/useChat';
import { useResident } from '@/hooks/useMe';
import { endsWithLeaving } from '@/lib/chat/transcript';
import { titleOf } from '@/lib/chat/format';
import { themed, useStyles } from '@/lib/theme';

function Subject({ listingId, parkingOfferId, subject, partner }: ConversationDetail): ReactNode {
  const styles = useStyles(sheets);
  if (parkingOfferId) return <OfferChatCard offerId={parkingOfferId} partnerId={partner?.id} />;
  return (
    listingId &&
    subject && (
      <Column padding="md" style={styles.subject}>
        <ListingChatCard listingId={listingId} title={subject} />
      </Column>
    )
  );
}

export default function ChatRoute(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { user } = useResident();
  const { data, error, refetch } = useConversation(id);
  const hasLeft = endsWithLeaving(useTranscript(id).data, user.id);
  return (
    <StackScreen
      title={data ? titleOf(data) : t('tabs.messages')}
      list="/messages"
      action={data && !hasLeft && <PeopleButton conversation={data} />}
    >
      {/* The server no longer shows a group to someone removed from it, but the line that says so stays up. */}
      <Loaded query={{ data, refetch, error: data && hasLeft ? null : error }}>
        {(conversation) => (
          <ChatBody conversation={conversation} hasLeft={hasLeft}>
            <Subject {...conversation} />
          </ChatBody>
        )}
      </Loaded>
    </StackScreen>
  );
}

const sheets = themed((palette) => ({
  subject: { borderBottomWidth: 1, borderBottomColor: palette.divider, backgroundColor: palette.card },
}));
