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

type Themed<Styles> = (palette: ThemeColors) => Styles;

/** Builds a style sheet once for each palette, when it is first needed. Read it with `useStyles`. */
export function themed<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: ThemeColors) => Styles,
): Themed<Styles> {
  const sheets = new Map<ThemeColors, Styles>();
  return (palette) => {
    const sheet = sheets.get(palette) ?? StyleSheet.create(build(palette));
    sheets.set(palette, sheet);
    return sheet;
  };
}

export function useStyles<Styles>(sheets: Themed<Styles>): Styles {
  return sheets(usePalette());
}
