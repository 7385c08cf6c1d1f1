import { StyleSheet, type TextStyle } from 'react-native';

export const colors = {
  surfaceSunken: '#031922',
  background: '#05222F',
  surfaceLow: '#072C3C',
  surface: '#0A3649',
  surfaceRaised: '#0A455E',
  border: '#0D465E',
  borderStrong: '#0D5A73',
  accent: '#33BABA',
  accentSubtle: '#0C4650',
  successSubtle: '#0E403C',
  buttonLight: '#DEDEDE',
  chartMuted: '#56899C',
  // Translucent, so that it shows on every surface.
  skeleton: '#19AEEB40',
  scrimSheet: '#010B1099',
  scrimDialog: '#010B1066',
  transparent: 'transparent',

  textPrimary: '#F4F8F9',
  textSecondary: '#B9CDD4',
  textMuted: '#93B1BC',
  textInverse: '#05222F',
  accentText: '#7BC4C4',
  success: '#4EC291',
  warning: '#D1A44C',
  danger: '#FF7979',
  dangerOnRaised: '#FF9494',
} as const;

export type ColorName = keyof typeof colors;

export const avatarPalette = ['#1B6C7A', '#66528C', '#3A5F96', '#7D5F2C', '#8A5055', '#2C6E58'];

export const fontWeights = { regular: '400', medium: '500', semibold: '600', bold: '700' } as const;

export const typography = {
  display: { fontSize: 32, lineHeight: 38, fontWeight: '700', letterSpacing: -0.8 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.4 },
  headline: { fontSize: 17, lineHeight: 22, fontWeight: '600', letterSpacing: -0.2 },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400', letterSpacing: -0.1 },
  bodyMedium: { fontSize: 15, lineHeight: 21, fontWeight: '500', letterSpacing: -0.1 },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: '600', letterSpacing: -0.1 },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  micro: { fontSize: 11, lineHeight: 14, fontWeight: '500' },
} as const satisfies Record<string, TextStyle>;

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { sm: 5, md: 8, lg: 10, xl: 12, full: 999 } as const;

export const sizes = {
  minTouchTarget: 44,
  control: 48,
  header: 60,
  floatingButtonClearance: 84,
} as const;

export const motion = {
  durationFast: 100,
  durationMedium: 180,
  durationSlow: 260,
  longPressDelay: 350,
} as const;

export const MAX_FONT_SCALE = 2;
export const LARGE_FONT_SCALE = 1.5;
/** Text in a bar that never scrolls away stops here, as in the platforms' own bars. */
export const MAX_BAR_FONT_SCALE = 1.4;

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  center: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  spreadRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  fieldRow: { flexDirection: 'row', gap: spacing.sm },
  stack: { gap: spacing.sm },
  screenContent: { padding: spacing.lg, gap: spacing.lg },
  pressed: { opacity: 0.7 },
});
