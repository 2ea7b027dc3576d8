import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import SquarePen from 'lucide-react-native/icons/square-pen';
import type { ReactNode } from 'react';
import { ConversationRow } from '@/components/chat/ConversationRow';
import { TabHeader } from '@/components/layout/Headers';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { EmptyView } from '@/components/shared/EmptyView';
import { PagedList } from '@/components/shared/PagedList';
import { ChoiceChip } from '@/components/ui/ChoiceChip';
import { useConversations } from '@/hooks/useChat';
import { useTranslation } from '@/lib/i18n';

const startChat = (): void => router.push('/chat/new');

export default function MessagesRoute(): ReactNode {
  const { t } = useTranslation();
  const header = (
    <TabHeader title={t('tabs.messages')}>
      <ChoiceChip role="button" chosen icon={SquarePen} label={t('chat.new.title')} onPress={startChat} />
    </TabHeader>
  );
  return (
    <ScreenFrame header={header}>
      <PagedList
        flush
        paged={useConversations()}
        empty={
          <EmptyView
            icon={MessageCircle}
            title={t('chat.empty')}
            body={t('chat.emptyBody')}
            action={{ label: t('chat.writeFirst'), onPress: startChat }}
          />
        }
        renderItem={(conversation) => <ConversationRow conversation={conversation} />}
      />
    </ScreenFrame>
  );
}
