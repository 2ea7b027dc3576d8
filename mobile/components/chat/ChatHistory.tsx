import type { ConversationDetail, Message } from '@estate/contract';
import { useIsFocused } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { EmptyView } from '@/components/shared/EmptyView';
import { Loaded } from '@/components/shared/Loaded';
import { ActionButton } from '@/components/ui/ActionButton';
import { Column } from '@/components/ui/Flex';
import { space } from '@/constants/theme';
import { useOlderMessages, useReading, useTranscript } from '@/hooks/useChat';
import { useResident } from '@/hooks/useMe';
import { lastSeqOf } from '@/lib/chat/transcript';
import { useOutbox, type UnsentMessage } from '@/lib/stores/outbox.store';
import { PendingMessage, SentMessage } from './Bubbles';

// A new message moves the list only for a reader who is at its end.
const KEEP_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

export function ChatHistory({
  conversation: { id, kind, members, formerMembers },
}: {
  conversation: ConversationDetail;
}): ReactNode {
  const { t } = useTranslation();
  const { user } = useResident();
  const transcript = useTranscript(id);
  const unsent = useOutbox((outbox) => outbox.unsent).filter(({ conversationId }) => conversationId === id);
  const messages = transcript.data?.messages ?? [];
  useReading(id, useIsFocused(), lastSeqOf(transcript.data));
  const older = useOlderMessages(id);
  const people = useMemo(
    () => new Map([...members, ...formerMembers].map((person) => [person.id, person])),
    [members, formerMembers],
  );

  const list = useRef<FlatList<Message | UnsentMessage>>(null);
  const justWritten = unsent[unsent.length - 1]?.clientId;
  useEffect(() => {
    if (justWritten) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [justWritten]);

  const newestFirst: (Message | UnsentMessage)[] = [...messages, ...unsent].reverse();
  if (newestFirst.length === 0) {
    return (
      <Column grow>
        <Loaded query={transcript}>{() => <EmptyView icon={MessageCircle} title={t('chat.start')} />}</Loaded>
      </Column>
    );
  }

  // A loaded message holds the name that its author had then.
  const current = (message: Message): Message => ({
    ...message,
    author: people.get(message.authorId) ?? message.author,
  });

  return (
    <FlatList
      ref={list}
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
      ListFooterComponent={
        transcript.data?.olderCursor ? (
          <ActionButton
            compact
            look="quiet"
            label={t('chat.earlier')}
            busy={older.pending}
            onPress={older.load}
          />
        ) : null
      }
      onEndReached={older.load}
      maintainVisibleContentPosition={KEEP_PLACE}
      initialNumToRender={20}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ padding: space.lg }}
    />
  );
}
