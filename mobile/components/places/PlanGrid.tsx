import type { PlanPoint } from '@estate/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Row } from '@/components/ui/Flex';
import { AppText } from '@/components/ui/AppText';
import { space } from '@/constants/theme';
import { formatDistance } from '@/lib/places/format';
import { themed, usePalette, useStyles } from '@/lib/theme';

export interface PlanSize {
  width: number;
  height: number;
}

interface PlanGridProps {
  size: PlanSize;
  /** Two lines cross here, so the grid moves with the pins. */
  through: PlanPoint;
  square: number;
}

export function PlanGrid({ size: { width, height }, through, square }: PlanGridProps): ReactNode {
  const lines = (extent: number, offset: number): number[] =>
    Array.from(
      { length: Math.ceil(extent / square) + 1 },
      (_, at) => ((extent / 2 + offset) % square) + at * square,
    );
  const path = [
    ...lines(width, through.x).map((x) => `M${x} 0V${height}`),
    ...lines(height, through.y).map((y) => `M0 ${y}H${width}`),
  ];
  return (
    <Svg aria-hidden width={width} height={height} style={{ pointerEvents: 'none' }}>
      <Path d={path.join('')} stroke={usePalette().divider} />
    </Svg>
  );
}

export function ScaleBar({ metres, length }: { metres: number; length: number }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(sheets);
  const distance = formatDistance(metres);
  return (
    <Row accessible role="img" aria-label={t('places.scale', { distance })} style={styles.scale}>
      <View style={[styles.bar, { width: length }]} />
      <AppText kind="meta" color="second">
        {distance}
      </AppText>
    </Row>
  );
}

const sheets = themed((palette) => ({
  scale: { position: 'absolute', left: space.lg, bottom: space.md, pointerEvents: 'none' },
  bar: { height: space.sm, borderWidth: 2, borderTopWidth: 0, borderColor: palette.second },
}));
