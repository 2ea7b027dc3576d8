import type { ReactNode } from 'react';
import { View } from 'react-native';
import { corners, space, type Accent } from '@/constants/theme';
import { themed, usePalette, useStyles } from '@/lib/theme';
import { Glyph, type GlyphShape } from './Glyph';
import { Words } from './Words';

interface TagProps {
  label: string;
  /** Grey without one. */
  accent?: Accent;
  glyph?: GlyphShape;
}

export function Tag({ label, accent, glyph }: TagProps): ReactNode {
  const styles = useStyles(sheets);
  const backgroundColor = usePalette()[accent ? (`${accent}Tint` as const) : 'sunken'];
  return (
    <View style={[styles.tag, { backgroundColor }]}>
      {glyph && <Glyph shape={glyph} size={12} ink={accent} />}
      <Words kind="tag" ink={accent ?? 'second'}>
        {label}
      </Words>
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
      <Words kind="tag" ink="onBrand" centred maxFontSizeMultiplier={1.3}>
        {count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
      </Words>
    </View>
  );
}

const sheets = themed((hues) => ({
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
    backgroundColor: hues.brandFill,
  },
}));
