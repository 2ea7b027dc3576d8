import { structureApi } from '@estate/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormText } from '@/components/forms/Fields';
import { SubmitBar } from '@/components/forms/SubmitBar';
import { ScrollBody } from '@/components/layout/ScreenFrame';
import { useDraftedForm } from '@/hooks/useDraftedForm';
import { useStructureWrite } from '@/hooks/useStructure';
import { leaveEditor } from './StructureEditor';

export function AdministrationForm({ contacts }: { contacts: string }): ReactNode {
  const { t } = useTranslation();
  const write = useStructureWrite(structureApi.setContacts);
  const form = useDraftedForm({
    schema: structureApi.setContacts.input,
    defaults: { contacts },
    draftKey: 'contacts',
  });
  return (
    <>
      <ScrollBody>
        <FormText
          control={form.control}
          name="contacts"
          label={t('estate.contacts')}
          hint={t('estate.contactsHint')}
          multiline
          numberOfLines={10}
        />
      </ScrollBody>
      <SubmitBar
        form={form}
        label={t('common.save')}
        onPress={form.submit((values) => write.send(values).then(leaveEditor))}
      />
    </>
  );
}
