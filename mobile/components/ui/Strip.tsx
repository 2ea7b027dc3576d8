import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { corners, space, type Accent } from '@/constants/theme';
import { usePalette } from '@/lib/theme';
import { Glyph, type GlyphShape } from './Glyph';
import { Tappable } from './Tappable';
import { Words } from './Words';

interface StripProps {
  glyph: GlyphShape;
  accent: Accent;
  text: string;
  /** In bold, before the text. */
  lead?: string;
  onPress(): void;
}

/** A compact tinted row that leads somewhere. */
export function Strip({ glyph, accent, text, lead, onPress }: StripProps): ReactNode {
  const backgroundColor = usePalette()[`${accent}Tint`];
  return (
    <Tappable
      onPress={onPress}
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        paddingHorizontal: space.md,
        paddingVertical: space.sm,
        borderRadius: corners.lg,
        backgroundColor,
      }}
    >
      <Glyph shape={glyph} size={18} ink={accent} />
      <Words kind="small" numberOfLines={2} grow>
        {lead ? <Words kind="label" ink={accent}>{`${lead} `}</Words> : null}
        {text}
      </Words>
      <Glyph shape={ChevronRight} size={16} ink={accent} />
    </Tappable>
  );
}
