import { membershipApi, type AdminMembership } from '@estate/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonLine } from '@/components/shared/PersonLine';
import { ActionButton } from '@/components/ui/ActionButton';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { useWrite } from '@/hooks/useApi';
import { wordAge } from '@/lib/time/wording';

export function JoinRequestCard({ request }: { request: AdminMembership }): ReactNode {
  const { t } = useTranslation();
  const approve = useWrite(membershipApi.approve);
  const reject = useWrite(membershipApi.reject);
  const { id, displayName: name, sameUnit } = request;
  return (
    <Card>
      <Row>
        <PersonLine
          person={{ ...request, active: false }}
          details={[t('admin.unit', { unit: request.unit }), wordAge(request.requestedAt)]}
        />
      </Row>
      {sameUnit.length > 0 && <Callout text={t('admin.sameUnit', { names: sameUnit.join(', ') })} />}
      <Row>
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
      </Row>
    </Card>
  );
}
