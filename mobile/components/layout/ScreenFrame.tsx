import { createContext, use, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfflineBanner } from '@/components/shared/OfflineBanner';
import { Column } from '@/components/ui/Flex';
import { space } from '@/constants/theme';
import { themed, useStyles } from '@/lib/theme';
import { AboveKeyboard, FieldScroller } from './PlatformRoot';

/** The tab bar keeps its screens off the home bar. */
export const AboveTabBar = createContext(false);

interface ScreenFrameProps {
  header: ReactNode;
  children: ReactNode;
}

/** Keeps a screen clear of the status bar, the home bar and the keyboard. */
export function ScreenFrame({ header, children }: ScreenFrameProps): ReactNode {
  const styles = useStyles(sheets);
  const { top, bottom } = useSafeAreaInsets();
  const homeBar = use(AboveTabBar) ? 0 : bottom;
  return (
    <View style={[styles.frame, { paddingTop: top }]}>
      <AboveKeyboard spare={homeBar}>
        {header}
        <OfflineBanner />
        <View style={styles.content}>{children}</View>
        <View style={{ height: homeBar }} />
      </AboveKeyboard>
    </View>
  );
}

/** A screen's content, with gutters, where it is not a list. */
export function ScrollBody({ children }: { children: ReactNode }): ReactNode {
  return (
    <FieldScroller keyboardShouldPersistTaps="handled" contentContainerStyle={useStyles(sheets).body}>
      {children}
    </FieldScroller>
  );
}

/** Stays at the bottom, above the keyboard. Put it after the body or the list. */
export function StickyBar({ children }: { children: ReactNode }): ReactNode {
  return (
    <Column gap="sm" style={useStyles(sheets).bar}>
      {children}
    </Column>
  );
}

const sheets = themed((palette) => ({
  frame: { flex: 1, backgroundColor: palette.card },
  content: { flex: 1, backgroundColor: palette.screen },
  body: { flexGrow: 1, gap: 20, padding: space.lg },
  bar: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: palette.divider,
    backgroundColor: palette.card,
  },
}));
