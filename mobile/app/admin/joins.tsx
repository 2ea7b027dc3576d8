import { membershipApi } from '@estate/contract';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { JoinRequestCard } from '@/components/admin/JoinRequestCard';
import { StackScreen } from '@/components/layout/StackScreen';
import { BlankSlate } from '@/components/shared/BlankSlate';
import { PagedList } from '@/components/shared/PagedList';
import { usePages } from '@/hooks/useApi';

export default function JoinsRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('admin.joins')} list="/admin">
      <PagedList
        paged={usePages(membershipApi.list, {})}
        empty={<BlankSlate glyph={UserPlus} title={t('admin.noJoins')} body={t('admin.noJoinsBody')} />}
        renderItem={(request) => <JoinRequestCard request={request} />}
      />
    </StackScreen>
  );
}
