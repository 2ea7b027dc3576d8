import { links, type Loan } from '@estate/contract';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { Tag } from '@/components/ui/Tag';
import { useResident } from '@/hooks/useMe';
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

export function LoanRow({ loan }: { loan: Loan }): ReactNode {
  const { t } = useTranslation();
  const isLender = useResident().user.id === loan.owner.id;
  const other = isLender ? loan.borrower : loan.owner;
  const isPlain = loan.status === 'confirmed' && !loan.started;
  return (
    <ListRow
      label={formatWindow(loan)}
      detail={`${loan.spotLabel} · ${t(isLender ? 'loan.lentTo' : 'loan.borrowedFrom', { name: other.displayName })}`}
      leading={<Avatar person={other} />}
      trailing={isPlain ? undefined : <LoanTag loan={loan} />}
      onPress={() => router.push(links.loan(loan.id))}
    />
  );
}
