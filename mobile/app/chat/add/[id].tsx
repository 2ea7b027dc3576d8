import { groupApi, links } from '@estate/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { PeoplePicker } from '@/components/chat/PeoplePicker';
import { FormBar } from '@/components/forms/FormBar';
import { goBack } from '@/components/layout/Headers';
import { LoadedChat } from '@/components/chat/LoadedChat';
import { StackScreen } from '@/components/layout/StackScreen';
import { useWrite } from '@/hooks/useApi';
import { useGroup } from '@/hooks/useChat';
import { useCreateForm } from '@/hooks/useCreateForm';
import { useTranslation } from '@/lib/i18n';

export default function AddToGroupRoute(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const add = useWrite(groupApi.add);
  const form = useCreateForm({
    schema: groupApi.add.input,
    blank: { userIds: [] },
    send: ({ userIds }, sending) => add.send({ id, userIds }, sending),
  });

  return (
    <StackScreen title={t('chat.group.add')} list={links.chat(id)}>
      <LoadedChat query={useGroup(id)}>
        {({ memberIds }) => (
          <>
            <PeoplePicker
              form={form}
              control={form.control}
              name="userIds"
              hint={t('chat.group.addHint')}
              excludedIds={memberIds}
            />
            <FormBar form={form} label={t('chat.group.addChosen')} onSaved={() => goBack(links.chat(id))} />
          </>
        )}
      </LoadedChat>
    </StackScreen>
  );
}
