import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/Flex';
import { Glyph } from '@/components/ui/Glyph';
import { Words } from '@/components/ui/Words';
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
      <Glyph shape={WifiOff} size={16} ink="warning" />
      <Words kind="label" ink="warning">
        {t('common.offline')}
      </Words>
    </Row>
  );
}
