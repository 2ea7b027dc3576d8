import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { corners } from '@/constants/theme';
import type { DayState } from '@/lib/parking/days';
import { usePalette } from '@/lib/theme';

const ACCENTS = {
  available: 'success',
  partlyLent: 'success',
  lent: 'warning',
  notOffered: undefined,
} as const;

/** A day's number, tinted by whether the spot can be had. A mark under it says the same without colour. */
export function DayCell({ label, state }: { label: string; state: DayState }): ReactNode {
  const palette = usePalette();
  const accent = ACCENTS[state];
  return (
    <View style={[styles.cell, accent && { backgroundColor: palette[`${accent}Tint`] }]}>
      <AppText
        kind="chip"
        color={accent ?? 'faint'}
        maxFontSizeMultiplier={1.3}
        style={state === 'lent' && styles.struck}
      >
        {label}
      </AppText>
      <View style={styles.marks}>
        {accent === 'success' && <View style={[styles.dot, { backgroundColor: palette.success }]} />}
        {state === 'partlyLent' && <View style={[styles.dot, { backgroundColor: palette.warning }]} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingTop: 7,
    paddingBottom: 4,
    borderRadius: corners.sm,
  },
  struck: { textDecorationLine: 'line-through' },
  marks: { flexDirection: 'row', gap: 2, height: 4, marginTop: 1 },
  dot: { width: 4, height: 4, borderRadius: corners.pill },
});
