import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { corners, space, type Accent } from '@/constants/theme';
import { usePalette } from '@/lib/theme';
import { AppIcon, type IconShape } from './AppIcon';
import { Tappable } from './Tappable';
import { AppText } from './AppText';

interface StripProps {
  icon: IconShape;
  accent: Accent;
  text: string;
  /** In bold, before the text. */
  lead?: string;
  onPress(): void;
}

/** A compact tinted row that leads somewhere. */
export function Strip({ icon, accent, text, lead, onPress }: StripProps): ReactNode {
  const backgroundColor = usePalette()[`${accent}Tint`];
  return (
    <Tappable
      onPress={onPress}
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        paddingHorizontal: space.md,
        paddingVertical: space.xs,
        borderRadius: corners.md,
        backgroundColor,
      }}
    >
      <AppIcon shape={icon} size={18} color={accent} />
      <AppText kind="fact" numberOfLines={2} grow>
        {lead ? (
          <AppText kind="chip" color={accent} style={{ fontWeight: '700' }}>{`${lead} `}</AppText>
        ) : null}
        {text}
      </AppText>
      <AppIcon shape={ChevronRight} size={16} color={accent} />
    </Tappable>
  );
}
