import type { ReactNode } from 'react';
import { DetailsForm } from '@/components/estate/DetailsForm';
import { StructureEditor } from '@/components/estate/StructureEditor';
import { useTranslation } from '@/lib/i18n';

export default function EstateDetailsRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <StructureEditor title={t('estate.title')}>
      {(overview) => <DetailsForm overview={overview} />}
    </StructureEditor>
  );
}
