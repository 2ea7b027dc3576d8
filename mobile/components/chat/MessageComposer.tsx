import { limits, messageInput } from '@estate/contract';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type { ReactNode } from 'react';
import { Platform, type TextInputKeyPressEvent } from 'react-native';
import { RestoredDraft } from '@/components/forms/DraftNotice';
import { StickyBar } from '@/components/layout/ScreenFrame';
import { CharacterCount } from '@/components/shared/CharacterCount';
import { Callout } from '@/components/ui/Callout';
import { Column, Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { GrowingInput } from '@/components/ui/GrowingInput';
import { useCreateForm } from '@/hooks/useCreateForm';
import { useField } from '@/hooks/useField';
import { withoutSentMessage } from '@/lib/chat/forms';
import { sendMessage } from '@/lib/chat/sending';
import { useTranslation } from '@/lib/i18n';

export function MessageComposer({ conversationId }: { conversationId: string }): ReactNode {
  const { t } = useTranslation();
  const form = useCreateForm({
    schema: messageInput,
    blank: { body: '' },
    draftKey: `message:${conversationId}`,
    withoutSent: withoutSentMessage,
    // From here on the outbox keeps the words, so the field is free at once.
    send: async ({ body }) => void sendMessage(conversationId, body),
  });
  const { field, error } = useField(form.control, 'body');
  const isBlank = !field.value.trim();

  function sendOnEnter(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    if (!isBlank) void form.submit();
  }

  return (
    <StickyBar>
      {form.notice === 'restored' && <RestoredDraft form={form} />}
      {error && <Callout accent="danger" text={error} />}
      <Row align="flex-end">
        <Column grow>
          <GrowingInput
            label={t('chat.field')}
            placeholder={t('chat.field')}
            maxHeight={136}
            value={field.value}
            onChangeText={field.onChange}
            onKeyPress={Platform.OS === 'web' ? sendOnEnter : undefined}
          />
        </Column>
        <IconButton
          icon={SendHorizontal}
          look="filled"
          size={22}
          label={t('chat.send')}
          disabled={isBlank}
          onPress={form.submit}
        />
      </Row>
      <CharacterCount text={field.value} limit={limits.messageText} />
    </StickyBar>
  );
}
