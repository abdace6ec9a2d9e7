import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

import type { AccentName } from '@/lib/catalog/tool';

import { createAccentPalette } from './accentPalette';
import { ACCENTS, FONTS, PALETTES, type ColorScheme } from './theme';

function getFontFamily(variantName: string): string {
  return /^(title|label|headline)/.test(variantName) ? FONTS.semiBold : FONTS.regular;
}

const fonts = configureFonts({
  config: Object.fromEntries(
    Object.entries(MD3LightTheme.fonts).map(([variantName, variant]) => [
      variantName,
      {
        ...variant,
        fontFamily: getFontFamily(variantName),
        fontWeight: undefined,
        letterSpacing: 0,
      },
    ]),
  ),
});

/** Maps the design tokens onto a Material 3 theme whose primary color is the given accent. */
function createAppTheme(colorScheme: ColorScheme, accentName: AccentName) {
  const baseTheme = colorScheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const inverseScheme = colorScheme === 'dark' ? 'light' : 'dark';
  const palette = createAccentPalette(colorScheme, accentName);
  const accent = ACCENTS[accentName];
  const { card, primary, onPrimary, primaryContainer: tint } = palette;

  return {
    ...baseTheme,
    colorScheme,
    fonts,
    gradient: [accent.gradientStart, accent.light] as const,
    colors: {
      ...baseTheme.colors,
      ...palette,
      onPrimaryContainer: primary,
      secondary: primary,
      onSecondary: onPrimary,
      secondaryContainer: tint,
      onSecondaryContainer: primary,
      tertiary: primary,
      onTertiary: onPrimary,
      tertiaryContainer: tint,
      onTertiaryContainer: primary,
      onBackground: palette.text,
      onSurface: palette.text,
      surfaceVariant: palette.background,
      onSurfaceVariant: palette.secondaryText,
      outline: palette.secondaryText,
      outlineVariant: palette.border,
      onError: onPrimary,
      onErrorContainer: palette.error,
      inverseSurface: PALETTES[inverseScheme].card,
      inverseOnSurface: PALETTES[inverseScheme].text,
      inversePrimary: accent[inverseScheme],
      elevation: {
        level0: 'transparent',
        level1: card,
        level2: card,
        level3: card,
        level4: card,
        level5: card,
      },
    },
  };
}

export type AppTheme = ReturnType<typeof createAppTheme>;

const themeCache: Record<ColorScheme, Partial<Record<AccentName, AppTheme>>> = {
  light: {},
  dark: {},
};

/** Returns the same object for the same arguments, so styles can be cached by theme. */
export function getAppTheme(colorScheme: ColorScheme, accentName: AccentName): AppTheme {
  return (themeCache[colorScheme][accentName] ??= createAppTheme(colorScheme, accentName));
}
