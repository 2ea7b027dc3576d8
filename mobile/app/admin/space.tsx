import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { LoadedForEditing } from '@/components/forms/LoadedForEditing';
import { StackScreen } from '@/components/layout/StackScreen';
import { NewSpaceForm, SpaceForm } from '@/components/reservations/SpaceForms';
import { useSpace } from '@/hooks/useReservations';
import { useTranslation } from '@/lib/i18n';

function ExistingSpace({ id }: { id: string }): ReactNode {
  return <LoadedForEditing query={useSpace(id)}>{(space) => <SpaceForm space={space} />}</LoadedForEditing>;
}

export default function SpaceEditorRoute(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id?: string }>();
  return (
    <StackScreen title={t(id ? 'reservations.admin.edit' : 'reservations.admin.add')} list="/admin/spaces">
      {id ? <ExistingSpace id={id} /> : <NewSpaceForm />}
    </StackScreen>
  );
}
