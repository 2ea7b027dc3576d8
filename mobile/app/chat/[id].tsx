import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChatBody } from '@/components/chat/ChatBody';
import { PeopleButton } from '@/components/chat/PeopleButton';
import { StackScreen } from '@/components/layout/StackScreen';
import { Loaded } from '@/components/shared/Loaded';
import { useConversation, useTranscript } from '@/hooks/useChat';
import { useResident } from '@/hooks/useMe';
import { endsWithLeaving } from '@/lib/chat/transcript';
import { titleOf } from '@/lib/chat/format';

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
        {(conversation) => <ChatBody conversation={conversation} hasLeft={hasLeft} />}
      </Loaded>
    </StackScreen>
  );
}
