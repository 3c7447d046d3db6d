import { Platform } from 'react-native';

export const spacing = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  xxxl: 32,
} as const;

export const radius = {
  key: 6,
  tile: 12,
  field: 16,
  card: 20,
  group: 24,
  reviewCard: 28,
  sheet: 32,
  pill: 999,
} as const;

export const sizes = {
  iconSmall: 14,
  iconMedium: 16,
  icon: 20,
  iconLarge: 24,
  checkbox: 26,
  chipSmall: 24,
  chip: 36,
  tile: 36,
  touchTarget: 44,
  control: 52,
  row: 58,
  controlLarge: 64,
  tabBar: 64,
  sidebar: 260,
  detailPane: 380,
  dialog: 460,
  content: 720,
  narrowBreakpoint: 360,
  shortBreakpoint: 700,
  wideBreakpoint: 900,
} as const;

/** Centres content on a wide screen and gives it the screen margin. */
export const contentColumn = {
  width: '100%',
  maxWidth: sizes.content,
  alignSelf: 'center',
  paddingHorizontal: spacing.lg,
} as const;

export const durationsMs = { short: 150, medium: 220, long: 300 } as const;

/** Figtree has no CJK glyphs. Phones fall back to the system font unasked; a browser needs a font list. */
const getFontFamily = (name: string) =>
  Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name;

/** Android ignores `fontWeight` for bundled fonts, so each weight is its own family. */
export const fonts = {
  medium: getFontFamily('Figtree-Medium'),
  semiBold: getFontFamily('Figtree-SemiBold'),
  bold: getFontFamily('Figtree-Bold'),
  extraBold: getFontFamily('Figtree-ExtraBold'),
  monospace: Platform.select({
    ios: 'Menlo',
    android: 'monospace',
    default: 'ui-monospace, Menlo, Consolas, monospace',
  }),
} as const;

/** A browser picks the weight of the CJK fallback font from `fontWeight`, and must not embolden Figtree for it. */
const getFontStyle = (fontFamily: string, fontWeight: '600' | '700' | '800') =>
  Platform.OS === 'web'
    ? { fontFamily, fontWeight, fontSynthesis: 'none' }
    : { fontFamily };

const SEMI_BOLD = getFontStyle(fonts.semiBold, '600');
const BOLD = getFontStyle(fonts.bold, '700');
const EXTRA_BOLD = getFontStyle(fonts.extraBold, '800');

export const typography = {
  display: {
    ...EXTRA_BOLD,
    fontSize: 40,
    lineHeight: 48,
    letterSpacing: -1,
  },
  title: {
    ...EXTRA_BOLD,
    fontSize: 32,
    lineHeight: 38,
    letterSpacing: -0.6,
  },
  heading: {
    ...EXTRA_BOLD,
    fontSize: 24,
    lineHeight: 30,
    letterSpacing: -0.3,
  },
  subheading: { ...BOLD, fontSize: 18, lineHeight: 24 },
  button: { ...BOLD, fontSize: 16, lineHeight: 22 },
  item: { ...SEMI_BOLD, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 23 },
  value: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 20 },
  label: { ...BOLD, fontSize: 14, lineHeight: 18 },
  eyebrow: { ...SEMI_BOLD, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  captionBold: { ...BOLD, fontSize: 13, lineHeight: 18 },
  code: { fontFamily: fonts.monospace, fontSize: 13, lineHeight: 19 },
  tab: { ...BOLD, fontSize: 11, lineHeight: 14 },
} as const;

export type TextVariant = keyof typeof typography;
