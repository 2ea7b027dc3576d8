import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { corners, space, type Accent } from '@/constants/theme';
import { directionMark, isolate } from '@/lib/i18n/locale';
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
  /** Untinted, so that it does not compete with an announcement. */
  quiet?: boolean;
  onPress(): void;
}

/** A compact tinted row that leads somewhere. */
export function Strip({ icon, accent, text, lead, quiet, onPress }: StripProps): ReactNode {
  const palette = usePalette();
  const backgroundColor = quiet ? palette.card : palette[`${accent}Tint`];
  const mark = directionMark(text);
  return (
    <Tappable
      onPress={onPress}
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.sm,
        paddingHorizontal: space.md,
        paddingVertical: 3,
        borderRadius: corners.md,
        borderWidth: 1,
        borderColor: quiet ? palette.divider : backgroundColor,
        backgroundColor,
      }}
    >
      <AppIcon shape={icon} size={18} color={accent} />
      <AppText kind="fact" numberOfLines={2} grow>
        {lead ? (
          <AppText
            kind="chip"
            color={accent}
            style={{ fontWeight: '700' }}
          >{`${mark}${isolate(lead)} ${mark}`}</AppText>
        ) : null}
        {text}
      </AppText>
      <AppIcon shape={ChevronRight} size={16} color={accent} />
    </Tappable>
  );
}
