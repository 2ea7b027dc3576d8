import type { ReactNode } from 'react';
import { corners, type Accent } from '@/constants/theme';
import { useSpoken } from '@/lib/device/screen-reader';
import { usePalette } from '@/lib/theme';
import { Column, Row } from './Flex';
import { Glyph, type GlyphShape } from './Glyph';
import { Words } from './Words';

interface CalloutProps {
  text: string;
  accent?: Accent;
  glyph?: GlyphShape;
  /** A button that follows from the text. */
  children?: ReactNode;
}

/** A tinted note. One of danger is announced as it appears. */
export function Callout({ text, accent = 'info', glyph, children }: CalloutProps): ReactNode {
  const backgroundColor = usePalette()[`${accent}Tint`];
  const isFailure = accent === 'danger';
  useSpoken(isFailure && text);
  return (
    <Column gap="sm" padding="md" style={{ backgroundColor, borderRadius: corners.md }}>
      <Row>
        {glyph && <Glyph shape={glyph} size={18} ink={accent} />}
        <Words
          kind="small"
          ink={accent}
          role={isFailure ? 'alert' : undefined}
          aria-live={isFailure ? undefined : 'polite'}
          grow
        >
          {text}
        </Words>
      </Row>
      {children}
    </Column>
  );
}
