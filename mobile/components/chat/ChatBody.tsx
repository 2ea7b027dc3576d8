import type { ConversationDetail } from '@estate/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StickyBar } from '@/components/layout/ScreenFrame';
import { ListingChatCard } from '@/components/market/ListingChatCard';
import { OfferChatCard } from '@/components/parking/OfferChatCard';
import { Callout } from '@/components/ui/Callout';
import { Column } from '@/components/ui/Flex';
import { themed, useStyles } from '@/lib/theme';
import { MessageComposer } from './MessageComposer';
import { ChatHistory } from './ChatHistory';

interface ChatBodyProps {
  conversation: ConversationDetail;
  /** The reader is no longer in this group. */
  hasLeft: boolean;
}

function ChatFooter({ conversation: { id, partner }, hasLeft }: ChatBodyProps): ReactNode {
  const { t } = useTranslation();
  if (!hasLeft && partner?.active !== false) return <MessageComposer conversationId={id} />;
  return (
    <StickyBar>
      <Callout
        text={partner ? t('chat.partnerLeft', { name: partner.displayName }) : t('chat.group.notMember')}
      />
    </StickyBar>
  );
}

export function ChatBody({ conversation, hasLeft }: ChatBodyProps): ReactNode {
  const styles = useStyles(sheets);
  const { listingId, parkingOfferId, subject, partner } = conversation;
  return (
    <>
      {parkingOfferId && <OfferChatCard offerId={parkingOfferId} partnerId={partner?.id} />}
      {listingId && subject && (
        <Column padding="md" style={styles.subject}>
          <ListingChatCard listingId={listingId} title={subject} />
        </Column>
      )}
      <ChatHistory conversation={conversation} />
      <ChatFooter conversation={conversation} hasLeft={hasLeft} />
    </>
  );
}

const sheets = themed((palette) => ({
  subject: { borderBottomWidth: 1, borderBottomColor: palette.divider, backgroundColor: palette.card },
}));
