import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { ListGroup, ListRow } from '@/components/ui/ListRow';
import { useTranslation } from '@/lib/i18n';
import { useInstall } from './useInstall';

/** For someone who put the offer off. */
export function InstallRow(): ReactNode {
  const { t } = useTranslation();
  const { start, steps } = useInstall();
  if (!start) return null;
  return (
    <>
      <ListGroup>
        <ListRow icon={Download} label={t('install.title')} detail={t('install.hint')} onPress={start} />
      </ListGroup>
      {steps}
    </>
  );
}
