import { membershipApi, type AdminMembership } from '@estate/contract';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/ui/ActionButton';
import { IconButton } from '@/components/ui/IconButton';
import { useWrite } from '@/hooks/useApi';
import { ApplicantCard } from './ApplicantCard';

interface JoinRequestCardProps {
  request: AdminMembership;
  selected: boolean;
  onToggle(): void;
}

export function JoinRequestCard({ request, selected, onToggle }: JoinRequestCardProps): ReactNode {
  const { t } = useTranslation();
  const approve = useWrite(membershipApi.approve);
  const reject = useWrite(membershipApi.reject);
  const { id, displayName: name } = request;
  return (
    <ApplicantCard
      request={request}
      trailing={
        <IconButton
          role="checkbox"
          aria-checked={selected}
          label={t('admin.selectName', { name })}
          icon={selected ? SquareCheck : Square}
          look={selected ? 'brand' : 'bare'}
          size={24}
          onPress={onToggle}
        />
      }
    >
      <ActionButton
        grow
        compact
        look="outlined"
        label={t('admin.reject')}
        aria-label={t('admin.rejectName', { name })}
        busy={reject.pending}
        onPress={() => reject.run({ ids: [id] })}
      />
      <ActionButton
        grow
        compact
        label={t('admin.approve')}
        aria-label={t('admin.approveName', { name })}
        busy={approve.pending}
        onPress={() => approve.run({ ids: [id] })}
      />
    </ApplicantCard>
  );
}
