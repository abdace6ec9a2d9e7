import type { AccentName } from '@/lib/catalog/tool';

export type ColorScheme = 'light' | 'dark';

export const PALETTES = {
  light: {
    background: '#F0F4F8',
    surface: '#FFFFFF',
    card: '#FFFFFF',
    inputBackground: '#F8FAFC',
    border: 'rgba(0, 0, 0, 0.1)',
    text: '#0B1120',
    secondaryText: '#5B6B82',
    error: '#B91C1C',
    errorContainer: '#FEF2F2',
    onPrimary: '#FFFFFF',
    backdrop: 'rgba(11, 17, 32, 0.5)',
  },
  dark: {
    background: '#0B1120',
    surface: '#131D35',
    card: '#1A2540',
    inputBackground: '#0F1829',
    border: 'rgba(255, 255, 255, 0.1)',
    text: '#F0F4FF',
    secondaryText: '#94A3B8',
    error: '#F87171',
    errorContainer: '#2E0A0A',
    onPrimary: '#0B1120',
    backdrop: 'rgba(0, 0, 0, 0.7)',
  },
};

/** An accent's gradient runs from `gradientStart` to `light` in both color schemes. */
export const ACCENTS: Record<AccentName, Record<ColorScheme | 'gradientStart', string>> = {
  indigo: { light: '#4F46E5', dark: '#A5B4FC', gradientStart: '#1E1B4B' },
  blue: { light: '#1D4ED8', dark: '#93C5FD', gradientStart: '#0F172A' },
  cyan: { light: '#0E7490', dark: '#67E8F9', gradientStart: '#083344' },
  teal: { light: '#0F766E', dark: '#5EEAD4', gradientStart: '#042F2E' },
  green: { light: '#047857', dark: '#6EE7B7', gradientStart: '#022C22' },
  amber: { light: '#A14A08', dark: '#FCD34D', gradientStart: '#451A03' },
  orange: { light: '#B93C0B', dark: '#FDBA74', gradientStart: '#431407' },
  rose: { light: '#BE123C', dark: '#FDA4AF', gradientStart: '#4C0519' },
  fuchsia: { light: '#A21CAF', dark: '#F0ABFC', gradientStart: '#4A044E' },
  violet: { light: '#6D28D9', dark: '#C4B5FD', gradientStart: '#2E1065' },
};

export const APP_ACCENT: AccentName = 'indigo';
export const CALCULATOR_ACCENT: AccentName = 'blue';

/** Colors on an accent gradient. Tiles darken it, so white text keeps a contrast of 4.5. */
export const ON_GRADIENT = {
  text: '#FFFFFF',
  tile: 'rgba(0, 0, 0, 0.16)',
  border: 'rgba(255, 255, 255, 0.24)',
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 };

export const RADII = { sm: 8, md: 12, lg: 16, xl: 24, pill: 999 };

/** A weight is selected by family: with `fontWeight`, Android falls back to the system font. */
export const FONTS = {
  regular: 'SpaceGrotesk_400Regular',
  medium: 'SpaceGrotesk_500Medium',
  semiBold: 'SpaceGrotesk_600SemiBold',
  bold: 'SpaceGrotesk_700Bold',
};

/** The system's monospace family, as an argument for `Platform.select`. */
export const MONOSPACE_FONTS = { ios: 'Menlo', default: 'monospace' };

export const TOUCH_TARGET_SIZE = 48;
export const MAX_CONTENT_WIDTH = 860;
export const BREAKPOINTS = { medium: 768, large: 1024 };
