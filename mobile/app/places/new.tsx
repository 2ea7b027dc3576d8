import { placeApi } from '@estate/contract';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StackScreen } from '@/components/layout/StackScreen';
import { PlaceForm } from '@/components/places/PlaceForm';
import { useWrite } from '@/hooks/useApi';
import { useCreateForm } from '@/hooks/useCreateForm';
import { useTranslation } from '@/lib/i18n';
import { placeFormSchema } from '@/lib/places/form';

export default function NewPlaceRoute(): ReactNode {
  const { t } = useTranslation();
  const { at } = useLocalSearchParams<{ at?: string }>();
  const form = useCreateForm({
    schema: placeFormSchema,
    blank: { name: '', category: '', position: at ?? '' },
    draftKey: 'place',
    // A draft keeps its name and category, but the spot just pressed outranks the one stored with it.
    restore: (values) => ({ ...values, position: at ?? values.position }),
    kind: 'place',
    send: useWrite(placeApi.create).send,
  });
  return (
    <StackScreen title={t('places.add')} list="/places">
      <PlaceForm form={form} onSaved={(id) => router.replace(`/places/${id}`)} />
    </StackScreen>
  );
}
