import type { ReactNode } from 'react';
import { corners, space } from '@/constants/theme';
import { themed, useStyles } from '@/lib/theme';
import { Column } from './Flex';
import { Tappable, type TappableProps } from './Tappable';
import { AppText } from './AppText';

interface OptionCardProps extends Pick<TappableProps, 'onPress' | 'role' | 'disabled'> {
  label: string;
  hint?: string;
  leading?: ReactNode;
  /** Give it with the role of a radio or a checkbox. */
  chosen?: boolean;
}

export function OptionCard({ label, hint, leading, chosen, ...tappable }: OptionCardProps): ReactNode {
  const styles = useStyles(sheets);
  return (
    <Tappable aria-checked={chosen} style={[styles.card, chosen && styles.chosen]} {...tappable}>
      {leading}
      <Column grow>
        <AppText kind="strong">{label}</AppText>
        {hint ? (
          <AppText kind="fact" color="second">
            {hint}
          </AppText>
        ) : null}
      </Column>
    </Tappable>
  );
}

const sheets = themed((palette) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    minHeight: 64,
    borderRadius: corners.xxl,
    borderWidth: 1.5,
    borderColor: palette.divider,
    backgroundColor: palette.card,
  },
  chosen: { borderColor: palette.brand, backgroundColor: palette.brandTint },
}));
