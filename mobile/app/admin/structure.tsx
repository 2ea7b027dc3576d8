import type { ReactNode } from 'react';
import { StructureMenu } from '@/components/estate/StructureMenu';
import { StackScreen } from '@/components/layout/StackScreen';
import { Loaded } from '@/components/shared/Loaded';
import { useStructure } from '@/hooks/useStructure';
import { useTranslation } from '@/lib/i18n';

export default function StructureRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('admin.structure')} list="/admin">
      <Loaded query={useStructure()}>{(overview) => <StructureMenu overview={overview} />}</Loaded>
    </StackScreen>
  );
}
