import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailsForm } from '@/components/estate/DetailsForm';
import { StructureEditor } from '@/components/estate/StructureEditor';

export default function EstateDetailsRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <StructureEditor title={t('estate.title')}>
      {(overview) => <DetailsForm overview={overview} />}
    </StructureEditor>
  );
}
