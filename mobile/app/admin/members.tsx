import type { ReactNode } from 'react';
import { MemberCard } from '@/components/admin/MemberCard';
import { MembershipList } from '@/components/admin/MembershipList';
import { StackScreen } from '@/components/layout/StackScreen';
import { useMembershipSearch } from '@/hooks/useMemberships';
import { useTranslation } from '@/lib/i18n';

export default function MembersRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('admin.members')} list="/admin">
      <MembershipList
        people={useMembershipSearch('active')}
        renderItem={(member) => <MemberCard member={member} />}
      />
    </StackScreen>
  );
}
