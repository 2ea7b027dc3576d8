import type { Message } from '@estate/contract';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { LinkedText } from '@/components/mentions/LinkedText';
import { ActionButton } from '@/components/ui/ActionButton';
import { Column, Row } from '@/components/ui/Flex';
import { AppText } from '@/components/ui/AppText';
import { corners, space } from '@/constants/theme';
import { useClock } from '@/hooks/useClock';
import { deliver } from '@/lib/chat/sending';
import { formatMessage } from '@/lib/chat/format';
import { useTranslation } from '@/lib/i18n';
import { formatName } from '@/lib/i18n/format';
import { outbox, useSending, type UnsentMessage } from '@/lib/stores/outbox.store';
import { themed, useStyles } from '@/lib/theme';
import { formatClock, formatDay } from '@/lib/time/format';
import { confirm } from '@/lib/utils/confirm';

interface BubbleProps {
  body: string;
  note: string;
  mine: boolean;
  sender?: string;
}

function Bubble({ body, note, mine, sender }: BubbleProps): ReactNode {
  const styles = useStyles(sheets);
  return (
    <View testID="bubble" style={[styles.bubble, mine ? styles.mine : styles.theirs]}>
      {sender ? (
        <AppText kind="tag" color="brand" numberOfLines={1}>
          {sender}
        </AppText>
      ) : null}
      <LinkedText rich={body} onBrand={mine} selectable />
      <AppText kind="meta" color={mine ? 'onBrand' : 'faint'} style={styles.note}>
        {note}
      </AppText>
    </View>
  );
}

function CentredLine({ text }: { text: string }): ReactNode {
  return (
    <AppText kind="meta" color="faint" centred style={useStyles(sheets).line}>
      {text}
    </AppText>
  );
}

interface SentMessageProps {
  message: Message;
  previous: Message | undefined;
  mine: boolean;
  inGroup: boolean;
}

export const SentMessage = memo(function SentMessage({
  message,
  previous,
  mine,
  inGroup,
}: SentMessageProps): ReactNode {
  useClock();
  const { sentAt, author } = message;
  const opensDay = previous?.sentAt.slice(0, 10) !== sentAt.slice(0, 10);
  const showsSender = inGroup && !mine && (opensDay || previous.system || previous.authorId !== author.id);
  return (
    <Column>
      {opensDay && <CentredLine text={formatDay(sentAt)} />}
      {message.system ? (
        <CentredLine text={formatMessage(message)} />
      ) : (
        <Bubble
          body={message.body}
          note={formatClock(sentAt)}
          mine={mine}
          sender={showsSender ? formatName(author) : undefined}
        />
      )}
    </Column>
  );
});

export function PendingMessage({ message }: { message: UnsentMessage }): ReactNode {
  const { t } = useTranslation();
  const isSending = useSending((ids) => ids.includes(message.clientId));

  async function askAndDelete(): Promise<void> {
    if (await confirm({ title: t('chat.deleteTitle'), action: t('common.delete'), destructive: true }))
      outbox.drop(message.clientId);
  }

  return (
    <Column>
      <Bubble body={message.body} note={t(isSending ? 'chat.sending' : 'chat.notSent')} mine />
      {!isSending && (
        <Row style={{ alignSelf: 'flex-end' }}>
          <ActionButton compact look="quiet" label={t('common.delete')} onPress={askAndDelete} />
          <ActionButton compact look="quiet" label={t('chat.retry')} onPress={() => deliver(message)} />
        </Row>
      )}
    </Column>
  );
}

const sheets = themed((palette) => ({
  bubble: {
    maxWidth: '82%',
    marginVertical: 3,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: corners.lg,
  },
  mine: { alignSelf: 'flex-end', borderBottomEndRadius: corners.xs, backgroundColor: palette.brandFill },
  theirs: {
    alignSelf: 'flex-start',
    borderBottomStartRadius: corners.xs,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.card,
  },
  note: { alignSelf: 'flex-end' },
  line: { paddingVertical: space.sm },
}));
