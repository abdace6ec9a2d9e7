import Color from 'color';

import type { AccentName } from '@/lib/catalog/tool';

import { ACCENTS, PALETTES, type ColorScheme } from './theme';

const TINT_RATIO = { light: 0.11, dark: 0.28 };

/** Returns the colors of `colorScheme` with the accent as the primary color. */
export function createAccentPalette(colorScheme: ColorScheme, accentName: AccentName) {
  const palette = PALETTES[colorScheme];
  const accent = ACCENTS[accentName];
  return {
    ...palette,
    primary: accent[colorScheme],
    primaryContainer: Color(palette.card).mix(Color(accent.light), TINT_RATIO[colorScheme]).hex(),
  };
}

export type AccentPalette = ReturnType<typeof createAccentPalette>;
