import { structureApi, type EstateOverview } from '@estate/contract';
import type { ReactNode } from 'react';
import { FormText } from '@/components/forms/Fields';
import { FormBar } from '@/components/forms/FormBar';
import { FormBody } from '@/components/forms/FormBody';
import { useWrite } from '@/hooks/useApi';
import { useEditForm } from '@/hooks/useEditForm';
import { fetchStructure } from '@/hooks/useStructure';
import { contactsSchema } from '@/lib/estate/forms';
import { useTranslation } from '@/lib/i18n';
import { leaveEditor } from './StructureEditor';

export function AdministrationForm({ overview }: { overview: EstateOverview }): ReactNode {
  const { t } = useTranslation();
  const edit = useWrite(structureApi.editEstate);
  const form = useEditForm({
    schema: contactsSchema,
    item: overview,
    toValues: ({ contacts }) => ({ contacts }),
    describe: ({ contacts }) => ({ contacts: [t('estate.contacts'), contacts] }),
    reload: fetchStructure,
    save: edit.send,
  });
  return (
    <>
      <FormBody form={form}>
        <FormText
          control={form.control}
          name="contacts"
          label={t('estate.contacts')}
          hint={t('estate.contactsHint')}
          multiline
          numberOfLines={10}
        />
      </FormBody>
      <FormBar form={form} label={t('common.save')} onSaved={leaveEditor} />
    </>
  );
}
