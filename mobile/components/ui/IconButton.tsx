import type { ReactNode } from 'react';
import { View } from 'react-native';
import { corners, type TextColor } from '@/constants/theme';
import { themed, useStyles } from '@/lib/theme';
import { AppIcon, type IconShape } from './AppIcon';
import { CountPill } from './Tag';
import { Tappable, type TappableProps } from './Tappable';

const COLORS = {
  bare: 'second',
  brand: 'brand',
  sunken: 'main',
  filled: 'onBrand',
  overPhoto: 'onBrand',
} satisfies Record<string, TextColor>;

interface IconButtonProps extends Omit<TappableProps, 'children'> {
  icon: IconShape;
  label: string;
  look?: keyof typeof COLORS;
  size?: number;
  count?: number;
}

export function IconButton({
  icon,
  label,
  look = 'bare',
  size = 20,
  count = 0,
  style,
  ...tappable
}: IconButtonProps): ReactNode {
  const styles = useStyles(sheets);
  return (
    <Tappable aria-label={label} style={[styles.target, style]} {...tappable}>
      <View style={[styles.disc, styles[look]]}>
        <AppIcon shape={icon} size={size} color={COLORS[look]} />
      </View>
      {count > 0 && (
        <View style={styles.count}>
          <CountPill count={count} />
        </View>
      )}
    </Tappable>
  );
}

const sheets = themed((palette) => ({
  target: { alignItems: 'center' },
  disc: { padding: 9, borderRadius: corners.pill },
  bare: {},
  brand: {},
  sunken: { backgroundColor: palette.sunken },
  filled: { backgroundColor: palette.brandFill },
  overPhoto: { backgroundColor: palette.scrim, padding: 6 },
  count: { position: 'absolute', top: -1, end: -3 },
}));
