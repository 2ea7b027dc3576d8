import { DAY, type Offer, type TimeWindow } from '@estate/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column, Row } from '@/components/ui/Flex';
import { AppText } from '@/components/ui/AppText';
import { corners } from '@/constants/theme';
import { useEstateNow } from '@/hooks/useMe';
import { wallStretch } from '@/lib/parking/format';
import { themed, useStyles } from '@/lib/theme';
import { formatClock, formatDay } from '@/lib/time/format';

interface TimeBarProps {
  offer: Offer;
  /** The time searched for. Without it, the bar spans the offer's free and lent time. */
  sought?: TimeWindow;
}

function spanOf(windows: TimeWindow[]): TimeWindow {
  const times = windows.flatMap(({ from, to }) => [from, to]).sort();
  return { from: times[0] ?? '', to: times[times.length - 1] ?? '' };
}

/** Draws an offer's free time in green and its lent time in grey. */
export function TimeBar({ offer: { freeWindows, lentWindows }, sought }: TimeBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(sheets);
  const now = useEstateNow();
  if (freeWindows.length + lentWindows.length === 0) return null;

  const ends = sought ?? spanOf([...freeWindows, ...lentWindows]);
  const span = wallStretch(ends);
  const share = (length: number): `${number}%` => `${(100 * length) / (span.to - span.from)}%`;
  const formatEnd = (time: string): string =>
    span.to - span.from > DAY ? formatDay(time, now) : formatClock(time);
  const draw = (windows: TimeWindow[], look: 'free' | 'lent'): ReactNode =>
    windows
      .map(wallStretch)
      .map(({ from, to }) => (
        <View
          key={from}
          style={[styles.part, styles[look], { left: share(from - span.from), width: share(to - from) }]}
        />
      ));

  return (
    <Column gap="xs" accessible role="img" aria-label={t('offer.barLabel')}>
      <View style={styles.track}>
        {draw(freeWindows, 'free')}
        {draw(lentWindows, 'lent')}
      </View>
      <Row style={styles.ends}>
        <AppText kind="meta" color="faint">
          {formatEnd(ends.from)}
        </AppText>
        {lentWindows.length > 0 && (
          <Row gap="xs">
            <View style={[styles.key, styles.lent]} />
            <AppText kind="meta" color="faint">
              {t('offer.barLent')}
            </AppText>
          </Row>
        )}
        <AppText kind="meta" color="faint">
          {formatEnd(ends.to)}
        </AppText>
      </Row>
    </Column>
  );
}

const sheets = themed((palette) => ({
  track: { height: 8, borderRadius: corners.pill, overflow: 'hidden', backgroundColor: palette.divider },
  part: { position: 'absolute', height: '100%', minWidth: 2 },
  free: { backgroundColor: palette.success },
  lent: { backgroundColor: palette.outline },
  ends: { justifyContent: 'space-between' },
  key: { width: 8, height: 8, borderRadius: corners.pill },
}));
