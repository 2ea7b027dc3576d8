import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';
import { space, type Gap } from '@/constants/theme';
import { styleFor } from '@/lib/theme';

interface FlexProps extends ViewProps {
  gap?: Gap;
  padding?: Gap;
  align?: ViewStyle['alignItems'];
  grow?: boolean;
}

function flexView(
  { gap, padding, align, grow, style, ...view }: FlexProps,
  flow?: StyleProp<ViewStyle>,
): ReactNode {
  return (
    <View
      style={[
        flow,
        gap && withGap(gap),
        padding && padded(padding),
        align && aligned(align),
        grow && styles.grow,
        style,
      ]}
      {...view}
    />
  );
}

export function Column(flex: FlexProps): ReactNode {
  return flexView(flex);
}

export function Row({
  gap = 'sm',
  align = 'center',
  wrap,
  ...flex
}: FlexProps & { wrap?: boolean }): ReactNode {
  return flexView({ gap, align, ...flex }, wrap ? styles.wrappingRow : styles.row);
}

const withGap = styleFor((gap: Gap) => ({ gap: space[gap] }));
const padded = styleFor((gap: Gap) => ({ padding: space[gap] }));
const aligned = styleFor((alignItems: FlexProps['align']) => ({ alignItems }));
const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap' },
  grow: { flex: 1, minWidth: 0 },
});
