import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ChipStrip } from '@/components/ui/ChoiceChip';
import { space } from '@/constants/theme';

/** One row of chips that scrolls through a screen's gutters. Wrapped, times would fill half of a small phone. */
export function ChipRow({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View style={{ marginHorizontal: -space.lg }}>
      <ChipStrip label={label}>{children}</ChipStrip>
    </View>
  );
}
