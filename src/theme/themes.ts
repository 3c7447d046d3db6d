import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';

type SurfaceStyle = { backgroundColor: string; boxShadow?: string };

export type Theme = {
  isDark: boolean;
  colors: Colors;
  /** `card` rests on the background; `floating` covers scrolling content. */
  surfaces: { card: SurfaceStyle; floating: SurfaceStyle };
};

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: LIGHT_COLORS,
  surfaces: {
    card: {
      backgroundColor: LIGHT_COLORS.surface,
      boxShadow: '0 2px 10px rgba(16, 27, 22, 0.06)',
    },
    floating: {
      backgroundColor: LIGHT_COLORS.surface,
      boxShadow: '0 6px 20px rgba(16, 27, 22, 0.13)',
    },
  },
};

export const DARK_THEME: Theme = {
  isDark: true,
  colors: DARK_COLORS,
  surfaces: {
    card: { backgroundColor: DARK_COLORS.surface },
    floating: {
      backgroundColor: DARK_COLORS.surface,
      boxShadow: `0 0 0 1px ${DARK_COLORS.outlineVariant}, 0 6px 20px rgba(0, 0, 0, 0.5)`,
    },
  },
};
