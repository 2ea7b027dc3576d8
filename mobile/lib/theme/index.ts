import { StyleSheet } from 'react-native';
import { daylight, night, type Hues } from '@/constants/theme';
import { useAppearance } from '@/lib/stores/appearance.store';

export function useIsDark(): boolean {
  return useAppearance(({ choice, isSystemDark }) =>
    choice === 'system' ? isSystemDark : choice === 'dark',
  );
}

export function usePalette(): Hues {
  return useIsDark() ? night : daylight;
}

type Themed<Styles> = Record<'light' | 'dark', Styles>;

/** Builds a style sheet once for each palette. Read it with `useStyles`. */
export function themed<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (hues: Hues) => Styles,
): Themed<Styles> {
  return { light: StyleSheet.create(build(daylight)), dark: StyleSheet.create(build(night)) };
}

export function useStyles<Styles>(sheets: Themed<Styles>): Styles {
  return sheets[useIsDark() ? 'dark' : 'light'];
}
