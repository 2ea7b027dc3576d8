import { directionOf } from '@estate/contract';
import { QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, DefaultTheme, ThemeProvider as NavigationTheme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { ConfirmHost } from '@/components/shared/ConfirmHost';
import { ToastHost } from '@/components/shared/ToastHost';
import { Direction } from '@/components/ui/Direction';
import { COLUMN_WIDTH } from '@/constants/theme';
import { queryClient } from '@/lib/api/query-client';
import { TranslationProvider } from '@/lib/i18n';
import { currentLanguage } from '@/lib/i18n/locale';
import { PaletteProvider, themed, useIsDark, usePalette, useStyles } from '@/lib/theme';
import { PlatformRoot } from './PlatformRoot';

function ThemedShell({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles(sheets);
  const dark = useIsDark();
  const palette = usePalette();
  const navigationTheme = useMemo(() => {
    const base = dark ? DarkTheme : DefaultTheme;
    return {
      ...base,
      colors: {
        ...base.colors,
        primary: palette.brand,
        background: palette.screen,
        card: palette.card,
        border: palette.divider,
      },
    };
  }, [dark, palette]);

  return (
    <NavigationTheme value={navigationTheme}>
      <Direction dir={directionOf(currentLanguage())} style={styles.root}>
        <PlatformRoot>
          <View style={styles.window}>
            <View style={styles.column}>
              {children}
              <ToastHost />
            </View>
          </View>
          <ConfirmHost />
          <StatusBar style={dark ? 'light' : 'dark'} />
        </PlatformRoot>
      </Direction>
    </NavigationTheme>
  );
}

/** What every screen stands in: the providers, the centred column, and the toasts and dialogs above it. */
export function AppShell({ children }: { children: ReactNode }): ReactNode {
  return (
    <QueryClientProvider client={queryClient}>
      <TranslationProvider>
        <PaletteProvider>
          <ThemedShell>{children}</ThemedShell>
        </PaletteProvider>
      </TranslationProvider>
    </QueryClientProvider>
  );
}

const sheets = themed((palette) => ({
  root: { flex: 1 },
  window: { flex: 1, alignItems: 'center', backgroundColor: palette.sunken },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    backgroundColor: palette.screen,
    boxShadow: `0 0 0 1px ${palette.divider}`,
  },
}));
