import type { ColorScheme } from '@/constants/theme';
import type { AccentName } from '@/lib/catalog/tool';
import type { ElementCategory } from '@/lib/chemistry/elements';

/** A cell's fill in each color scheme, and the accent nearest to it. */
type CategoryColors = Record<ColorScheme, string> & { accent: AccentName };

/** Tints of the ten accents are too alike, so the fills differ in lightness as well as in hue. */
export const CATEGORY_COLORS: Record<ElementCategory, CategoryColors> = {
  'Alkali metal': { light: '#FDBA74', dark: '#B8440C', accent: 'orange' },
  'Alkaline earth metal': { light: '#FEF08A', dark: '#7A6A00', accent: 'amber' },
  'Transition metal': { light: '#A8CDFE', dark: '#1E40A0', accent: 'blue' },
  'Post-transition metal': { light: '#B5F7FE', dark: '#0E7490', accent: 'cyan' },
  Metalloid: { light: '#F9BDF6', dark: '#A21CAF', accent: 'fuchsia' },
  Nonmetal: { light: '#A3E77F', dark: '#187A2C', accent: 'green' },
  Halogen: { light: '#FB97A4', dark: '#8F1239', accent: 'rose' },
  'Noble gas': { light: '#B49CFA', dark: '#6234E2', accent: 'violet' },
  Lanthanide: { light: '#D6D3D1', dark: '#52525B', accent: 'indigo' },
  Actinide: { light: '#4FD8C0', dark: '#0A4A42', accent: 'teal' },
};
