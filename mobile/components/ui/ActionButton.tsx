import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { corners, space, type TextColor } from '@/constants/theme';
import { themed, usePalette, useStyles } from '@/lib/theme';
import { AppIcon, type IconShape } from './AppIcon';
import { Tappable, type TappableProps } from './Tappable';
import { AppText } from './AppText';

const COLORS = { filled: 'onBrand', outlined: 'brand', quiet: 'brand', danger: 'danger' } satisfies Record<
  string,
  TextColor
>;

interface ActionButtonProps extends Omit<TappableProps, 'children'> {
  label: string;
  look?: keyof typeof COLORS;
  icon?: IconShape;
  compact?: boolean;
  /** Shares its row with other buttons. */
  grow?: boolean;
  busy?: boolean;
}

export function ActionButton({
  label,
  look = 'filled',
  icon,
  compact,
  grow,
  busy,
  disabled,
  style,
  ...tappable
}: ActionButtonProps): ReactNode {
  const styles = useStyles(sheets);
  const color = COLORS[look];
  const palette = usePalette();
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
        <ActivityIndicator aria-hidden color={palette[color]} />
      ) : (
        icon && <AppIcon shape={icon} size={18} color={color} />
      )}
      <AppText kind={compact ? 'label' : 'strong'} color={color} centred>
        {label}
      </AppText>
    </Tappable>
  );
}

const sheets = themed((palette) => ({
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
  filled: { backgroundColor: palette.brandFill },
  outlined: { borderWidth: 1.5, borderColor: palette.brand },
  quiet: {},
  danger: { borderWidth: 1.5, borderColor: palette.danger },
}));
