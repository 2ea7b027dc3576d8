import { membershipApi } from '@estate/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { MemberHomeForm } from '@/components/admin/MemberHomeForm';
import { LoadedForEditing } from '@/components/forms/LoadedForEditing';
import { StackScreen } from '@/components/layout/StackScreen';
import { Loaded } from '@/components/shared/Loaded';
import { useResource } from '@/hooks/useApi';
import { useStructure } from '@/hooks/useStructure';
import { useTranslation } from '@/lib/i18n';

export default function MemberHomeRoute(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const structure = useStructure();
  return (
    <StackScreen title={t('admin.editHome')} list="/admin/members">
      <LoadedForEditing query={useResource(membershipApi.get, { id })}>
        {(member) => (
          <Loaded query={structure}>
            {({ buildings }) => <MemberHomeForm member={member} buildings={buildings} />}
          </Loaded>
        )}
      </LoadedForEditing>
    </StackScreen>
  );
}
