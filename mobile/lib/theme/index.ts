import { StyleSheet } from 'react-native';
import { lightColors, darkColors, type ThemeColors } from '@/constants/theme';
import { useAppearance } from '@/lib/stores/appearance.store';

export function useIsDark(): boolean {
  return useAppearance(({ choice, isSystemDark }) =>
    choice === 'system' ? isSystemDark : choice === 'dark',
  );
}

export function usePalette(): ThemeColors {
  return useIsDark() ? darkColors : lightColors;
}

type Themed<Styles> = Record<'light' | 'dark', Styles>;

/** Builds a style sheet once for each palette. Read it with `useStyles`. */
export function themed<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: ThemeColors) => Styles,
): Themed<Styles> {
  return { light: StyleSheet.create(build(lightColors)), dark: StyleSheet.create(build(darkColors)) };
}

export function useStyles<Styles>(sheets: Themed<Styles>): Styles {
  return sheets[useIsDark() ? 'dark' : 'light'];
}
