import { links } from '@estate/contract';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { StackScreen } from '@/components/layout/StackScreen';
import { LoanDetail } from '@/components/parking/LoanDetail';
import { Loaded } from '@/components/shared/Loaded';
import { useLoan } from '@/hooks/useParking';
import { useTranslation } from '@/lib/i18n';

export default function LoanRoute(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <StackScreen title={t('loan.title')} list={links.myParking}>
      <Loaded query={useLoan(id)}>{(loan) => <LoanDetail loan={loan} />}</Loaded>
    </StackScreen>
  );
}
