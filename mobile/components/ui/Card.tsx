import type { ReactNode } from 'react';
import { Pressable, View, type StyleProp, type ViewStyle } from 'react-native';
import { corners, faintShadow, space } from '@/constants/theme';
import { themed, useStyles } from '@/lib/theme';
import { Tappable } from './Tappable';
import { useSingleTap } from './useSingleTap';

interface CardProps {
  children: ReactNode;
  onPress?(): void;
  /** Set where the card holds controls. A screen reader then reaches those, and one of them must do what a tap on the card does. */
  holdsControls?: boolean;
  /** No padding, for photos and rows that run to the edge. */
  flush?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({ onPress, holdsControls, flush, style, ...view }: CardProps): ReactNode {
  const styles = useStyles(sheets);
  const tap = useSingleTap(() => onPress?.());
  const look = [styles.card, !flush && styles.padded, style];
  if (!onPress) return <View style={look} {...view} />;
  if (holdsControls)
    return <Pressable accessible={false} tabIndex={-1} onPress={tap} style={look} {...view} />;
  return <Tappable onPress={onPress} style={look} {...view} />;
}

const sheets = themed((palette) => ({
  card: {
    borderRadius: corners.xl,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.card,
    overflow: 'hidden',
    ...faintShadow,
  },
  padded: { padding: space.lg, gap: space.md },
}));
