import { placeApi, placeCategories } from '@estate/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormChips, FormText } from '@/components/forms/Fields';
import { SubmitBar } from '@/components/forms/SubmitBar';
import { ScrollBody } from '@/components/layout/ScreenFrame';
import { StackScreen } from '@/components/layout/StackScreen';
import { useWrite } from '@/hooks/useApi';
import { useDraftedForm } from '@/hooks/useDraftedForm';
import { placeFormSchema } from '@/lib/places/form';

export default function NewPlaceRoute(): ReactNode {
  const { t } = useTranslation();
  const { at } = useLocalSearchParams<{ at?: string }>();
  const create = useWrite(placeApi.create);
  const form = useDraftedForm({
    schema: placeFormSchema,
    defaults: { name: '', category: '', position: '' },
    draftKey: 'place',
  });
  const { control, getValues, setValue } = form;

  // A draft keeps its name and category, but the spot just pressed outranks the one stored with it.
  useEffect(() => {
    if (at && at !== getValues('position')) setValue('position', at);
  }, [at, getValues, setValue]);

  const save = form.submit(async (place, clientId) => {
    const { id } = await create.send({ ...place, clientId });
    router.replace(`/places/${id}`);
  });

  return (
    <StackScreen title={t('places.add')} list="/places">
      <ScrollBody>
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
      </ScrollBody>
      <SubmitBar form={form} label={t('common.save')} onPress={save} />
    </StackScreen>
  );
}
