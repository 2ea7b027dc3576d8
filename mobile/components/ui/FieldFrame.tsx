import type { ReactNode } from 'react';
import { corners, space, typeScale } from '@/constants/theme';
import { themed } from '@/lib/theme';
import { Column } from './Flex';
import { Words } from './Words';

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
      {label ? <Words kind="label">{label}</Words> : null}
      {children}
      {error || hint ? (
        <Words kind="fact" ink={error ? 'danger' : 'faint'} role={error ? 'alert' : undefined}>
          {error ?? hint}
        </Words>
      ) : null}
    </Column>
  );
}

/** The sunken box of every kind of input. */
export const fieldSheets = themed((hues) => ({
  box: {
    minHeight: 48,
    borderRadius: corners.md,
    borderWidth: 1,
    borderColor: hues.outline,
    backgroundColor: hues.sunken,
  },
  text: { ...typeScale.input, color: hues.main, paddingHorizontal: 14, paddingVertical: space.md },
  tall: { minHeight: 112, textAlignVertical: 'top' },
  wrong: { borderColor: hues.danger },
}));
