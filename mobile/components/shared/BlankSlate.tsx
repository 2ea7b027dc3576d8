import type { ReactNode } from 'react';
import { ActionButton } from '@/components/ui/ActionButton';
import { Column } from '@/components/ui/Flex';
import { Glyph, type GlyphShape } from '@/components/ui/Glyph';
import { Words } from '@/components/ui/Words';
import { space } from '@/constants/theme';

export interface BlankSlateProps {
  glyph: GlyphShape;
  title: string;
  body?: string;
  action?: { label: string; onPress(): unknown };
}

export function BlankSlate({ glyph, title, body, action }: BlankSlateProps): ReactNode {
  return (
    <Column gap="md" padding="xxl" align="center" style={{ flexGrow: 1, justifyContent: 'center' }}>
      <Glyph shape={glyph} size={48} ink="faint" />
      <Words kind="header" centred>
        {title}
      </Words>
      {body ? (
        <Words ink="second" centred>
          {body}
        </Words>
      ) : null}
      {action && <ActionButton compact style={{ paddingHorizontal: space.xl }} {...action} />}
    </Column>
  );
}
