import { links } from '@estate/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { GroupMembers } from '@/components/chat/GroupMembers';
import { LoadedChat } from '@/components/chat/LoadedChat';
import { StackScreen } from '@/components/layout/StackScreen';
import { useGroup } from '@/hooks/useChat';
import { useTranslation } from '@/lib/i18n';

export default function GroupMembersRoute(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <StackScreen title={t('chat.group.members')} list={links.chat(id)}>
      <LoadedChat query={useGroup(id)}>{(group) => <GroupMembers group={group} />}</LoadedChat>
    </StackScreen>
  );
}
