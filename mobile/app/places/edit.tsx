import { placeApi, type Place } from '@estate/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { LoadedForEditing } from '@/components/forms/LoadedForEditing';
import { goBack } from '@/components/layout/Headers';
import { StackScreen } from '@/components/layout/StackScreen';
import { PlaceForm } from '@/components/places/PlaceForm';
import { useWrite } from '@/hooks/useApi';
import { useEditForm } from '@/hooks/useEditForm';
import { usePlace } from '@/hooks/usePlaces';
import { request } from '@/lib/api/http';
import { useTranslation } from '@/lib/i18n';
import { describePlace, placeFormSchema, placeValues } from '@/lib/places/form';

function EditPlace({ place }: { place: Place }): ReactNode {
  const edit = useWrite(placeApi.edit);
  const { id } = place;
  const form = useEditForm({
    schema: placeFormSchema,
    item: place,
    toValues: placeValues,
    describe: describePlace,
    reload: () => request(placeApi.get, { id }),
    save: (changes, sending) => edit.send({ ...changes, id }, sending),
  });
  return <PlaceForm form={form} onSaved={() => goBack(`/places/${id}`)} />;
}

export default function EditPlaceRoute(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <StackScreen title={t('places.edit')} list={`/places/${id}`}>
      <LoadedForEditing query={usePlace(id)}>{(place) => <EditPlace place={place} />}</LoadedForEditing>
    </StackScreen>
  );
}
