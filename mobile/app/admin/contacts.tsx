import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AdministrationForm } from '@/components/estate/AdministrationForm';
import { StructureEditor } from '@/components/estate/StructureEditor';

export default function ContactsRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <StructureEditor title={t('estate.administration')}>
      {(overview) => <AdministrationForm overview={overview} />}
    </StructureEditor>
  );
}
