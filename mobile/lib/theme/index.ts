import { createContext, createElement, use, type ReactNode } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { lightColors, darkColors, type ThemeColors } from '@/constants/theme';
import { useAppearance } from '@/lib/stores/appearance.store';

const IsDark = createContext(false);

/** Watches the store once, so that each piece of text on screen need not. */
export function PaletteProvider({ children }: { children: ReactNode }): ReactNode {
  const value = useAppearance(({ choice, isSystemDark }) =>
    choice === 'system' ? isSystemDark : choice === 'dark',
  );
  return createElement(IsDark, { value }, children);
}

export const useIsDark = (): boolean => use(IsDark);

export function usePalette(): ThemeColors {
  return useIsDark() ? darkColors : lightColors;
}

function onceEach<Key, Built>(build: (key: Key) => Built): (key: Key) => Built {
  const built = new Map<Key, Built>();
  return (key) => {
    if (!built.has(key)) built.set(key, build(key));
    return built.get(key) as Built;
  };
}

type Themed<Styles> = (palette: ThemeColors) => Styles;

/** Builds a style sheet once for each palette, when it is first needed. Read it with `useStyles`. */
export function themed<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: ThemeColors) => Styles,
): Themed<Styles> {
  return onceEach((palette) => StyleSheet.create(build(palette)));
}

export function useStyles<Styles>(sheets: Themed<Styles>): Styles {
  return sheets(usePalette());
}

/** One registered style for each value of a prop. A browser would work out an inline style on every render. */
export function styleFor<Value, Style extends TextStyle>(
  build: (value: Value) => Style,
): (value: Value) => Style {
  return onceEach((value) => StyleSheet.create({ style: build(value) }).style);
}
