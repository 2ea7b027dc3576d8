import { chatApi } from '@estate/contract';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConversationRow } from '@/components/chat/ConversationRow';
import { TabHeader } from '@/components/layout/Headers';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { BlankSlate } from '@/components/shared/BlankSlate';
import { PagedList } from '@/components/shared/PagedList';
import { usePages } from '@/hooks/useApi';

export default function MessagesRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenFrame header={<TabHeader title={t('tabs.messages')} />}>
      <PagedList
        flush
        paged={usePages(chatApi.list, {})}
        empty={<BlankSlate glyph={MessageCircle} title={t('chat.empty')} body={t('chat.emptyBody')} />}
        renderItem={(conversation) => <ConversationRow conversation={conversation} />}
      />
    </ScreenFrame>
  );
}
