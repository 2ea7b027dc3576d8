import type { ReactNode } from 'react';
import { Platform, View, type TextStyle, type ViewProps } from 'react-native';
import { isRightToLeft } from '@/lib/i18n/locale';

/** Sets what `start` and `end` mean inside it. A browser takes that from an attribute, and a phone from a style. */
export function Direction({ dir, style, ...view }: ViewProps & { dir: 'ltr' | 'rtl' }): ReactNode {
  return Platform.OS === 'web' ? (
    <View {...view} {...{ dir }} style={style} />
  ) : (
    <View {...view} style={[style, { direction: dir }]} />
  );
}

/** Aligns text with the layout, whatever its own script. A phone mirrors `left` and `right` itself. */
export function alignText(side: 'start' | 'end'): TextStyle {
  const isMirrored = Platform.OS === 'web' && isRightToLeft();
  return { textAlign: (side === 'start') === isMirrored ? 'right' : 'left' };
}

/** Unlike text, an input is aligned by the true side on every platform. */
export const alignInput = (): TextStyle | false => isRightToLeft() && { textAlign: 'right' };
