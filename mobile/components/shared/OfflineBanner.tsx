import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { Row } from '@/components/ui/Flex';
import { AppIcon } from '@/components/ui/AppIcon';
import { AppText } from '@/components/ui/AppText';
import { useTranslation } from '@/lib/i18n';
import { isOffline, useConnection } from '@/lib/stores/connection.store';
import { usePalette } from '@/lib/theme';

export function OfflineBanner(): ReactNode {
  const { t } = useTranslation();
  const { warningTint } = usePalette();
  if (!useConnection(isOffline)) return null;
  return (
    <Row
      role="status"
      aria-live="polite"
      padding="sm"
      style={{ justifyContent: 'center', backgroundColor: warningTint }}
    >
      <AppIcon shape={WifiOff} size={16} color="warning" />
      <AppText kind="label" color="warning">
        {t('common.offline')}
      </AppText>
    </Row>
  );
}
