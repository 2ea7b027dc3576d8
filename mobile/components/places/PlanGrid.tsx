import type { PlanPoint } from '@estate/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/ui/Flex';
import { AppText } from '@/components/ui/AppText';
import { space } from '@/constants/theme';
import { useTranslation } from '@/lib/i18n';
import { formatDistance } from '@/lib/places/format';
import { themed, useStyles } from '@/lib/theme';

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
  const styles = useStyles(sheets);
  const lines = (extent: number, offset: number): number[] =>
    Array.from(
      { length: Math.ceil(extent / square) + 1 },
      (_, at) => ((extent / 2 + offset) % square) + at * square,
    );
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.grid]}>
      {lines(width, through.x).map((left, at) => (
        <View key={at} style={[styles.line, { left, width: 1, height }]} />
      ))}
      {lines(height, through.y).map((top, at) => (
        <View key={at} style={[styles.line, { top, width, height: 1 }]} />
      ))}
    </View>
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
  grid: { overflow: 'hidden', pointerEvents: 'none' },
  line: { position: 'absolute', backgroundColor: palette.divider },
  scale: { position: 'absolute', left: space.lg, bottom: space.md, pointerEvents: 'none' },
  bar: { height: space.sm, borderWidth: 2, borderTopWidth: 0, borderColor: palette.second },
}));
