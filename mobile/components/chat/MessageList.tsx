import type { ConversationDetail, Message } from '@estate/contract';
import { useIsFocused } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { BlankSlate } from '@/components/shared/BlankSlate';
import { Loaded } from '@/components/shared/Loaded';
import { Column } from '@/components/ui/Flex';
import { space } from '@/constants/theme';
import { useReading, useTranscript } from '@/hooks/useChat';
import { useResident } from '@/hooks/useMe';
import { loadOlder } from '@/lib/chat/transcript';
import { useOutbox, type UnsentMessage } from '@/lib/stores/outbox.store';
import { PendingMessage, SentMessage } from './Bubbles';

export function MessageList({
  conversation: { id, kind, members },
}: {
  conversation: ConversationDetail;
}): ReactNode {
  const { t } = useTranslation();
  const { user } = useResident();
  const transcript = useTranscript(id);
  const unsent = useOutbox((outbox) => outbox.unsent).filter(({ conversationId }) => conversationId === id);
  const messages = transcript.data?.messages ?? [];
  useReading(id, useIsFocused(), messages[messages.length - 1]?.seq ?? 0);

  const newestFirst: (Message | UnsentMessage)[] = [...messages, ...unsent].reverse();
  if (newestFirst.length === 0) {
    return (
      <Column grow>
        <Loaded query={transcript}>
          {() => <BlankSlate glyph={MessageCircle} title={t('chat.start')} />}
        </Loaded>
      </Column>
    );
  }

  // A loaded message holds the name that its author had then.
  const current = (message: Message): Message => ({
    ...message,
    author: members.find((member) => member.id === message.authorId) ?? message.author,
  });

  return (
    <FlatList
      inverted
      testID="messages"
      data={newestFirst}
      keyExtractor={(message) => ('seq' in message ? message.id : message.clientId)}
      renderItem={({ item, index }) =>
        'seq' in item ? (
          <SentMessage
            message={current(item)}
            previous={newestFirst[index + 1] as Message | undefined}
            mine={item.authorId === user.id}
            inGroup={kind === 'group'}
          />
        ) : (
          <PendingMessage message={item} />
        )
      }
      // Offline, the banner already says why nothing older comes.
      onEndReached={() => void loadOlder(id).catch(() => {})}
      initialNumToRender={20}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ padding: space.lg }}
    />
  );
}
