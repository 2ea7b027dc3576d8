import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Column } from '@/components/ui/Flex';
import { Words } from '@/components/ui/Words';
import { corners, space } from '@/constants/theme';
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
      <Words kind="chip" ink="faint">
        {t('common.step', { step, steps })}
      </Words>
      <View style={styles.track}>
        <View style={[styles.progress, { width: `${(100 * step) / steps}%` }]} />
      </View>
      <Words kind="title">{title}</Words>
      {body ? <Words ink="second">{body}</Words> : null}
    </Column>
  );
}

const sheets = themed((hues) => ({
  track: { marginBottom: space.sm, borderRadius: corners.pill, backgroundColor: hues.divider },
  progress: { height: 6, borderRadius: corners.pill, backgroundColor: hues.brandFill },
}));
