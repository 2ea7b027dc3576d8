import { limits } from '@estate/contract';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardDraft } from '@/components/forms/DiscardDraft';
import { FormChips, FormText, FormToggle } from '@/components/forms/Fields';
import { SubmitBar } from '@/components/forms/SubmitBar';
import { ScrollBody } from '@/components/layout/ScreenFrame';
import { PhotoField } from '@/components/photos/PhotoField';
import { useDraftedForm } from '@/hooks/useDraftedForm';
import { useResident } from '@/hooks/useMe';
import {
  isSameListing,
  listingFormSchema,
  type ListingDraft,
  type ListingValues,
} from '@/lib/market/listing-form';
import { listingCategories, formatCategory } from '@/lib/market/format';
import { uploadPhoto } from '@/lib/photos/draft-photos';

interface ListingEditorProps {
  draftKey: string;
  defaults: ListingValues;
  action: string;
  onSave(draft: ListingDraft): Promise<void>;
}

export function ListingEditor({ draftKey, defaults, action, onSave }: ListingEditorProps): ReactNode {
  const { t } = useTranslation();
  const { estate } = useResident();
  const schema = useMemo(() => listingFormSchema(estate), [estate]);
  const form = useDraftedForm({ schema, defaults, draftKey, isSameItem: isSameListing });
  const { control } = form;
  const categories = [...new Set([...listingCategories, defaults.category])];

  const save = form.submit(async ({ photos, ...listing }, clientId) =>
    onSave({
      ...listing,
      clientId,
      photoUrls: (await Promise.all(photos.map(uploadPhoto))).map(({ url }) => url),
    }),
  );

  return (
    <>
      <ScrollBody>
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
        <DiscardDraft draftKey={draftKey} onDiscard={form.startOver} />
      </ScrollBody>
      <SubmitBar form={form} label={action} onPress={save} />
    </>
  );
}
