import Color from 'color';

import { ACCENTS, PALETTES, type ColorScheme } from '@/constants/theme';
import type { AccentName } from '@/lib/catalog/tool';
import type { ElementCategory } from '@/lib/chemistry/elements';

/**
 * Categories that are adjacent in the table have dissimilar hues. Teal resembles green and indigo
 * resembles violet, so they go to the two rows that carry their category's name.
 */
export const CATEGORY_ACCENTS: Record<ElementCategory, AccentName> = {
  'Alkali metal': 'orange',
  'Alkaline earth metal': 'cyan',
  'Transition metal': 'amber',
  'Post-transition metal': 'blue',
  Metalloid: 'fuchsia',
  Nonmetal: 'green',
  Halogen: 'rose',
  'Noble gas': 'violet',
  Lanthanide: 'indigo',
  Actinide: 'teal',
};

const FILL_RATIO = 0.6;

/** Colors a cell and its legend swatch. The pale border tells similar dark fills apart. */
export function getCategoryColors(category: ElementCategory, colorScheme: ColorScheme) {
  const { light: deepColor, dark: paleColor } = ACCENTS[CATEGORY_ACCENTS[category]];
  const tint = Color(colorScheme === 'light' ? paleColor : deepColor);
  const fill = Color(PALETTES[colorScheme].card).mix(tint, FILL_RATIO);
  return { backgroundColor: fill.hex(), borderColor: paleColor };
}
