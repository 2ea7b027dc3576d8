import { membershipApi, type AdminMembership } from '@estate/contract';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { ActionButton } from '@/components/ui/ActionButton';
import { useWrite } from '@/hooks/useApi';
import { useMembershipSearch } from '@/hooks/useMemberships';
import { useTranslation } from '@/lib/i18n';
import { showToast } from '@/lib/utils/toast';
import { ApplicantCard } from './ApplicantCard';
import { MembershipList } from './MembershipList';

function RejectionCard({ request }: { request: AdminMembership }): ReactNode {
  const { t } = useTranslation();
  const undo = useWrite(membershipApi.undoRejection);
  const { id, displayName: name, buildingId } = request;
  const outcome = t(buildingId ? 'admin.undone' : 'admin.mayAskAgain', { name });
  return (
    <ApplicantCard request={request}>
      <ActionButton
        grow
        compact
        look="outlined"
        label={t('admin.undo')}
        aria-label={t('admin.undoName', { name })}
        busy={undo.pending}
        onPress={() => undo.run({ id }, () => showToast(outcome))}
      />
    </ApplicantCard>
  );
}

export function Rejections(): ReactNode {
  const { t } = useTranslation();
  return (
    <MembershipList
      people={useMembershipSearch('rejected')}
      blank={{ icon: UserX, title: t('admin.noRejections'), body: t('admin.noRejectionsBody') }}
      renderItem={(request) => <RejectionCard request={request} />}
    />
  );
}
