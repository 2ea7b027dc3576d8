import type { TextStyle } from 'react-native';

export const lightColors = {
  brandFill: '#5f09fe',
  onBrand: '#ffffff',
  brand: '#5f09fe',
  brandTint: '#f3edff',
  mentionTint: '#e4d7ff',
  screen: '#fafafb',
  card: '#ffffff',
  sunken: '#f5f5f7',
  main: '#0f0f14',
  second: '#4a4a55',
  faint: '#6c6c7b',
  divider: '#e7e7ec',
  outline: '#8c8ca4',
  success: '#12823b',
  successTint: '#ecfdf3',
  warning: '#92400e',
  warningTint: '#fff7ed',
  danger: '#da2323',
  dangerTint: '#fef2f2',
  info: '#0e66f4',
  infoTint: '#eef4ff',
  coral: '#c04814',
  coralTint: '#fdf0e8',
  scrim: 'rgba(15, 15, 20, 0.6)',
  black: '#000000',
  white: '#ffffff',
};

export type ThemeColors = typeof lightColors;

export const darkColors: ThemeColors = {
  ...lightColors,
  brandFill: '#813dfe',
  brand: '#9f6cfe',
  brandTint: '#1c0547',
  mentionTint: '#3d1a86',
  screen: '#0f1115',
  card: '#1a1d24',
  sunken: '#15171d',
  main: '#f1f3f7',
  second: '#a0a8b8',
  faint: '#838a97',
  divider: '#2a2e38',
  outline: '#5f687e',
  success: '#34d399',
  successTint: '#052e16',
  warning: '#fbbf24',
  warningTint: '#292108',
  danger: '#f87171',
  dangerTint: '#2d0d0d',
  info: '#60a5fa',
  infoTint: '#0d1f3c',
  coral: '#ee8b60',
  coralTint: '#2d1a0e',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

/** A colour that has a tint to stand on. */
export type Accent = 'brand' | 'success' | 'warning' | 'danger' | 'info' | 'coral';
/** A colour for text and icons. */
export type TextColor = Accent | 'main' | 'second' | 'faint' | 'onBrand';

/** Runs corner to corner. Keep text off its coral end. */
export const brandGradient = ['#3a0699', '#5f09fe', '#ee8b60'] as const;

/** Each person has one, by their id. White text reads on all of them, in both themes. */
export const avatarHues = [
  '#6d28d9',
  '#be185d',
  '#b45309',
  '#0f766e',
  '#1d4ed8',
  '#a21caf',
  '#b91c1c',
  '#4d7c0f',
  '#0369a1',
  '#c2410c',
  '#15803d',
  '#4338ca',
] as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Gap = keyof typeof space;

export const corners = { xs: 6, sm: 10, md: 12, lg: 16, xl: 20, xxl: 24, pill: 999 } as const;

export const TOUCH_TARGET = 44;
/** In a wide window the app is a centred column. */
export const COLUMN_WIDTH = 560;

export const faintShadow = { boxShadow: '0 1px 3px rgba(15, 15, 20, 0.06)' } as const;
export const floatingShadow = { boxShadow: '0 4px 14px rgba(15, 15, 20, 0.2)' } as const;

export const typeScale = {
  hero: { fontSize: 28, lineHeight: 34, fontWeight: '800', letterSpacing: -0.4 },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '700', letterSpacing: -0.3 },
  lead: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.3 },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  header: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  input: { fontSize: 16, lineHeight: 22 },
  body: { fontSize: 15, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 20 },
  chip: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
  fact: { fontSize: 13, lineHeight: 18 },
  meta: { fontSize: 12, lineHeight: 16 },
  tag: { fontSize: 11, lineHeight: 16, fontWeight: '600' },
  overline: {
    fontSize: 11,
    lineHeight: 16,
    fontWeight: '600',
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;
