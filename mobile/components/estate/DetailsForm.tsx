import { formatPosition, structureApi, type EstateOverview } from '@estate/contract';
import type { ReactNode } from 'react';
import { FormText } from '@/components/forms/Fields';
import { FormBar } from '@/components/forms/FormBar';
import { FormBody } from '@/components/forms/FormBody';
import { useWrite } from '@/hooks/useApi';
import { useEditForm } from '@/hooks/useEditForm';
import { fetchStructure } from '@/hooks/useStructure';
import { detailsSchema } from '@/lib/estate/forms';
import { useTranslation } from '@/lib/i18n';
import { leaveEditor } from './StructureEditor';

export function DetailsForm({ overview }: { overview: EstateOverview }): ReactNode {
  const { t } = useTranslation();
  const edit = useWrite(structureApi.editEstate);
  const form = useEditForm({
    schema: detailsSchema,
    item: overview,
    toValues: ({ name, address, ...position }) => ({ name, address, position: formatPosition(position) }),
    describe: ({ name, address, position }) => ({
      name: [t('estate.name'), name],
      address: [t('estate.address'), address],
      position: [t('estate.position'), position],
    }),
    reload: fetchStructure,
    save: edit.send,
  });
  const { control } = form;
  return (
    <>
      <FormBody form={form}>
        <FormText control={control} name="name" label={t('estate.name')} autoCapitalize="words" />
        <FormText
          control={control}
          name="address"
          label={t('estate.address')}
          hint={t('estate.addressHint')}
          autoComplete="street-address"
        />
        <FormText
          control={control}
          name="position"
          label={t('estate.position')}
          hint={t('estate.positionHint')}
          autoCorrect={false}
        />
      </FormBody>
      <FormBar form={form} label={t('common.save')} onSaved={leaveEditor} />
    </>
  );
}
