import { limits, messageInput } from '@estate/contract';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform, type TextInputKeyPressEvent } from 'react-native';
import { StickyBar } from '@/components/layout/ScreenFrame';
import { CharacterCount } from '@/components/shared/CharacterCount';
import { Callout } from '@/components/ui/Callout';
import { Column, Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { GrowingInput } from '@/components/ui/GrowingInput';
import { useDraftedForm } from '@/hooks/useDraftedForm';
import { sendMessage } from '@/lib/chat/sending';

export function MessageComposer({ conversationId }: { conversationId: string }): ReactNode {
  const { t } = useTranslation();
  const form = useDraftedForm({
    schema: messageInput,
    defaults: { body: '' },
    draftKey: `message:${conversationId}`,
  });
  const { field, fieldState } = useController({ control: form.control, name: 'body' });
  const isBlank = !field.value.trim();

  // From here on the outbox keeps the words, so the field is free at once.
  const send = form.submit(async ({ body }) => {
    void sendMessage(conversationId, body);
    form.startOver();
  });

  function sendOnEnter(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    if (!isBlank) void send();
  }

  return (
    <StickyBar>
      {fieldState.error?.message && <Callout accent="danger" text={fieldState.error.message} />}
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
          onPress={send}
        />
      </Row>
      <CharacterCount text={field.value} limit={limits.messageText} />
    </StickyBar>
  );
}
