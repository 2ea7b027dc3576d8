import type { ConversationDetail, Message } from '@estate/contract';
import { useIsFocused } from 'expo-router';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { EmptyView } from '@/components/shared/EmptyView';
import { Loaded } from '@/components/shared/Loaded';
import { ActionButton } from '@/components/ui/ActionButton';
import { Column } from '@/components/ui/Flex';
import { space } from '@/constants/theme';
import { useOlderMessages, useReading, useTranscript } from '@/hooks/useChat';
import { useResident } from '@/hooks/useMe';
import { lastSeqOf } from '@/lib/chat/transcript';
import { useTranslation } from '@/lib/i18n';
import { useUnsent, type UnsentMessage } from '@/lib/stores/outbox.store';
import { PendingMessage, SentMessage } from './Bubbles';

/** How far from the newest message a reader still counts as being at the end. */
const NEAR_END = 80;
// A new message moves the list only for a reader who is at its end.
const KEEP_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: NEAR_END };

export function ChatHistory({
  conversation: { id, kind },
  hasLeft,
}: {
  conversation: ConversationDetail;
  hasLeft: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { user } = useResident();
  const transcript = useTranscript(id);
  const unsent = useUnsent().filter(({ conversationId }) => conversationId === id);
  const messages = transcript.data?.messages ?? [];
  const lastSeq = lastSeqOf(transcript.data);
  // What arrives after the reader has scrolled away from the end stays unread until they return.
  const [leftEndAt, setLeftEndAt] = useState<number | null>(null);
  const seenSeq = leftEndAt ?? lastSeq;
  const unseen = messages.filter(
    ({ seq, system, authorId }) => seq > seenSeq && !system && authorId !== user.id,
  );
  useReading(id, useIsFocused(), seenSeq);
  const older = useOlderMessages(id);

  const list = useRef<FlatList<Message | UnsentMessage>>(null);
  const justWritten = unsent[unsent.length - 1]?.clientId;
  useEffect(() => {
    if (justWritten) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [justWritten]);

  const newestFirst: (Message | UnsentMessage)[] = [...messages, ...unsent].reverse();
  if (newestFirst.length === 0) {
    return (
      <Column grow>
        {!hasLeft && (
          <Loaded query={transcript}>
            {() => <EmptyView icon={MessageCircle} title={t('chat.start')} />}
          </Loaded>
        )}
      </Column>
    );
  }

  function showNewest(): void {
    list.current?.scrollToOffset({ offset: 0, animated: false });
    setLeftEndAt(null);
  }

  return (
    <Column grow>
      <FlatList
        ref={list}
        inverted
        testID="messages"
        data={newestFirst}
        keyExtractor={(message) => ('seq' in message ? message.id : message.clientId)}
        renderItem={({ item, index }) =>
          'seq' in item ? (
            <SentMessage
              message={item}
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
        onScroll={({ nativeEvent }) => setLeftEndAt(nativeEvent.contentOffset.y > NEAR_END ? seenSeq : null)}
        scrollEventThrottle={50}
        onEndReached={older.load}
        maintainVisibleContentPosition={KEEP_PLACE}
        initialNumToRender={14}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ padding: space.lg }}
      />
      {unseen.length > 0 && (
        <ActionButton
          compact
          icon={ArrowDown}
          label={t('chat.newBelow', { count: unseen.length })}
          style={styles.toEnd}
          onPress={showNewest}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  toEnd: { position: 'absolute', bottom: space.md, alignSelf: 'center' },
});
