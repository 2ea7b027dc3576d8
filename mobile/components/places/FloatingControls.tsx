import type { ReactNode } from 'react';
import { Glyph, type GlyphShape } from '@/components/ui/Glyph';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { Tappable } from '@/components/ui/Tappable';
import { Words } from '@/components/ui/Words';
import { corners, floatingShadow, space } from '@/constants/theme';
import { themed, useStyles } from '@/lib/theme';

interface ControlProps {
  glyph: GlyphShape;
  label: string;
  disabled?: boolean;
  onPress(): unknown;
}

export function RoundControl(props: ControlProps): ReactNode {
  return <GlyphButton repeats style={useStyles(sheets).floating} {...props} />;
}

export function FloatingPill({ glyph, label, ...tappable }: ControlProps): ReactNode {
  const styles = useStyles(sheets);
  return (
    <Tappable style={[styles.floating, styles.pill]} {...tappable}>
      <Glyph shape={glyph} size={16} ink="main" />
      <Words kind="label">{label}</Words>
    </Tappable>
  );
}

const sheets = themed((hues) => ({
  floating: {
    alignSelf: 'flex-end',
    borderRadius: corners.pill,
    borderWidth: 1,
    borderColor: hues.divider,
    backgroundColor: hues.card,
    ...floatingShadow,
  },
  pill: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingHorizontal: space.lg },
}));
