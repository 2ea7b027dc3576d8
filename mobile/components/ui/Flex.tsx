import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { space, type Gap } from '@/constants/theme';

interface FlexProps extends ViewProps {
  gap?: Gap;
  padding?: Gap;
  align?: ViewStyle['alignItems'];
  grow?: boolean;
}

export function Column({ gap, padding, align, grow, style, ...view }: FlexProps): ReactNode {
  const layout = { gap: gap && space[gap], padding: padding && space[padding], alignItems: align };
  return <View style={[layout, grow && { flex: 1, minWidth: 0 }, style]} {...view} />;
}

export function Row({
  gap = 'sm',
  align = 'center',
  wrap,
  style,
  ...flex
}: FlexProps & { wrap?: boolean }): ReactNode {
  return (
    <Column
      gap={gap}
      align={align}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
      {...flex}
    />
  );
}
