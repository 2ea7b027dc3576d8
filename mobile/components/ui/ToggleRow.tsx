import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { corners, space } from '@/constants/theme';
import { haptics } from '@/lib/device/haptics';
import { themed, useStyles } from '@/lib/theme';
import { Column } from './Flex';
import { Tappable } from './Tappable';
import { AppText } from './AppText';

export interface ToggleRowProps {
  label: string;
  hint?: string;
  /** Draws the eye to the hint. */
  suggested?: boolean;
  value: boolean;
  onChange(value: boolean): unknown;
  style?: StyleProp<ViewStyle>;
}

/** The whole row is the switch. */
export function ToggleRow({ label, hint, suggested, value, onChange, style }: ToggleRowProps): ReactNode {
  const styles = useStyles(sheets);
  return (
    <Tappable
      role="switch"
      aria-checked={value}
      style={[styles.row, style]}
      onPress={() => {
        haptics.choice();
        onChange(!value);
      }}
    >
      <Column grow>
        <AppText>{label}</AppText>
        {hint ? (
          <AppText kind="fact" color={suggested ? 'brand' : 'faint'}>
            {hint}
          </AppText>
        ) : null}
      </Column>
      <View style={[styles.track, value && styles.on]}>
        <View style={styles.knob} />
      </View>
    </Tappable>
  );
}

const sheets = themed((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  track: { width: 48, padding: 3, borderRadius: corners.pill, backgroundColor: palette.outline },
  on: { alignItems: 'flex-end', backgroundColor: palette.brandFill },
  knob: { width: 22, height: 22, borderRadius: corners.pill, backgroundColor: palette.white },
}));
