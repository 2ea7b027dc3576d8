import { overlaps, type Interval, type Loan } from '@estate/contract';
import type { ReactNode } from 'react';
import { Callout } from '@/components/ui/Callout';
import { useLoans } from '@/hooks/useParking';
import { useTranslation } from '@/lib/i18n';
import { LoanRows } from './LoanRows';

const timeOf = ({ from, to }: Loan): Interval => ({ from: Date.parse(from), to: Date.parse(to) });

/** Two owners can each lend for part of one car's time. Only the borrower knows which loan is to spare, so they are shown both. */
export function OverlappingLoans({ loan }: { loan: Loan }): ReactNode {
  const { t } = useTranslation();
  const others = useLoans().items.filter(
    (other) =>
      other.id !== loan.id &&
      other.status === 'confirmed' &&
      other.borrower.id === loan.borrower.id &&
      !other.anotherCar &&
      overlaps(timeOf(other), timeOf(loan)),
  );
  if (others.length === 0) return null;
  return (
    <>
      <Callout accent="warning" text={t('loan.twoSpots')} />
      <LoanRows loans={others} />
    </>
  );
}
