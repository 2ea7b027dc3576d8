import { placeCategories } from '@estate/contract';
import type { ReactNode } from 'react';
import { FormChips, FormText } from '@/components/forms/Fields';
import { FormBar } from '@/components/forms/FormBar';
import { FormBody } from '@/components/forms/FormBody';
import type { FormControl } from '@/hooks/useField';
import type { FormStatus } from '@/hooks/useRunningForm';
import { useTranslation } from '@/lib/i18n';
import type { PlaceValues } from '@/lib/places/form';

interface PlaceFormProps {
  form: FormStatus & { control: FormControl<PlaceValues> };
  onSaved(id: string): void;
}

export function PlaceForm({ form, onSaved }: PlaceFormProps): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  return (
    <>
      <FormBody form={form}>
        <FormText control={control} name="name" label={t('places.name')} autoCapitalize="words" />
        <FormChips
          control={control}
          name="category"
          label={t('places.category')}
          choices={placeCategories.map((value) => ({ value, label: t(`places.categories.${value}`) }))}
        />
        <FormText
          control={control}
          name="position"
          label={t('places.position')}
          hint={t('places.positionHint')}
          autoCorrect={false}
        />
      </FormBody>
      <FormBar form={form} label={t('common.save')} onSaved={onSaved} />
    </>
  );
}
