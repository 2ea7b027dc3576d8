import { peopleApi, type ConversationDetail, type Person } from '@estate/contract';
import type { ReactNode } from 'react';
import { StickyBar } from '@/components/layout/ScreenFrame';
import { ActionButton } from '@/components/ui/ActionButton';
import { Callout } from '@/components/ui/Callout';
import { useWrite } from '@/hooks/useApi';
import { useTranslation } from '@/lib/i18n';
import { formatName } from '@/lib/i18n/format';
import { MessageComposer } from './MessageComposer';
import { ChatHistory } from './ChatHistory';

interface ChatBodyProps {
  conversation: ConversationDetail;
  /** The reader is no longer in this group. */
  hasLeft: boolean;
}

function BlockedNotice({ partner }: { partner: Person }): ReactNode {
  const { t } = useTranslation();
  const unblock = useWrite(peopleApi.unblock);
  return (
    <StickyBar>
      <Callout text={t('chat.partnerBlocked', { name: formatName(partner) })} />
      <ActionButton
        compact
        look="outlined"
        label={t('neighbour.unblock')}
        busy={unblock.pending}
        onPress={() => unblock.run({ id: partner.id })}
      />
    </StickyBar>
  );
}

function ChatFooter({ conversation: { id, partner, blocked }, hasLeft }: ChatBodyProps): ReactNode {
  const { t } = useTranslation();
  if (hasLeft || partner?.active === false) {
    return (
      <StickyBar>
        <Callout
          text={partner ? t('chat.partnerLeft', { name: formatName(partner) }) : t('chat.group.notMember')}
        />
      </StickyBar>
    );
  }
  return partner && blocked ? <BlockedNotice partner={partner} /> : <MessageComposer conversationId={id} />;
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
      <ChatHistory conversation={conversation} hasLeft={hasLeft} />
      <ChatFooter conversation={conversation} hasLeft={hasLeft} />
    </>
  );
}
