import type { Slot } from '@estate/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Tappable } from '@/components/ui/Tappable';
import { AppText } from '@/components/ui/AppText';
import { corners, space, type TextColor } from '@/constants/theme';
import { haptics } from '@/lib/device/haptics';
import { useTranslation } from '@/lib/i18n';
import { isInRun, type Run } from '@/lib/reservations/picking';
import { formatClocks } from '@/lib/reservations/format';
import { themed, useStyles } from '@/lib/theme';

const COLORS = {
  free: { time: 'main', status: 'success' },
  picked: { time: 'onBrand', status: 'onBrand' },
  mine: { time: 'brand', status: 'brand' },
  taken: { time: 'faint', status: 'faint' },
  closed: { time: 'faint', status: 'faint' },
} satisfies Record<string, Record<string, TextColor>>;

interface SlotGridProps {
  slots: Slot[];
  run: Run | null;
  onPick(slot: Slot): void;
}

export function SlotGrid({ slots, run, onPick }: SlotGridProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(sheets);
  return (
    <View style={styles.grid}>
      {slots.map((slot) => {
        const look = slot.status === 'free' && isInRun(run, slot) ? 'picked' : slot.status;
        const time = formatClocks(slot);
        const status = t(`reservations.statuses.${slot.status}`);
        const label = t('reservations.slotWithStatus', { time, status });
        const style = [styles.slot, styles[look]];
        const content = (
          <>
            <AppText kind="label" color={COLORS[look].time} centred>
              {time}
            </AppText>
            <AppText kind="meta" color={COLORS[look].status} centred>
              {status}
            </AppText>
          </>
        );
        // Not a disabled control, which would fade the words that say why.
        if (slot.status !== 'free')
          return (
            <View key={slot.start} accessible role="group" aria-label={label} style={style}>
              {content}
            </View>
          );
        return (
          <Tappable
            key={slot.start}
            role="checkbox"
            aria-checked={look === 'picked'}
            aria-label={label}
            style={style}
            onPress={() => {
              haptics.choice();
              onPick(slot);
            }}
          >
            {content}
          </Tappable>
        );
      })}
    </View>
  );
}

const sheets = themed((palette) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: space.sm },
  slot: { width: '48.8%', padding: space.sm, borderRadius: corners.md, borderWidth: 1 },
  free: { borderColor: palette.outline, backgroundColor: palette.card },
  picked: { borderColor: palette.brandFill, backgroundColor: palette.brandFill },
  mine: { borderColor: palette.brand, backgroundColor: palette.brandTint },
  taken: { borderColor: palette.divider, backgroundColor: palette.sunken },
  closed: { borderColor: palette.divider, backgroundColor: palette.sunken },
}));
