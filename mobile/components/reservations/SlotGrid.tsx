import type { Slot } from '@estate/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Tappable } from '@/components/ui/Tappable';
import { Words } from '@/components/ui/Words';
import { corners, space, type Ink } from '@/constants/theme';
import { feel } from '@/lib/device/touch';
import { isInRun, type Run } from '@/lib/reservations/picking';
import { formatClocks } from '@/lib/reservations/format';
import { themed, useStyles } from '@/lib/theme';

const INKS = {
  free: { time: 'main', status: 'success' },
  picked: { time: 'onBrand', status: 'onBrand' },
  mine: { time: 'brand', status: 'brand' },
  taken: { time: 'faint', status: 'faint' },
  closed: { time: 'faint', status: 'faint' },
} satisfies Record<string, Record<string, Ink>>;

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
            <Words kind="label" ink={INKS[look].time} centred>
              {time}
            </Words>
            <Words kind="meta" ink={INKS[look].status} centred>
              {status}
            </Words>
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
              feel.choice();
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

const sheets = themed((hues) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: space.sm },
  slot: { width: '48.8%', padding: space.sm, borderRadius: corners.md, borderWidth: 1 },
  free: { borderColor: hues.outline, backgroundColor: hues.card },
  picked: { borderColor: hues.brandFill, backgroundColor: hues.brandFill },
  mine: { borderColor: hues.brand, backgroundColor: hues.brandTint },
  taken: { borderColor: hues.divider, backgroundColor: hues.sunken },
  closed: { borderColor: hues.divider, backgroundColor: hues.sunken },
}));
