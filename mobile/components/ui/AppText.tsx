import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { typeScale, type TextColor } from '@/constants/theme';
import { isRightToLeft } from '@/lib/i18n/locale';
import { styleFor, usePalette } from '@/lib/theme';
import { alignText } from './Direction';

export type TextKind = keyof typeof typeScale;

interface AppTextProps extends TextProps {
  kind?: TextKind;
  color?: TextColor;
  centred?: boolean;
  /** Takes the rest of its row, and wraps inside it. */
  grow?: boolean;
}

const HEADINGS: TextKind[] = ['hero', 'title', 'section', 'header', 'overline'];

export function AppText({
  kind = 'body',
  color = 'main',
  centred,
  grow,
  style,
  ...text
}: AppTextProps): ReactNode {
  const value = usePalette()[color];
  return (
    <Text
      role={HEADINGS.includes(kind) ? 'heading' : undefined}
      maxFontSizeMultiplier={2}
      style={[
        ofKind(kind),
        inColor(value),
        // Spacing would break the joins between Arabic letters.
        isRightToLeft() && [alignText('start'), { letterSpacing: 0 }],
        centred && styles.centred,
        grow && styles.grow,
        style,
      ]}
      {...text}
    />
  );
}

const ofKind = styleFor((kind: TextKind) => ({
  ...typeScale[kind],
  flexShrink: 1,
  minWidth: 0,
  maxWidth: '100%',
}));
const inColor = styleFor((color: string) => ({ color }));
const styles = StyleSheet.create({ centred: { textAlign: 'center' }, grow: { flex: 1 } });
