import { links } from '@estate/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PeoplePicker } from '@/components/chat/PeoplePicker';
import { FormText } from '@/components/forms/Fields';
import { SubmitBar } from '@/components/forms/SubmitBar';
import { StickyBar } from '@/components/layout/ScreenFrame';
import { StackScreen } from '@/components/layout/StackScreen';
import { useOpenChat } from '@/hooks/useChat';
import { useDraftedForm } from '@/hooks/useDraftedForm';
import { newChatForm } from '@/lib/chat/forms';

export default function NewChatRoute(): ReactNode {
  const { t } = useTranslation();
  const open = useOpenChat();
  const form = useDraftedForm({
    schema: newChatForm,
    defaults: { memberIds: [], name: '' },
    draftKey: 'chat:new',
  });
  const isGroup = useWatch({ control: form.control, name: 'memberIds' }).length > 1;

  const start = form.submit(async (input, clientId) => {
    const { id } = await open.send({ ...input, clientId });
    router.replace(links.chat(id));
  });

  return (
    <StackScreen title={t('chat.new.title')} list="/messages">
      <PeoplePicker control={form.control} name="memberIds" hint={t('chat.new.hint')} />
      {isGroup && (
        <StickyBar>
          <FormText control={form.control} name="name" label={t('chat.new.groupName')} />
        </StickyBar>
      )}
      <SubmitBar
        form={form}
        label={t(isGroup ? 'chat.new.startGroup' : 'chat.new.startDirect')}
        onPress={start}
      />
    </StackScreen>
  );
}
