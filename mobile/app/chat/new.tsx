import { links } from '@estate/contract';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PeoplePicker } from '@/components/chat/PeoplePicker';
import { FormText } from '@/components/forms/Fields';
import { SubmitBar } from '@/components/forms/SubmitBar';
import { StackHeader } from '@/components/layout/Headers';
import { ScreenFrame, ScrollBody } from '@/components/layout/ScreenFrame';
import { StackScreen } from '@/components/layout/StackScreen';
import { useOpenChat } from '@/hooks/useChat';
import { useDraftedForm } from '@/hooks/useDraftedForm';
import { newChatForm } from '@/lib/chat/forms';

/** A group's name has a step of its own, so that the list of people keeps its room above the keyboard. */
export default function NewChatRoute(): ReactNode {
  const { t } = useTranslation();
  const open = useOpenChat();
  const form = useDraftedForm({
    schema: newChatForm,
    defaults: { memberIds: [], name: '' },
    draftKey: 'chat:new',
  });
  const chosen = useWatch({ control: form.control, name: 'memberIds' }).length;
  const [isNaming, setNaming] = useState(false);

  const start = form.submit(async (input, clientId) => {
    const { id } = await open.send({ ...input, clientId });
    router.replace(links.chat(id));
  });

  if (isNaming) {
    return (
      <ScreenFrame
        header={<StackHeader title={t('chat.new.group')} list="/messages" onBack={() => setNaming(false)} />}
      >
        <ScrollBody>
          <FormText
            control={form.control}
            name="name"
            label={t('chat.new.groupName')}
            hint={t('chat.group.count', { count: chosen + 1 })}
            autoFocus
            onSubmitEditing={start}
          />
        </ScrollBody>
        <SubmitBar form={form} label={t('chat.new.startGroup')} onPress={start} />
      </ScreenFrame>
    );
  }

  return (
    <StackScreen title={t('chat.new.title')} list="/messages">
      <PeoplePicker control={form.control} name="memberIds" hint={t('chat.new.hint')} />
      {chosen > 1 ? (
        <SubmitBar
          form={form}
          label={t('common.continue')}
          onPress={() => form.trigger('memberIds').then(setNaming)}
        />
      ) : (
        <SubmitBar form={form} label={t('chat.new.startDirect')} onPress={start} />
      )}
    </StackScreen>
  );
}
