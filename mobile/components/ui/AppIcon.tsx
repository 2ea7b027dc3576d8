import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { TextColor } from '@/constants/theme';
import { usePalette } from '@/lib/theme';

/** Import each singly, as `lucide-react-native/icons/house`. The whole set is megabytes. */
export type IconShape = LucideIcon;

interface AppIconProps {
  shape: IconShape;
  size?: number;
  color?: TextColor;
  filled?: boolean;
}

export function AppIcon({ shape: Shape, size = 20, color = 'second', filled }: AppIconProps): ReactNode {
  const value = usePalette()[color];
  return (
    <View aria-hidden>
      <Shape size={size} color={value} fill={filled ? value : 'none'} />
    </View>
  );
}
