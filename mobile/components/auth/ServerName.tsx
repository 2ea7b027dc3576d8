import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/ui/AppText';
import { useServer } from '@/lib/api/server-address';

export function ServerName(): ReactNode {
  const { t } = useTranslation();
  const { host } = new URL(useServer(({ url }) => url));
  return (
    <AppText kind="small" color="second">
      {t('signIn.server.current', { host })}
    </AppText>
  );
}
