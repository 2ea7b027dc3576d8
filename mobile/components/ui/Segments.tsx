import type { ReactNode } from 'react';
import { View } from 'react-native';
import { corners, faintShadow, space } from '@/constants/theme';
import { haptics } from '@/lib/device/haptics';
import { themed, useStyles } from '@/lib/theme';
import { CountPill } from './Tag';
import { Tappable } from './Tappable';
import { AppText } from './AppText';

export interface Choice<Value> {
  value: Value;
  label: string;
}

interface SegmentsProps<Value> {
  choices: (Choice<Value> & { count?: number })[];
  value: Value;
  onChange(value: Value): void;
}

export function Segments<Value>({ choices, value: chosen, onChange }: SegmentsProps<Value>): ReactNode {
  const styles = useStyles(sheets);
  return (
    <View role="tablist" style={styles.track}>
      {choices.map(({ value, label, count = 0 }) => (
        <Tappable
          key={label}
          role="tab"
          aria-selected={value === chosen}
          style={[styles.segment, value === chosen && styles.chosen]}
          onPress={() => {
            haptics.choice();
            onChange(value);
          }}
        >
          <AppText kind="label" color={value === chosen ? 'brand' : 'second'} centred>
            {label}
          </AppText>
          <CountPill count={count} />
        </Tappable>
      ))}
    </View>
  );
}

const sheets = themed((palette) => ({
  track: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: corners.md,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.sunken,
  },
  segment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.xs,
    borderRadius: corners.sm,
  },
  chosen: { backgroundColor: palette.brandTint, ...faintShadow },
}));
