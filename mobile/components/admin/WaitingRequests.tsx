import { router } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { StickyBar } from '@/components/layout/ScreenFrame';
import { ActionButton } from '@/components/ui/ActionButton';
import { Row } from '@/components/ui/Flex';
import { useDecision, useMembershipSearch, useRequestSelection } from '@/hooks/useMemberships';
import { useTranslation } from '@/lib/i18n';
import { confirm } from '@/lib/utils/confirm';
import { showFailure, showProblem, showToast } from '@/lib/utils/toast';
import { JoinRequestCard } from './JoinRequestCard';
import { MembershipList } from './MembershipList';

export function WaitingRequests(): ReactNode {
  const { t } = useTranslation();
  const requests = useMembershipSearch('pending');
  const selection = useRequestSelection(requests);
  const approval = useDecision('approve');
  const count = selection.requests.length;

  function showResult(approved: number): void {
    selection.clear();
    if (approved === count) showToast(t('admin.approved', { count }));
    else showProblem(t('admin.partlyApproved', { approved, count }));
  }

  async function askAndApprove(): Promise<void> {
    const question = {
      title: t('admin.approveTitle', { count }),
      body: t('admin.approveBody'),
      action: t('admin.approve'),
    };
    if (await confirm(question)) await approval.send(selection.requests).then(showResult, showFailure);
  }

  return (
    <>
      <MembershipList
        people={requests}
        blank={{
          icon: UserPlus,
          title: t('admin.noJoins'),
          body: t('admin.noJoinsBody'),
          action: { label: t('admin.showJoinCode'), onPress: () => router.push('/admin/join-code') },
        }}
        renderItem={(request) => (
          <JoinRequestCard
            request={request}
            selected={selection.has(request)}
            onToggle={() => selection.toggle(request)}
          />
        )}
      />
      {requests.items.length > 0 && (
        <StickyBar>
          {count === 0 ? (
            <ActionButton
              look="outlined"
              label={t('admin.selectAll')}
              disabled={requests.query.isPlaceholderData}
              onPress={selection.selectAll}
            />
          ) : (
            <Row wrap>
              <ActionButton grow look="outlined" label={t('common.clear')} onPress={selection.clear} />
              <ActionButton
                grow
                label={t('admin.approveCount', { count })}
                busy={approval.pending}
                onPress={askAndApprove}
              />
            </Row>
          )}
        </StickyBar>
      )}
    </>
  );
}
