import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StackScreen } from '@/components/layout/StackScreen';
import { SpaceForm } from '@/components/reservations/SpaceForm';
import { EmptyView } from '@/components/shared/EmptyView';
import { Loaded } from '@/components/shared/Loaded';
import { useManagedSpaces } from '@/hooks/useReservations';

function ExistingSpace({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const { items, query } = useManagedSpaces();
  const space = items.find((each) => each.id === id);
  return (
    <Loaded query={query}>
      {() =>
        space ? (
          <SpaceForm space={space} />
        ) : (
          <EmptyView icon={SearchX} title={t('refusals.not_found')} body={t('common.gone')} />
        )
      }
    </Loaded>
  );
}

export default function SpaceEditorRoute(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id?: string }>();
  return (
    <StackScreen title={t(id ? 'reservations.admin.edit' : 'reservations.admin.add')} list="/admin/spaces">
      {id ? <ExistingSpace id={id} /> : <SpaceForm />}
    </StackScreen>
  );
}
