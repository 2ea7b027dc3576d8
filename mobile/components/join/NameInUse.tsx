import { accountApi, peopleApi } from '@estate/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormText } from '@/components/forms/Fields';
import { ActionButton } from '@/components/ui/ActionButton';
import { Callout } from '@/components/ui/Callout';
import { Column } from '@/components/ui/Flex';
import { useResource, useWrite } from '@/hooks/useApi';
import { useDraftedForm } from '@/hooks/useDraftedForm';
import { showToast } from '@/lib/utils/toast';

const schema = accountApi.editMe.input.pick({ displayName: true }).required();

function LongerName({ displayName }: { displayName: string }): ReactNode {
  const { t } = useTranslation();
  const edit = useWrite(accountApi.editMe, { refreshes: ['me'] });
  const form = useDraftedForm({ schema, defaults: { displayName }, draftKey: 'longer-name' });
  const save = form.submit(async (name) => {
    await edit.send(name);
    showToast(t('common.saved'));
  });
  return (
    <Column gap="md">
      <FormText
        control={form.control}
        name="displayName"
        label={t('join.name')}
        hint={t('neighbour.nameInUse')}
        autoCapitalize="words"
      />
      {form.failure && <Callout accent="danger" text={form.failure} />}
      <ActionButton label={t('neighbour.changeName')} busy={form.busy} onPress={save} />
    </Column>
  );
}

/** Suggests adding to a name that a neighbour already has. Keeping it is allowed. */
export function NameInUse({ displayName }: { displayName: string }): ReactNode {
  const { data } = useResource(peopleApi.namesake, {}, { transient: true, staleTime: 0 });
  return data?.nameInUse ? <LongerName key={displayName} displayName={displayName} /> : null;
}
