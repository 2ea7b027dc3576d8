import { use, type ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TOUCH_TARGET } from '@/constants/theme';
import { Locked } from './Locked';
import { useSingleTap } from './useSingleTap';

export interface TappableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress(): unknown;
  /** For what is meant to be tapped quickly again, such as a stepper. A checkbox or a switch is, by default. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Anything that can be tapped: large enough for a thumb, and it shows that it was pressed. */
export function Tappable({
  role = 'button',
  style,
  onPress,
  disabled,
  repeats = role === 'checkbox' || role === 'switch',
  ...pressable
}: TappableProps): ReactNode {
  const tap = useSingleTap(onPress, repeats);
  const isLocked = use(Locked);
  return (
    <Pressable
      role={role}
      disabled={disabled || isLocked}
      onPress={tap}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...pressable}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
});
