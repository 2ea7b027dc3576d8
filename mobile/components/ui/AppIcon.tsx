import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { TextColor } from '@/constants/theme';
import { isRightToLeft } from '@/lib/i18n/locale';
import { usePalette } from '@/lib/theme';

/** Import each singly, as `lucide-react-native/icons/house`. The whole set is megabytes. */
export type IconShape = LucideIcon;

interface AppIconProps {
  shape: IconShape;
  size?: number;
  color?: TextColor;
  filled?: boolean;
}

/** Icons that point along the line of reading, by their names in Lucide. */
const DIRECTIONAL = /(Left|Right)$|^(Send|Reply|Log(In|Out)|Undo|Redo|List)/;
const MIRRORED = { transform: [{ scaleX: -1 }] };

export function AppIcon({ shape: Shape, size = 20, color = 'second', filled }: AppIconProps): ReactNode {
  const value = usePalette()[color];
  return (
    <View aria-hidden style={isRightToLeft() && DIRECTIONAL.test(Shape.displayName ?? '') && MIRRORED}>
      <Shape size={size} color={value} fill={filled ? value : 'none'} />
    </View>
  );
}
