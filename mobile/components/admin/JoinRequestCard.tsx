import type { AdminMembership } from '@estate/contract';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { ActionButton } from '@/components/ui/ActionButton';
import { IconButton } from '@/components/ui/IconButton';
import { useDecision } from '@/hooks/useMemberships';
import { useTranslation } from '@/lib/i18n';
import { showFailure, showProblem } from '@/lib/utils/toast';
import { ApplicantCard } from './ApplicantCard';

interface JoinRequestCardProps {
  request: AdminMembership;
  selected: boolean;
  onToggle(): void;
}

export function JoinRequestCard({ request, selected, onToggle }: JoinRequestCardProps): ReactNode {
  const { t } = useTranslation();
  const approve = useDecision('approve');
  const reject = useDecision('reject');
  const { displayName: name } = request;

  function showIfPassedOver(decided: number): void {
    if (decided === 0) showProblem(t('admin.passedOver', { name }));
  }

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
        onPress={() => reject.send([request]).then(showIfPassedOver, showFailure)}
      />
      <ActionButton
        grow
        compact
        label={t('admin.approve')}
        aria-label={t('admin.approveName', { name })}
        busy={approve.pending}
        onPress={() => approve.send([request]).then(showIfPassedOver, showFailure)}
      />
    </ApplicantCard>
  );
}
