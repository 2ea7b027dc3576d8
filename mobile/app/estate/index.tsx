import type { ReactNode } from 'react';
import { EstateFacts } from '@/components/estate/EstateFacts';
import { StackScreen } from '@/components/layout/StackScreen';
import { Loaded } from '@/components/shared/Loaded';
import { useStructure } from '@/hooks/useStructure';
import { useTranslation } from '@/lib/i18n';

export default function EstateRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('estate.title')} list="/services">
      <Loaded query={useStructure()}>{(overview) => <EstateFacts overview={overview} />}</Loaded>
    </StackScreen>
  );
}
