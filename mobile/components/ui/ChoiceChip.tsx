import type { ReactNode } from 'react';
import { View } from 'react-native';
import { corners, space } from '@/constants/theme';
import { feel } from '@/lib/device/touch';
import { themed, useStyles } from '@/lib/theme';
import { Glyph, type GlyphShape } from './Glyph';
import { Tappable } from './Tappable';
import { Words } from './Words';

interface ChoiceChipProps {
  label: string;
  chosen?: boolean;
  onPress(): unknown;
  /** `radio` where a choice replaces another, and `button` where nothing stays chosen. */
  role?: 'radio' | 'checkbox' | 'button';
  glyph?: GlyphShape;
}

export function ChoiceChip({
  label,
  chosen = false,
  onPress,
  role = 'radio',
  glyph,
}: ChoiceChipProps): ReactNode {
  const styles = useStyles(sheets);
  const ink = chosen ? 'onBrand' : 'second';
  return (
    <Tappable
      role={role}
      aria-checked={role === 'button' ? undefined : chosen}
      style={styles.target}
      onPress={() => {
        feel.choice();
        onPress();
      }}
    >
      <View style={[styles.chip, chosen && styles.chosen]}>
        {glyph && <Glyph shape={glyph} size={14} ink={ink} />}
        <Words kind="chip" ink={ink}>
          {label}
        </Words>
      </View>
    </Tappable>
  );
}

/** Wrapping chips. Their tap targets already keep the rows apart. */
export function ChipGroup({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View role="group" aria-label={label} style={useStyles(sheets).group}>
      {children}
    </View>
  );
}

const sheets = themed((hues) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  target: { maxWidth: '100%', paddingVertical: 3 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.lg,
    paddingVertical: 7,
    borderRadius: corners.pill,
    borderWidth: 1,
    borderColor: hues.divider,
    backgroundColor: hues.card,
  },
  chosen: { borderColor: hues.brandFill, backgroundColor: hues.brandFill },
}));
