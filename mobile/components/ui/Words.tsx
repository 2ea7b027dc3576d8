import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { typeScale, type Ink } from '@/constants/theme';
import { usePalette } from '@/lib/theme';

export type WordsKind = keyof typeof typeScale;

interface WordsProps extends TextProps {
  kind?: WordsKind;
  ink?: Ink;
  centred?: boolean;
  /** Takes the rest of its row, and wraps inside it. */
  grow?: boolean;
}

const HEADINGS: WordsKind[] = ['hero', 'title', 'section', 'header', 'overline'];

export function Words({ kind = 'body', ink = 'main', centred, grow, style, ...text }: WordsProps): ReactNode {
  const color = usePalette()[ink];
  return (
    <Text
      role={HEADINGS.includes(kind) ? 'heading' : undefined}
      maxFontSizeMultiplier={2}
      style={[
        typeScale[kind],
        { color, flexShrink: 1, minWidth: 0, maxWidth: '100%' },
        centred && { textAlign: 'center' },
        grow && { flex: 1 },
        style,
      ]}
      {...text}
    />
  );
}
