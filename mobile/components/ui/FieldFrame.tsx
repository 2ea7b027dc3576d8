import type { ReactNode } from 'react';
import { corners, space, typeScale } from '@/constants/theme';
import { themed } from '@/lib/theme';
import { Column } from './Flex';
import { AppText } from './AppText';

export interface FieldFrameProps {
  label?: string;
  hint?: string;
  error?: string;
  /** Shares a wrapping row with another field, for as long as both fit whole. */
  grow?: boolean;
}

/** A field's label above it, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  error,
  grow,
  children,
}: FieldFrameProps & { children: ReactNode }): ReactNode {
  return (
    <Column gap="xs" style={grow && { flexGrow: 1, maxWidth: '100%' }}>
      {label ? <AppText kind="label">{label}</AppText> : null}
      {children}
      {error || hint ? (
        <AppText kind="fact" color={error ? 'danger' : 'faint'} role={error ? 'alert' : undefined}>
          {error ?? hint}
        </AppText>
      ) : null}
    </Column>
  );
}

/** The sunken box of every kind of input. */
export const fieldSheets = themed((palette) => ({
  box: {
    minHeight: 48,
    borderRadius: corners.md,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.sunken,
  },
  text: { ...typeScale.input, color: palette.main, paddingHorizontal: 14, paddingVertical: space.md },
  tall: { minHeight: 112, textAlignVertical: 'top' },
  wrong: { borderColor: palette.danger },
}));
