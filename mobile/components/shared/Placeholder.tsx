import { useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Animated, Platform, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { corners, space } from '@/constants/theme';
import { useTranslation } from '@/lib/i18n';
import { themed, useStyles } from '@/lib/theme';

const LINE_WIDTHS = ['45%', '100%', '70%'] as const;

/** Card shapes that pulse while the real ones load, unless motion is reduced. */
export function Placeholder({ inset = true }: { inset?: boolean }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(sheets);
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    const fade = (toValue: number): Animated.CompositeAnimation =>
      Animated.timing(opacity, { toValue, duration: 700, useNativeDriver: Platform.OS !== 'web' });
    const pulse = Animated.loop(Animated.sequence([fade(0.5), fade(1)]));
    let shown = true;
    void AccessibilityInfo.isReduceMotionEnabled().then((reduced) => shown && !reduced && pulse.start());
    return () => {
      shown = false;
      pulse.stop();
    };
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.stack, inset && styles.inset, { opacity }]}
    >
      {[1, 2, 3].map((card) => (
        <Card key={card}>
          {LINE_WIDTHS.map((width) => (
            <View key={width} style={[styles.line, { width }]} />
          ))}
        </Card>
      ))}
    </Animated.View>
  );
}

const sheets = themed((palette) => ({
  stack: { gap: space.md },
  inset: { padding: space.lg },
  line: { height: 16, borderRadius: corners.xs, backgroundColor: palette.divider },
}));
