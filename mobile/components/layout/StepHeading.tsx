import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column } from '@/components/ui/Flex';
import { AppText } from '@/components/ui/AppText';
import { corners, space } from '@/constants/theme';
import { useTranslation } from '@/lib/i18n';
import { themed, useStyles } from '@/lib/theme';

interface StepHeadingProps {
  step: number;
  steps: number;
  title: string;
  body?: string;
}

export function StepHeading({ step, steps, title, body }: StepHeadingProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(sheets);
  return (
    <Column gap="sm">
      <AppText kind="chip" color="faint">
        {t('common.step', { step, steps })}
      </AppText>
      <View style={styles.track}>
        <View style={[styles.progress, { width: `${(100 * step) / steps}%` }]} />
      </View>
      <AppText kind="title">{title}</AppText>
      {body ? <AppText color="second">{body}</AppText> : null}
    </Column>
  );
}

const sheets = themed((palette) => ({
  track: { marginBottom: space.sm, borderRadius: corners.pill, backgroundColor: palette.divider },
  progress: { height: 6, borderRadius: corners.pill, backgroundColor: palette.brandFill },
}));
