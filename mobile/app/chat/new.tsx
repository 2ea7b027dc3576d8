import { links } from '@estate/contract';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { PeoplePicker } from '@/components/chat/PeoplePicker';
import { FormText } from '@/components/forms/Fields';
import { FormBar } from '@/components/forms/FormBar';
import { FormBody } from '@/components/forms/FormBody';
import { StackHeader } from '@/components/layout/Headers';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { useOpenChat } from '@/hooks/useChat';
import { useCreateForm } from '@/hooks/useCreateForm';
import { BLANK_CHAT, newChatForm, restoreNewChat } from '@/lib/chat/forms';
import { useTranslation } from '@/lib/i18n';

/** A group's name has a step of its own, so that the list of people keeps its room above the keyboard. */
export default function NewChatRoute(): ReactNode {
  const { t } = useTranslation();
  const open = useOpenChat();
  const form = useCreateForm({
    kind: 'group',
    schema: newChatForm,
    blank: BLANK_CHAT,
    draftKey: 'chat:new',
    restore: restoreNewChat,
    send: open.send,
  });
  const chosen = useWatch({ control: form.control, name: 'memberIds' }).length;
  const isGroup = chosen > 1;
  const [isNaming, setNaming] = useState(false);
  // Discarding the draft takes the people away too.
  if (isNaming && !isGroup) setNaming(false);
  const groupAction = isNaming ? 'chat.new.startGroup' : 'common.continue';

  return (
    <ScreenFrame
      header={
        <StackHeader
          title={t(isNaming ? 'chat.new.group' : 'chat.new.title')}
          list="/messages"
          onBack={isNaming ? () => setNaming(false) : undefined}
        />
      }
    >
      {isNaming ? (
        <FormBody form={form}>
          <FormText
            control={form.control}
            name="name"
            label={t('chat.new.groupName')}
            hint={t('chat.group.count', { count: chosen + 1 })}
            autoFocus
            onSubmitEditing={form.submit}
          />
        </FormBody>
      ) : (
        <PeoplePicker form={form} control={form.control} name="memberIds" hint={t('chat.new.hint')} />
      )}
      <FormBar
        form={form}
        label={t(isGroup ? groupAction : 'chat.new.startDirect')}
        onNext={isGroup && !isNaming ? () => form.trigger('memberIds').then(setNaming) : undefined}
        onSaved={(id) => router.replace(links.chat(id))}
      />
    </ScreenFrame>
  );
}
