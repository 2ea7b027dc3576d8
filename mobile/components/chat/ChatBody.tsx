import type { ConversationDetail } from '@estate/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StickyBar } from '@/components/layout/ScreenFrame';
import { Callout } from '@/components/ui/Callout';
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

/** The children stand above the messages, and show what the chat is about. */
export function ChatBody({
  conversation,
  hasLeft,
  children,
}: ChatBodyProps & { children: ReactNode }): ReactNode {
  return (
    <>
      {children}
      <ChatHistory conversation={conversation} />
      <ChatFooter conversation={conversation} hasLeft={hasLeft} />
    </>
  );
}
