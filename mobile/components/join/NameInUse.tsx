import { accountApi, peopleApi, type Me } from '@estate/contract';
import type { ReactNode } from 'react';
import { FormText } from '@/components/forms/Fields';
import { FormLifecycle } from '@/components/forms/FormLifecycle';
import { SendingStatus } from '@/components/forms/SendingStatus';
import { ActionButton } from '@/components/ui/ActionButton';
import { Column } from '@/components/ui/Flex';
import { Locked } from '@/components/ui/Locked';
import { useResource, useWrite } from '@/hooks/useApi';
import { useCreateForm } from '@/hooks/useCreateForm';
import { isOpen } from '@/lib/forms/form-state';
import { useTranslation } from '@/lib/i18n';
import { showToast } from '@/lib/utils/toast';

const schema = accountApi.editMe.input.pick({ displayName: true }).required();

function LongerName({ displayName }: { displayName: string }): ReactNode {
  const { t } = useTranslation();
  const edit = useWrite(accountApi.editMe);
  const form = useCreateForm({
    schema,
    blank: { displayName },
    draftKey: 'longer-name',
    send: async (name, { signal }) => (await edit.send({ displayName: name.displayName }, { signal })).user,
  });
  return (
    <Column gap="md">
      <Locked value={!isOpen(form.phase)}>
        <FormText
          control={form.control}
          name="displayName"
          label={t('join.name')}
          hint={t('neighbour.nameInUse')}
          autoCapitalize="words"
        />
      </Locked>
      <FormLifecycle form={form} onSaved={() => showToast(t('common.saved'))} />
      <SendingStatus form={form} />
      <ActionButton label={t('neighbour.changeName')} busy={form.busy} onPress={form.submit} />
    </Column>
  );
}

/** Suggests adding to a name that a neighbour already has. Keeping it is allowed. */
export function NameInUse({ user }: Pick<Me, 'user'>): ReactNode {
  const { data } = useResource(peopleApi.namesake, {}, { transient: true, staleTime: 0 });
  // A saved form stays locked, so each save opens a new one, in case that name is in use too.
  return data?.nameInUse ? <LongerName key={user.version} displayName={user.displayName} /> : null;
}
