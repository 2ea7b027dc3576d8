import type { ReactNode } from 'react';
import { AppIcon, type IconShape } from '@/components/ui/AppIcon';
import { IconButton } from '@/components/ui/IconButton';
import { Tappable } from '@/components/ui/Tappable';
import { AppText } from '@/components/ui/AppText';
import { corners, floatingShadow, space } from '@/constants/theme';
import { themed, useStyles } from '@/lib/theme';

interface ControlProps {
  icon: IconShape;
  label: string;
  disabled?: boolean;
  onPress(): unknown;
}

export function RoundControl(props: ControlProps): ReactNode {
  return <IconButton repeats style={useStyles(sheets).floating} {...props} />;
}

export function FloatingPill({ icon, label, ...tappable }: ControlProps): ReactNode {
  const styles = useStyles(sheets);
  return (
    <Tappable style={[styles.floating, styles.pill]} {...tappable}>
      <AppIcon shape={icon} size={16} color="main" />
      <AppText kind="label">{label}</AppText>
    </Tappable>
  );
}

const sheets = themed((palette) => ({
  floating: {
    alignSelf: 'flex-end',
    borderRadius: corners.pill,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.card,
    ...floatingShadow,
  },
  pill: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingHorizontal: space.lg },
}));
