import type { ReactNode } from 'react';
import { View } from 'react-native';
import { corners, space, type Accent } from '@/constants/theme';
import { themed, usePalette, useStyles } from '@/lib/theme';
import { AppIcon, type IconShape } from './AppIcon';
import { AppText } from './AppText';

interface TagProps {
  label: string;
  /** Grey without one. */
  accent?: Accent;
  icon?: IconShape;
}

export function Tag({ label, accent, icon }: TagProps): ReactNode {
  const styles = useStyles(sheets);
  const backgroundColor = usePalette()[accent ? (`${accent}Tint` as const) : 'sunken'];
  return (
    <View style={[styles.tag, { backgroundColor }]}>
      {icon && <AppIcon shape={icon} size={12} color={accent} />}
      <AppText kind="tag" color={accent ?? 'second'}>
        {label}
      </AppText>
    </View>
  );
}

const MOST_SHOWN = 99;

/** Nothing at zero. */
export function CountPill({ count }: { count: number }): ReactNode {
  const styles = useStyles(sheets);
  if (count === 0) return null;
  return (
    <View style={styles.count}>
      <AppText kind="tag" color="onBrand" centred maxFontSizeMultiplier={1.3}>
        {count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
      </AppText>
    </View>
  );
}

const sheets = themed((palette) => ({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: corners.pill,
  },
  count: {
    minWidth: 18,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: corners.pill,
    backgroundColor: palette.brandFill,
  },
}));
