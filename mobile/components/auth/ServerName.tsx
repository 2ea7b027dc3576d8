import type { ReactNode } from 'react';
import { AppText } from '@/components/ui/AppText';
import { useServer } from '@/lib/api/server-address';
import { useTranslation } from '@/lib/i18n';

export function ServerName(): ReactNode {
  const { t } = useTranslation();
  const { host } = new URL(useServer(({ url }) => url));
  return (
    <AppText kind="small" color="second">
      {t('signIn.server.current', { host })}
    </AppText>
  );
}
