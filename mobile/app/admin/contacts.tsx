import type { ReactNode } from 'react';
import { AdministrationForm } from '@/components/estate/AdministrationForm';
import { StructureEditor } from '@/components/estate/StructureEditor';
import { useTranslation } from '@/lib/i18n';

export default function ContactsRoute(): ReactNode {
  const { t } = useTranslation();
  return (
    <StructureEditor title={t('estate.administration')}>
      {(overview) => <AdministrationForm overview={overview} />}
    </StructureEditor>
  );
}
