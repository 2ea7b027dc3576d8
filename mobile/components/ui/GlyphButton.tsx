import type { ReactNode } from 'react';
import { View } from 'react-native';
import { corners, type Ink } from '@/constants/theme';
import { themed, useStyles } from '@/lib/theme';
import { Glyph, type GlyphShape } from './Glyph';
import { CountPill } from './Tag';
import { Tappable, type TappableProps } from './Tappable';

const INKS = {
  bare: 'second',
  brand: 'brand',
  sunken: 'main',
  filled: 'onBrand',
  overPhoto: 'onBrand',
} satisfies Record<string, Ink>;

interface GlyphButtonProps extends Omit<TappableProps, 'children'> {
  glyph: GlyphShape;
  label: string;
  look?: keyof typeof INKS;
  size?: number;
  count?: number;
}

export function GlyphButton({
  glyph,
  label,
  look = 'bare',
  size = 20,
  count = 0,
  style,
  ...tappable
}: GlyphButtonProps): ReactNode {
  const styles = useStyles(sheets);
  return (
    <Tappable aria-label={label} style={[styles.target, style]} {...tappable}>
      <View style={[styles.disc, styles[look]]}>
        <Glyph shape={glyph} size={size} ink={INKS[look]} />
      </View>
      <View style={styles.count}>
        <CountPill count={count} />
      </View>
    </Tappable>
  );
}

const sheets = themed((hues) => ({
  target: { alignItems: 'center' },
  disc: { padding: 9, borderRadius: corners.pill },
  bare: {},
  brand: {},
  sunken: { backgroundColor: hues.sunken },
  filled: { backgroundColor: hues.brandFill },
  overPhoto: { backgroundColor: hues.scrim, padding: 6 },
  count: { position: 'absolute', top: -1, right: -3 },
}));
