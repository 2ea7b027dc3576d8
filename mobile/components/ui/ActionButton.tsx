import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { corners, space, type Ink } from '@/constants/theme';
import { themed, usePalette, useStyles } from '@/lib/theme';
import { Glyph, type GlyphShape } from './Glyph';
import { Tappable, type TappableProps } from './Tappable';
import { Words } from './Words';

const INKS = { filled: 'onBrand', outlined: 'brand', quiet: 'brand', danger: 'danger' } satisfies Record<
  string,
  Ink
>;

interface ActionButtonProps extends Omit<TappableProps, 'children'> {
  label: string;
  look?: keyof typeof INKS;
  glyph?: GlyphShape;
  compact?: boolean;
  /** Shares its row with other buttons. */
  grow?: boolean;
  busy?: boolean;
}

export function ActionButton({
  label,
  look = 'filled',
  glyph,
  compact,
  grow,
  busy,
  disabled,
  style,
  ...tappable
}: ActionButtonProps): ReactNode {
  const styles = useStyles(sheets);
  const ink = INKS[look];
  const color = usePalette()[ink];
  return (
    <Tappable
      aria-busy={busy}
      disabled={busy || disabled}
      style={[
        styles.base,
        styles[look],
        !compact && styles.large,
        grow && [styles.grow, label.includes(' ') && styles.wraps],
        style,
      ]}
      {...tappable}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        glyph && <Glyph shape={glyph} size={18} ink={ink} />
      )}
      <Words kind={compact ? 'label' : 'strong'} ink={ink} centred>
        {label}
      </Words>
    </Tappable>
  );
}

const sheets = themed((hues) => ({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: corners.md,
  },
  large: { minHeight: 52 },
  grow: { flexGrow: 1, alignSelf: 'stretch' },
  // With large text, a label of several words gives way, so that a single word is never broken.
  wraps: { flexShrink: 1 },
  filled: { backgroundColor: hues.brandFill },
  outlined: { borderWidth: 1.5, borderColor: hues.brand },
  quiet: {},
  danger: { borderWidth: 1.5, borderColor: hues.danger },
}));
