import type { AdminMembership } from '@estate/contract';
import type { ReactNode } from 'react';
import { PersonLine } from '@/components/shared/PersonLine';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Flex';
import { useClock } from '@/hooks/useClock';
import { useTranslation } from '@/lib/i18n';
import { formatList } from '@/lib/i18n/format';
import { formatAge, formatDay } from '@/lib/time/format';

interface ApplicantCardProps {
  request: AdminMembership;
  /** Beside the name. */
  trailing?: ReactNode;
  /** The row of buttons. */
  children: ReactNode;
}

/** Who asked to join, for which unit, and who else claims it. */
export function ApplicantCard({ request, trailing, children }: ApplicantCardProps): ReactNode {
  const { t } = useTranslation();
  useClock();
  const { unit, sameUnit, requestedAt, removedAt } = request;
  return (
    <Card testID="applicant">
      <Row>
        <PersonLine
          person={{ ...request, active: false, deleted: false, board: false }}
          details={[t('admin.unit', { unit }), formatAge(requestedAt)]}
        />
        {trailing}
      </Row>
      {removedAt && <Callout accent="warning" text={t('admin.wasRemoved', { day: formatDay(removedAt) })} />}
      {sameUnit.length > 0 && <Callout text={t('admin.sameUnit', { names: formatList(sameUnit) })} />}
      <Row wrap>{children}</Row>
    </Card>
  );
}
