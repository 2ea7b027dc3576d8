import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Ink } from '@/constants/theme';
import { usePalette } from '@/lib/theme';

/** Import each singly, as `lucide-react-native/icons/house`. The whole set is megabytes. */
export type GlyphShape = LucideIcon;

interface GlyphProps {
  shape: GlyphShape;
  size?: number;
  ink?: Ink;
  filled?: boolean;
}

export function Glyph({ shape: Shape, size = 20, ink = 'second', filled }: GlyphProps): ReactNode {
  const color = usePalette()[ink];
  return (
    <View aria-hidden>
      <Shape size={size} color={color} fill={filled ? color : 'none'} />
    </View>
  );
}
