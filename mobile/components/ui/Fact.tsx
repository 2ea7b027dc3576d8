import type { ReactNode } from 'react';
import type { Ink } from '@/constants/theme';
import { Row } from './Flex';
import { Glyph, type GlyphShape } from './Glyph';
import { Words } from './Words';

interface FactProps {
  glyph: GlyphShape;
  text: string;
  ink?: Ink;
}

export function Fact({ glyph, text, ink = 'second' }: FactProps): ReactNode {
  return (
    <Row gap="xs" style={{ maxWidth: '100%' }}>
      <Glyph shape={glyph} size={15} ink={ink} />
      <Words kind="fact" ink={ink}>
        {text}
      </Words>
    </Row>
  );
}
