import { links, type Loan } from '@estate/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { Tag } from '@/components/ui/Tag';
import { useClock } from '@/hooks/useClock';
import { useResident } from '@/hooks/useMe';
import { useTranslation } from '@/lib/i18n';
import { formatFacts, formatName } from '@/lib/i18n/format';
import { formatSpotLabel } from '@/lib/parking/format';
import { formatWindow } from '@/lib/time/format';

export function LoanTag({ loan: { status, started } }: { loan: Loan }): ReactNode {
  const { t } = useTranslation();
  const accent = ({ confirmed: 'success', cancelled: 'warning', finished: undefined } as const)[status];
  return (
    <Tag
      accent={accent}
      label={status === 'confirmed' && started ? t('loan.running') : t(`loan.statuses.${status}`)}
    />
  );
}

function LoanRow({ loan }: { loan: Loan }): ReactNode {
  const { t } = useTranslation();
  useClock();
  const isBorrower = useResident().user.id === loan.borrower.id;
  const other = isBorrower ? loan.owner : loan.borrower;
  const isPlain = loan.status === 'confirmed' && !loan.started;
  const details = [
    formatSpotLabel(loan.spot),
    t(isBorrower ? 'loan.borrowedFrom' : 'loan.lentTo', { name: formatName(other) }),
    loan.weekly && t('loan.everyWeek'),
  ];
  return (
    <ListRow
      label={formatWindow(loan)}
      detail={formatFacts(details)}
      leading={<Avatar person={other} />}
      trailing={isPlain ? undefined : <LoanTag loan={loan} />}
      onPress={() => router.push(links.loan(loan.id))}
    />
  );
}

/** A standing loan shows once for each state, by its nearest week. */
export function LoanRows({ loans, label }: { loans: Loan[]; label?: string }): ReactNode {
  const firstAlike = (loan: Loan): Loan | undefined =>
    loans.find(({ requestId, status }) => requestId === loan.requestId && status === loan.status);
  const shown = loans.filter((loan) => !loan.weekly || firstAlike(loan) === loan);
  return (
    <ListGroup label={label}>
      {shown.map((loan) => (
        <LoanRow key={loan.id} loan={loan} />
      ))}
    </ListGroup>
  );
}
