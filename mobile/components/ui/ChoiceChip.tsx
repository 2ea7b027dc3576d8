import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { corners, space } from '@/constants/theme';
import { haptics } from '@/lib/device/haptics';
import { themed, useStyles } from '@/lib/theme';
import { AppIcon, type IconShape } from './AppIcon';
import { Tappable } from './Tappable';
import { AppText } from './AppText';

interface ChoiceChipProps {
  label: string;
  chosen?: boolean;
  onPress(): unknown;
  /** `radio` where a choice replaces another, and `button` where nothing stays chosen. */
  role?: 'radio' | 'checkbox' | 'button';
  icon?: IconShape;
}

export function ChoiceChip({
  label,
  chosen = false,
  onPress,
  role = 'radio',
  icon,
}: ChoiceChipProps): ReactNode {
  const styles = useStyles(sheets);
  const color = chosen ? 'onBrand' : 'second';
  return (
    <Tappable
      role={role}
      aria-checked={role === 'button' ? undefined : chosen}
      style={styles.target}
      onPress={() => {
        haptics.choice();
        onPress();
      }}
    >
      <View style={[styles.chip, chosen && styles.chosen]}>
        {icon && <AppIcon shape={icon} size={14} color={color} />}
        <AppText kind="chip" color={color}>
          {label}
        </AppText>
      </View>
    </Tappable>
  );
}

/** Wrapping chips. Their tap targets already keep the rows apart. */
export function ChipGroup({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View role="group" aria-label={label} style={useStyles(sheets).group}>
      {children}
    </View>
  );
}

/** Chips in one row that scrolls sideways. */
export function ChipStrip({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={label}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={useStyles(sheets).strip}
    >
      {children}
    </ScrollView>
  );
}

const sheets = themed((palette) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  strip: { gap: space.sm, paddingHorizontal: space.lg },
  target: { maxWidth: '100%', paddingVertical: 3 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.lg,
    paddingVertical: 7,
    borderRadius: corners.pill,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.card,
  },
  chosen: { borderColor: palette.brandFill, backgroundColor: palette.brandFill },
}));
