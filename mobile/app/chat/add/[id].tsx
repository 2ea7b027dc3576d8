import { groupApi, links } from '@estate/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PeoplePicker } from '@/components/chat/PeoplePicker';
import { SubmitBar } from '@/components/forms/SubmitBar';
import { goBack } from '@/components/layout/Headers';
import { LoadedChat } from '@/components/chat/LoadedChat';
import { StackScreen } from '@/components/layout/StackScreen';
import { useWrite } from '@/hooks/useApi';
import { useGroup } from '@/hooks/useChat';
import { useDraftedForm } from '@/hooks/useDraftedForm';

export default function AddToGroupRoute(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const add = useWrite(groupApi.add);
  const form = useDraftedForm({
    schema: groupApi.add.input,
    defaults: { userIds: [] },
    draftKey: `chat:add:${id}`,
  });

  const save = form.submit(async ({ userIds }) => {
    await add.send({ id, userIds });
    goBack(links.chat(id));
  });

  return (
    <StackScreen title={t('chat.group.add')} list={links.chat(id)}>
      <LoadedChat query={useGroup(id)}>
        {({ memberIds }) => (
          <>
            <PeoplePicker
              control={form.control}
              name="userIds"
              hint={t('chat.group.addHint')}
              excludedIds={memberIds}
            />
            <SubmitBar form={form} label={t('chat.group.addChosen')} onPress={save} />
          </>
        )}
      </LoadedChat>
    </StackScreen>
  );
}
