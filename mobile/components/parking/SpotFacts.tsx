import type { Spot } from '@estate/contract';
import Accessibility from 'lucide-react-native/icons/accessibility';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapPin from 'lucide-react-native/icons/map-pin';
import MoveVertical from 'lucide-react-native/icons/move-vertical';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import Warehouse from 'lucide-react-native/icons/warehouse';
import type { ReactNode } from 'react';
import { Fact } from '@/components/ui/Fact';
import { Row } from '@/components/ui/Flex';
import { space } from '@/constants/theme';
import { useTranslation } from '@/lib/i18n';
import { formatNumber } from '@/lib/i18n/format';

export const SPOT_FEATURES = [
  { name: 'covered', icon: Warehouse },
  { name: 'charger', icon: PlugZap },
  { name: 'accessible', icon: Accessibility },
] as const;

export function SpotFacts({ spot }: { spot: Spot }): ReactNode {
  const { t } = useTranslation();
  const facts = [
    ...(spot.location ? [{ icon: MapPin, text: spot.location }] : []),
    ...(spot.access ? [{ icon: KeyRound, text: t(`spot.accessFacts.${spot.access}`) }] : []),
    ...SPOT_FEATURES.filter(({ name }) => spot[name]).map(({ name, icon }) => ({
      icon,
      text: t(`spot.${name}`),
    })),
    ...(spot.heightLimitCm
      ? [{ icon: MoveVertical, text: t('spot.height', { metres: formatNumber(spot.heightLimitCm / 100) }) }]
      : []),
  ];
  if (facts.length === 0) return null;
  return (
    <Row wrap gap="xs" style={{ columnGap: space.md }}>
      {facts.map((fact, at) => (
        <Fact key={at} {...fact} />
      ))}
    </Row>
  );
}
