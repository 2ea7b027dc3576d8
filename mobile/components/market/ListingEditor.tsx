import { limits } from '@estate/contract';
import type { ReactNode } from 'react';
import { FormChips, FormText, FormToggle } from '@/components/forms/Fields';
import { FormBar } from '@/components/forms/FormBar';
import { FormBody } from '@/components/forms/FormBody';
import { PhotoField } from '@/components/photos/PhotoField';
import { useResident } from '@/hooks/useMe';
import type { RunningForm } from '@/hooks/useRunningForm';
import { useTranslation } from '@/lib/i18n';
import { listingCategories, formatCategory } from '@/lib/market/format';
import type { ListingFields, ListingValues } from '@/lib/market/listing-form';

interface ListingEditorProps {
  form: RunningForm<ListingValues, ListingFields>;
  action: string;
  onSaved(id: string): void;
}

export function ListingEditor({ form, action, onSaved }: ListingEditorProps): ReactNode {
  const { t } = useTranslation();
  const { estate } = useResident();
  const { control } = form;
  const categories = [...new Set([...listingCategories, form.base.values.category])];

  return (
    <>
      <FormBody form={form}>
        <PhotoField control={control} name="photos" most={limits.listingPhotos} />
        <FormText control={control} name="title" label={t('market.title')} />
        <FormText
          control={control}
          name="priceMinor"
          label={t('market.price', { currency: estate.currency })}
          hint={t('market.priceHint')}
          inputMode="decimal"
        />
        <FormToggle control={control} name="negotiable" label={t('market.negotiable')} />
        <FormChips
          control={control}
          name="category"
          label={t('market.category')}
          choices={categories.map((value) => ({ value, label: formatCategory(value) }))}
        />
        <FormText
          control={control}
          name="description"
          label={t('market.description')}
          hint={t('market.descriptionHint')}
          multiline
        />
      </FormBody>
      <FormBar form={form} label={action} onSaved={onSaved} />
    </>
  );
}
