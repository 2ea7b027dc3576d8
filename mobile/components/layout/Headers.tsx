import { router, useFocusEffect, type Href } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useCallback, useState, type ReactNode } from 'react';
import { BackHandler, Platform, useWindowDimensions, View } from 'react-native';
import { Row } from '@/components/ui/Flex';
import { IconButton } from '@/components/ui/IconButton';
import { AppText } from '@/components/ui/AppText';
import { space, TOUCH_TARGET } from '@/constants/theme';
import { useTranslation } from '@/lib/i18n';
import { themed, useStyles } from '@/lib/theme';

/** With no history, as after a link or a reload, Back leads to the screen's list. */
export function goBack(list: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(list);
}

export function TabHeader({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  const styles = useStyles(sheets);
  // An estate's name can be longer than any tab's.
  const isLong = title.length > 14;
  return (
    <Row gap="xs" style={[styles.bar, styles.tab]}>
      <AppText
        kind={isLong ? 'strong' : 'lead'}
        role="heading"
        numberOfLines={isLong ? 2 : 1}
        maxFontSizeMultiplier={1.2}
        grow
      >
        {title}
      </AppText>
      {children}
    </Row>
  );
}

const SHORT_TITLE_WIDTH = 100;

interface StackHeaderProps {
  title: string;
  /** Where Back leads when there is no history. */
  list: string;
  /** Takes over Back, as for the steps of one form. */
  onBack?(): void;
  /** One action. */
  children?: ReactNode;
}

export function StackHeader({ title, list, onBack, children }: StackHeaderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(sheets);
  const [actionWidth, setActionWidth] = useState(TOUCH_TARGET);
  const { width, fontScale } = useWindowDimensions();
  // Beside a wide action, a gap of the same width centres the title.
  const hasRoomToCentre = width - 2 * actionWidth > SHORT_TITLE_WIDTH * fontScale;
  const back = useCallback(() => (onBack ? onBack() : goBack(list)), [onBack, list]);

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const button = BackHandler.addEventListener('hardwareBackPress', () => {
        back();
        return true;
      });
      return () => button.remove();
    }, [back]),
  );

  return (
    <Row style={[styles.bar, styles.stack]}>
      <IconButton icon={ChevronLeft} size={24} look="brand" label={t('common.back')} onPress={back} />
      {hasRoomToCentre && <View style={{ width: Math.max(0, actionWidth - TOUCH_TARGET) }} />}
      <AppText kind="header" numberOfLines={2} centred grow style={styles.title}>
        {title}
      </AppText>
      <View style={styles.action} onLayout={({ nativeEvent }) => setActionWidth(nativeEvent.layout.width)}>
        {children}
      </View>
    </Row>
  );
}

const sheets = themed((palette) => ({
  bar: {
    minHeight: 56,
    paddingHorizontal: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: palette.divider,
  },
  tab: { paddingStart: space.lg, paddingEnd: space.md },
  stack: { gap: 0 },
  title: { paddingHorizontal: space.xs },
  action: { minWidth: TOUCH_TARGET },
}));
