import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { EmptyView } from '@/components/shared/EmptyView';
import { useTranslation } from '@/lib/i18n';

/** In place of the form of a phase or building that the estate no longer has. */
export function Removed(): ReactNode {
  const { t } = useTranslation();
  return <EmptyView icon={SearchX} title={t('refusals.not_found')} body={t('common.gone')} />;
}
